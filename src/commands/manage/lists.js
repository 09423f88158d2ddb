import { listAll } from '../../api/services/collectionService';
import { listNewestFirst } from '../../api/services/newestFirstService';
import { foldText } from '../../content';
import { listResources, removeResources, resources, resourcesBetween } from '../../db/resources';
import { oneLine } from '../../utils/text';
import { requireAccount, requireSite } from '../gates';

/*
 * A list of the site's that is cached on the phone is described by a `source`:
 *   kind        its name in the cache, and Ghost's collection unless `collection` says otherwise
 *   params      Ghost's query parameters; `asStaff` signs with the staff token
 *   pro         the Pro feature that reading it is, if any
 *   textOf      item -> the texts that a search looks in
 *   sortKeyOf   item -> text to order by. Such a list is fetched whole, by `fetchAll(site)` if it has one.
 *               Without it the list is long: newest first, a page at a time, and searched by the site too.
 *   holds       item -> whether it belongs, for a list with a filter
 *   local       `{ table, list, find }` for a list that only the phone has
 */

const LAST_TIME = 1e15 - 1;

const collectionOf = (source) => source.collection ?? source.kind;

const reversed = (id) => id.replace(/[0-9a-f]/g, (digit) => (15 - parseInt(digit, 16)).toString(16));
const newestFirstKey = (item) => `${LAST_TIME - Date.parse(item.created_at)}${reversed(item.id)}`;
const sortKeyOf = (source, item) => (source.sortKeyOf ? `${foldText(source.sortKeyOf(item))} ` : newestFirstKey(item));
const textOf = (source, item) => (source.textOf?.(item) ?? []).filter(Boolean).map(oneLine).join('\n');
const phraseOf = (search = '') => oneLine(search);

const rowOf = (source, accountId, item, fetchedAt) => ({
  accountId,
  kind: source.kind,
  remoteId: item.id,
  sortKey: sortKeyOf(source, item),
  searchText: foldText(textOf(source, item)),
  json: item,
  fetchedAt,
});

// An account can be disconnected while its site is answering.
const writeCache = (ctx, accountId, work) =>
  ctx.db.write(async (tx) => {
    await requireAccount(ctx, accountId, {}, tx);
    return work(tx);
  });

export const uncacheItem = (ctx, { accountId, source, id }) =>
  ctx.db.write((tx) => removeResources(tx, { accountId, kind: source.kind }, [id]));

export const cacheItem = (ctx, { accountId, source, item }) =>
  source.holds?.(item) === false
    ? uncacheItem(ctx, { accountId, source, id: item.id })
    : writeCache(ctx, accountId, (tx) =>
        resources.insert(tx, [rowOf(source, accountId, item, ctx.clock.now())], 'REPLACE'),
      );

export async function cachedItem(ctx, { accountId, source, id }) {
  if (source.local) return source.local.find(ctx.db, accountId, id);
  return (await resources.find(ctx.db, { accountId, kind: source.kind, remoteId: id }))?.json ?? null;
}

/** The cached items, in order. Needs no network. */
export async function readList(ctx, { accountId, source, search, limit, memory }) {
  await requireAccount(ctx, accountId, { pro: source.pro });
  if (source.local) return source.local.list(ctx.db, accountId);
  const list = { accountId, kind: source.kind, search: foldText(phraseOf(search)), limit };
  return ctx.db.read((sql) => listResources(sql, list, memory));
}

async function fetchWhole(site, source) {
  const { params, asStaff } = source;
  const items = await (source.fetchAll?.(site) ?? listAll(site.client, collectionOf(source), params, { asStaff }));
  return { items, total: items.length, pages: 1 };
}

/**
 * Brings the page that follows `after` into the cache, and drops what the site no longer has in that stretch.
 * Resolves with `{ total, next }`; `next` is the `after` of the following page, or null at the end.
 */
export async function fetchList(ctx, { accountId, source, search, after }) {
  if (source.local) return { total: null, next: null };
  const site = await requireSite(ctx, accountId, { pro: source.pro });
  const phrase = source.sortKeyOf ? '' : phraseOf(search);
  const params = { ...source.params, search: phrase || undefined, after };
  const askedAt = ctx.clock.now();
  const { items, total, pages } = await (source.sortKeyOf
    ? fetchWhole(site, source)
    : listNewestFirst(site.client, collectionOf(source), params, { asStaff: source.asStaff }));
  const last = pages > 1 ? items.at(-1) : undefined;

  await writeCache(ctx, accountId, async (tx) => {
    const list = { accountId, kind: source.kind };
    const cached = await resourcesBetween(tx, {
      ...list,
      search: foldText(phrase),
      after: after ? newestFirstKey(after) : '',
      last: last ? newestFirstKey(last) : null,
    });
    const listed = new Set(items.map((item) => item.id));
    const savedSince = new Set(cached.filter((row) => row.fetchedAt > askedAt).map((row) => row.remoteId));
    // The phone's search ignores accents and the site's may not, so only a literal match is missed.
    const isMissed = (row) => !listed.has(row.remoteId) && textOf(source, row.json).includes(phrase);
    const gone = cached.filter((row) => isMissed(row) && !savedSince.has(row.remoteId)).map((row) => row.remoteId);
    const rows = items
      .filter((item) => !savedSince.has(item.id))
      .map((item) => rowOf(source, accountId, item, askedAt));
    await removeResources(tx, list, gone);
    await resources.insert(tx, rows, 'REPLACE');
  });
  return { total, next: last ? { id: last.id, created_at: last.created_at } : null };
}
