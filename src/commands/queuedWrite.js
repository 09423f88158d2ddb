import { takeHashtags } from '../content';
import { applyPatch, effectivePatch, mergePatches } from '../content/patch';
import { currentVersion, queuedVersion } from '../content/postRecord';
import { READY } from '../db/outbox';
import { opFor } from '../db/records';
import { addVersion } from '../db/versions';
import { isEmpty } from '../utils/collections';
import { blankPostError, isBlank, requireWithinLimits } from './postRules';

// How a tap turns a record's local edits into its one queued write.

export const hashtagsOf = (record) => takeHashtags(currentVersion(record).lexical, queuedVersion(record).lexical);

function mergedIntent(earlier, asked, now) {
  if (!asked) return earlier ?? null;
  // An unpublish that is still queued has to happen after all if what follows it only works on a draft.
  const followsUnpublish = earlier?.status === 'draft' || Boolean(earlier?.viaDraft);
  const viaDraft = followsUnpublish && (asked.status === 'scheduled' || Boolean(asked.newsletter));
  return { publishAt: null, newsletter: null, ...asked, viaDraft, askedAt: now };
}

/** Adds a patch and a wanted status to the queued write, and lets a stopped one try again. */
export function withOp(record, patch, asked, now) {
  const restarted = (op) => (op.errorKind === 'throttled' ? op : { ...op, ...READY });
  const write = {
    ...(record.write ? restarted(record.write) : opFor(record, 'write')),
    patch: mergePatches(record.write?.patch, patch),
    intent: mergedIntent(record.write?.intent, asked, now),
  };
  return { ...record, write, uploads: record.uploads.map(restarted), notice: null, localUpdatedAt: now };
}

/** Queues the post as it now is: hashtags become tags, and those that end the post leave its body. */
export async function withQueuedWrite(ctx, tx, record, asked, { lexical, tags } = hashtagsOf(record)) {
  const now = ctx.clock.now();
  const typed = currentVersion(record);
  const fromHashtags = effectivePatch(typed, { lexical, tags: tags.map((name) => ({ name, on: true })) });
  const tapped = mergePatches(record.edits, fromHashtags);
  if (record.base && !record.write && !asked && isEmpty(tapped)) return record;

  if ((asked || !record.base) && isBlank(applyPatch(typed, fromHashtags))) throw blankPostError();
  requireWithinLimits(tapped);
  // As typed, so that History still has a closing hashtag that was meant as a word.
  await addVersion(tx, record, typed, asked?.status ?? 'saved', now);
  return { ...withOp(record, tapped, asked, now), edits: null };
}
