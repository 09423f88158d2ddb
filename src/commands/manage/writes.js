import { dequal } from 'dequal';

import { createItem, deleteItem, listAll, updateItem } from '../../api/services/collectionService';
import { isEmpty, keepEntries } from '../../utils/collections';
import { fieldError, UserError } from '../../utils/errors';
import { requireAccount } from '../gates';
import { sameName } from './fields';
import { fieldsOf, problemsWith, refreshItem, routeOf } from './forms';
import { kindNamed } from './kinds';
import { cacheItem, uncacheItem } from './lists';
import { writeFailure } from './refusals';

// Every write is worked out from what the site holds at that moment, so repeating one whose reply was lost is safe.

const sentFor = (source, form) => source.toSite(source.valuesOf(form), form);
const differences = (from, to) => keepEntries(to, (value, key) => !dequal(from[key], value));

async function requireWritable(ctx, source, form) {
  const account = await requireAccount(ctx, form.account.id, { pro: source.pro, write: true });
  const reason = source.readOnlyReason?.({ ...form, account });
  if (reason) throw new UserError(reason);
  return account;
}

/** `plan(site)` only reads, and resolves with `{ item }` when there is nothing to do or else with `{ sent, send }`. */
async function write(ctx, { account, source, fields = [] }, plan) {
  let step;
  try {
    step = await plan(await ctx.sites.of(account));
    return { sent: step.sent, item: step.send ? await step.send() : step.item };
  } catch (error) {
    throw writeFailure(source, fields, error, step?.sent);
  }
}

function update({ client }, source, form, changes) {
  const { item } = form;
  const { collection, ...config } = routeOf(source, form);
  const send = async () => ({ ...item, ...(await updateItem(client, collection, item.id, changes, config)) });
  return isEmpty(changes) ? { item } : { sent: changes, send };
}

/** Sends only what the writer changed, so that another person's edit to the rest stays. */
async function planEdit(ctx, site, source, form, { values, unsure }) {
  const wanted = source.toSite(values, form);
  const inDoubt = keepEntries(wanted, (_, key) => unsure.some((sent) => key in sent));
  const changed = { ...differences(sentFor(source, form), wanted), ...inDoubt };
  const latest = { ...form, item: await refreshItem(ctx, site, source, form) };
  return update(site, source, latest, differences(sentFor(source, latest), changed));
}

async function findNamesake(site, source, sent) {
  const candidates = await (source.candidatesFor?.(site, sent) ?? listAll(site.client, source.kind, source.params));
  return candidates.find((item) => sameName(item[source.identity], sent[source.identity]));
}

async function findLanded(site, source, unsure) {
  for (const sent of unsure.filter((each) => source.identity in each)) {
    const item = await findNamesake(site, source, sent);
    if (item) return { item, sent };
  }
  return null;
}

/** An earlier try did make the item. It is brought up to date with what has been typed since. */
function planAdoption(site, source, blank, values, landed) {
  const form = { ...blank, item: landed.item };
  const wanted = source.toSite(values, blank);
  const held = sentFor(source, form);
  if (Object.entries(landed.sent).some(([key, value]) => !(key in held) && !dequal(value, wanted[key]))) {
    throw fieldError('root', `Your earlier try made this ${source.noun}, and its terms can no longer be changed.`);
  }
  const editable = keepEntries(wanted, (_, key) => key in held);
  return update(site, source, form, differences(held, editable));
}

async function planCreate(site, source, form, { values, unsure }) {
  const sent = source.toSite(values, form);
  const landed = await findLanded(site, source, unsure);
  if (source.isReplacedByRepeat) {
    if (dequal(landed?.sent, sent)) return { item: landed.item };
  } else if (landed) {
    return planAdoption(site, source, form, values, landed);
  } else if (await findNamesake(site, source, sent)) {
    throw fieldError(source.identity, `Another ${source.noun} already has this ${source.identity}.`);
  }
  const { collection, params, asStaff } = routeOf(source, form);
  const config = { asStaff, params: { ...params, ...source.createParams?.(values) } };
  return { sent, send: () => createItem(site.client, collection, sent, config) };
}

/**
 * Creates or edits. `unsure` lists the `unsure` of this form's earlier failures.
 * Resolves with `{ remark }`, which is set if the site did less than it was asked.
 */
export async function saveItem(ctx, { kind, form, values, unsure = [] }) {
  const source = kindNamed(kind);
  const account = await requireWritable(ctx, source, form);
  const problems = problemsWith(source, form, values);
  if (!isEmpty(problems)) throw new UserError(Object.values(problems)[0], { fields: problems });
  if (source.local) return source.local.save(ctx, form, values);

  const { item, sent = {} } = await write(ctx, { account, source, fields: fieldsOf(source, form, values) }, (site) =>
    form.item
      ? planEdit(ctx, site, source, form, { values, unsure })
      : planCreate(site, source, form, { values, unsure }),
  );
  await cacheItem(ctx, { accountId: account.id, source, item });
  return { remark: source.remarkOn?.(item, sent) };
}

async function planAction(ctx, site, source, form, { changes, params }) {
  const item = await refreshItem(ctx, site, source, form).catch((error) => {
    if (changes || error.kind !== 'notFound') throw error;
  });
  if (changes) return update(site, source, { ...form, item }, differences(item, changes));
  const { collection, asStaff } = routeOf(source, form);
  return item ? { sent: {}, send: () => deleteItem(site.client, collection, item.id, { asStaff, params }) } : {};
}

/** Runs one of the kind's `actionsOf`: an edit when it has `changes`, and otherwise a delete. */
export async function applyAction(ctx, { kind, form, action }) {
  const source = kindNamed(kind);
  const account = await requireWritable(ctx, source, form);
  if (source.local) return source.local.remove(ctx, form);

  const { item } = await write(ctx, { account, source }, (site) => planAction(ctx, site, source, form, action));
  const inList = { accountId: account.id, source };
  return item ? cacheItem(ctx, { ...inList, item }) : uncacheItem(ctx, { ...inList, id: form.item.id });
}
