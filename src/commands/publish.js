import { SECOND } from '../constants/timing';
import { takeHashtags } from '../content';
import { applyPatch, effectivePatch, mergePatches } from '../content/patch';
import { currentVersion, queuedVersion } from '../content/postRecord';
import { READY } from '../db/outbox';
import { opFor } from '../db/records';
import { addVersion } from '../db/versions';
import { isEmpty } from '../utils/collections';
import { fieldError } from '../utils/errors';
import { changePost } from './changePost';
import { blankPostError, isBlank, requireWithinLimits, scheduleProblem } from './postRules';

/** The local edits as they go out: hashtags become tags, and those that end the post leave its body. */
function tappedPatch(record) {
  const current = currentVersion(record);
  const { lexical, tags } = takeHashtags(current.lexical, queuedVersion(record).lexical);
  const fromHashtags = effectivePatch(current, { lexical, tags: tags.map((name) => ({ name, on: true })) });
  return mergePatches(record.edits, fromHashtags);
}

function mergedIntent(earlier, asked, now) {
  if (!asked) return earlier ?? null;
  // An unpublish that is still queued has to happen after all if what follows it only works on a draft.
  const followsUnpublish = earlier?.status === 'draft' || Boolean(earlier?.viaDraft);
  const viaDraft = followsUnpublish && (asked.status === 'scheduled' || Boolean(asked.newsletter));
  return { publishAt: null, newsletter: null, ...asked, viaDraft, askedAt: now };
}

async function withQueuedWrite(ctx, tx, record, asked, { withEdits = true }) {
  const now = ctx.clock.now();
  const tapped = withEdits ? tappedPatch(record) : {};
  if (record.base && !record.write && !asked && isEmpty(tapped)) return record;

  const version = applyPatch(queuedVersion(record), tapped);
  const needsContent = !record.base || (asked && asked.status !== 'draft');
  if (needsContent && isBlank(version)) throw blankPostError();
  requireWithinLimits(tapped);
  await addVersion(tx, record, version, asked && asked.status !== 'draft' ? asked.status : 'saved', now);

  const restarted = (op) => (op.errorKind === 'throttled' ? op : { ...op, ...READY });
  const write = {
    ...(record.write ? restarted(record.write) : opFor(record, 'write')),
    patch: mergePatches(record.write?.patch, tapped),
    intent: mergedIntent(record.write?.intent, asked, now),
  };
  const edits = withEdits ? null : record.edits;
  return { ...record, write, edits, uploads: record.uploads.map(restarted), notice: null, localUpdatedAt: now };
}

/** The post and its op are stored in one transaction; the engine is told only afterwards. Resolves with whether it waits. */
async function queue(ctx, localId, asked, options = {}) {
  const change = (record, tx) => withQueuedWrite(ctx, tx, record, asked, options);
  const record = await changePost(ctx, localId, change, options.pro);
  ctx.engine.wake();
  return { queued: Boolean(record?.write) };
}

/** Save draft and Update: sends the post as it now is, and leaves its status and date alone. */
export const sendPost = (ctx, { localId }) => queue(ctx, localId, null);

/** `newsletter` is `{ id, slug, name, segment, emailOnly }`. */
export const publishPost = (ctx, { localId, newsletter = null }) =>
  queue(ctx, localId, { status: 'published', newsletter }, { pro: newsletter && 'Sending a newsletter' });

export async function schedulePost(ctx, { localId, publishAt, newsletter = null }) {
  const problem = scheduleProblem(publishAt, ctx.clock.now());
  if (problem) throw fieldError('publishAt', problem);
  const wholeSecond = Math.ceil(publishAt / SECOND) * SECOND;
  return queue(ctx, localId, { status: 'scheduled', publishAt: wholeSecond, newsletter }, { pro: 'Scheduling' });
}

/** Takes a published or scheduled post back to draft. Unsent edits stay on the phone. */
export const unpublishPost = (ctx, { localId }) => queue(ctx, localId, { status: 'draft' }, { withEdits: false });
