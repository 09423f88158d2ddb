import { dequal } from 'dequal';

import { createItem, deleteItem, listAll, updateItem } from '../../api/services/collectionService';
import { isEmpty, keepEntries } from '../../utils/collections';
import { fieldError } from '../../utils/errors';
import { sameName } from './fields';
import { refreshItem, routeOf } from './forms';

// Every write is worked out from what the site holds at that moment, so repeating one whose reply was lost is safe.
// A plan only reads. It resolves with `{ item }` when there is nothing to do, or else with `{ sent, send }`.

const sentFor = (source, form) => source.toSite(source.valuesOf(form), form);
const differences = (from, to) => keepEntries(to, (value, key) => !dequal(from[key], value));

function update({ client }, source, form, changes) {
  const { item } = form;
  const { collection, ...config } = routeOf(source, form);
  const send = async () => ({ ...item, ...(await updateItem(client, collection, item.id, changes, config)) });
  return isEmpty(changes) ? { item } : { sent: changes, send };
}

const holds = (list, entry) => list.some((each) => dequal(each, entry));
const isSameSet = (a, b) => a.length === b.length && a.every((entry) => holds(b, entry));

/** The writer's list, with what others have added to and removed from it since the writer saw it. */
const mergeList = (seen, mine, theirs) => [
  ...mine.filter((entry) => holds(theirs, entry) || !holds(seen, entry)),
  ...theirs.filter((entry) => !holds(seen, entry) && !holds(mine, entry)),
];

/**
 * Sends only what the writer changed, so that another person's edit to the rest stays, also within a list.
 * `seen` has each value as it was when the writer began to change it.
 */
export async function planEdit(ctx, site, source, form, { values, seen = source.valuesOf(form), unsure }) {
  const [before, wanted] = [seen, values].map((each) => source.toSite(each, form));
  const inDoubt = keepEntries(wanted, (_, key) => unsure.some((sent) => key in sent));
  const changed = { ...differences(before, wanted), ...inDoubt };
  const latest = { ...form, item: await refreshItem(ctx, site, source, form) };
  const held = sentFor(source, latest);
  const theirs = {};
  for (const key of source.mergedLists?.filter((each) => each in changed) ?? []) {
    // An earlier try that landed is not someone else's change.
    const landed = unsure.findLast((sent) => sent[key] && isSameSet(sent[key], held[key]));
    theirs[key] = landed?.theirs[key] ?? held[key];
    changed[key] = mergeList(before[key], wanted[key], theirs[key]);
  }
  const step = update(site, source, latest, differences(held, changed));
  return step.sent ? { ...step, sent: { ...step.sent, theirs } } : step;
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

export async function planCreate(site, source, form, { values, unsure }) {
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

export async function planAction(ctx, site, source, form, { changes, params }) {
  const item = await refreshItem(ctx, site, source, form).catch((error) => {
    if (changes || error.kind !== 'notFound') throw error;
  });
  if (changes) return update(site, source, { ...form, item }, differences(item, changes));
  const { collection, asStaff } = routeOf(source, form);
  return item ? { sent: {}, send: () => deleteItem(site.client, collection, item.id, { asStaff, params }) } : {};
}
