import { readItem } from '../../api/services/collectionService';
import { requireAccount, requireSite } from '../gates';
import { problemWith } from './fields';
import { kindNamed, relatedTo } from './kinds';
import { cachedItem, cacheItem, fetchList, readList, uncacheItem } from './lists';

// A `form` is `{ account, item, lists }`: the item being edited (null for a new one) and the lists it chooses from.

export const fieldsOf = (source, form, values) => source.fieldsOf(form, values).filter(Boolean);

export const routeOf = (source, form) => source.routeOf?.(form) ?? { collection: source.kind, params: source.params };

/** What is wrong, by field. A value that the site already holds is never wrong. */
export function problemsWith(source, form, values) {
  const held = form.item && source.valuesOf(form);
  const problems = fieldsOf(source, form, values)
    .filter(({ name }) => values[name] !== held?.[name])
    .map((field) => [field.name, problemWith(field, values[field.name])]);
  return Object.fromEntries(problems.filter(([, problem]) => problem));
}

/** The form from what the phone has. Its `item` is null when `id` is not known here. */
export async function readForm(ctx, { accountId, kind, id }) {
  const source = kindNamed(kind);
  const account = await requireAccount(ctx, accountId, { pro: source.pro });
  const lists = {};
  for (const each of relatedTo(source)) lists[each.kind] = await readList(ctx, { accountId, source: each });
  return { account, lists, item: id ? await cachedItem(ctx, { accountId, source, id }) : null };
}

/** The form's item as the site has it now, which the cache then agrees with. */
export async function refreshItem(ctx, { client }, source, form) {
  const { collection, ...config } = routeOf(source, form);
  const inList = { accountId: form.account.id, source };
  try {
    const item = await readItem(client, collection, form.item.id, config);
    await cacheItem(ctx, { ...inList, item });
    return item;
  } catch (error) {
    if (error.kind === 'notFound') await uncacheItem(ctx, { ...inList, id: form.item.id });
    throw error;
  }
}

export async function refreshForm(ctx, { accountId, kind, id }) {
  const source = kindNamed(kind);
  if (source.local) return;
  const site = await requireSite(ctx, accountId, { pro: source.pro });
  const form = await readForm(ctx, { accountId, kind, id });
  await Promise.all([
    id && refreshItem(ctx, site, source, { ...form, item: form.item ?? { id } }),
    ...relatedTo(source).map((each) => fetchList(ctx, { accountId, source: each })),
  ]);
}
