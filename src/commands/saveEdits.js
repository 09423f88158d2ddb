import { titleAsStored } from '../api/postMapping';
import { appendBlocks, bodyFrom, withoutHashtag } from '../content';
import { mergePatches, patchBetween } from '../content/patch';
import { BLANK_FIELDS, fieldsOf } from '../content/postFields';
import { blankRecord, currentVersion, queuedVersion } from '../content/postRecord';
import { insertRecords, loadRecord, saveRecord } from '../db/records';
import { addAutosave, addVersion } from '../db/versions';
import { rebase, withEdits } from '../sync/receive';
import { postGoneError, replacePostText } from './changePost';
import { requireWritablePost } from './gates';
import { withSiteImages } from './images';
import { whileReplacingText } from './openEditors';

// Losing this much of the stored body in one save is probably a slip, so the text before it is kept.
const LARGE_CUT = 400;

const TEXT_CLEANERS = {
  title: (title) => titleAsStored(title.replace(/\s*[\r\n]+\s*/g, ' ')),
  customExcerpt: (text) => text.trim(),
  featureImageAlt: (text) => text.trim(),
  slug: (text) => text.trim(),
};

const cleaned = (patch) =>
  Object.fromEntries(Object.entries(patch).map(([name, value]) => [name, TEXT_CLEANERS[name]?.(value) ?? value]));

const patchFromBlank = (fields) => patchBetween(BLANK_FIELDS, fieldsOf(fields));

/** The record with `patch` added to its local edits. Nothing is queued. */
export async function edited(ctx, tx, record, patch) {
  const stored = await withSiteImages(tx, record.accountId, cleaned(patch));
  return { ...withEdits(record, mergePatches(record.edits, stored)), localUpdatedAt: ctx.clock.now() };
}

async function insertDraft(ctx, tx, { localId, accountId, type = 'post' }, patch) {
  const blank = blankRecord({ localId, accountId, type, uuid: ctx.newId(), now: ctx.clock.now() });
  await requireWritablePost(ctx, blank, tx);
  await insertRecords(tx, [await edited(ctx, tx, blank, patch)]);
}

/** Autosave. `patch` holds the fields changed since the last one; `accountId` and `type` let it start a new post. */
export const saveEdits = (ctx, { localId, accountId, type, patch }) =>
  ctx.db.write(async (tx) => {
    const record = await loadRecord(tx, localId);
    if (!record && !accountId) throw postGoneError();
    if (!record) return insertDraft(ctx, tx, { localId, accountId, type }, patch);

    await requireWritablePost(ctx, record, tx);
    const before = currentVersion(record);
    const force = !record.edits || before.lexical.length - (patch.lexical?.length ?? Infinity) > LARGE_CUT;
    await addAutosave(tx, record, before, ctx.clock.now(), { force });
    await saveRecord(tx, record, await edited(ctx, tx, record, patch));
    return undefined;
  });

/** A new local draft from any of the fields of a post, as for a template. Resolves with its id. */
export async function createDraft(ctx, { accountId, type, fields, localId = ctx.newId() }) {
  await ctx.db.write((tx) => insertDraft(ctx, tx, { localId, accountId, type }, patchFromBlank(fields)));
  return localId;
}

/** Adds Lexical nodes to the end of a post, inside a caller's transaction. A post that is not there yet is started. */
export async function appendToPost(ctx, tx, { localId, accountId, nodes }) {
  const record = await loadRecord(tx, localId);
  if (!record) return insertDraft(ctx, tx, { localId, accountId }, { lexical: bodyFrom(nodes) });
  await requireWritablePost(ctx, record, tx);
  const lexical = appendBlocks(currentVersion(record).lexical, nodes);
  return saveRecord(tx, record, await edited(ctx, tx, record, { lexical }));
}

/** Drops what was typed since the last tap. It stays in History. */
export const discardChanges = (ctx, { localId }) =>
  replacePostText(ctx, localId, async (record, tx) => {
    await addVersion(tx, record, currentVersion(record), 'discarded', ctx.clock.now());
    const discarded = { ...record, edits: null };
    // The editor reloads, so the site's newer text need not wait for it to close.
    return record.incoming?.id && !record.write ? rebase(discarded, record.incoming) : discarded;
  });

export const removeHashtag = (ctx, { localId, name }) =>
  replacePostText(ctx, localId, (record, tx) => {
    const lexical = withoutHashtag(currentVersion(record).lexical, name, queuedVersion(record).lexical);
    return edited(ctx, tx, record, { lexical });
  });

/** Fills a blank post, which may not be stored yet, from a template. */
export const startFromTemplate = (ctx, { fields, ...post }) =>
  whileReplacingText(ctx, post.localId, () => saveEdits(ctx, { ...post, patch: patchFromBlank(fields) }));
