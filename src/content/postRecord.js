import { applyPatch } from './patch';
import { BLANK_FIELDS, isLive } from './postFields';

/*
 * A post on the phone is three layers:
 *   base   the site's version that local work builds on (null until the site has one)
 *   write  the queued op: its `patch` and `intent` are the post as it was at the tap
 *   edits  what was typed since, which no request ever carries
 * `incoming` is a newer site version that clashes with local work, or { gone: true }.
 * `journal` lists requests whose outcome is not settled. `removal` is a queued delete.
 */
export const blankRecord = ({ localId, accountId, type, uuid, now }) => ({
  localId,
  accountId,
  type,
  uuid,
  createdAt: now,
  localUpdatedAt: now,
  notice: null,
  base: null,
  incoming: null,
  edits: null,
  journal: [],
  slugSource: null,
  write: null,
  removal: null,
  uploads: [],
});

export const queuedVersion = (record) => applyPatch(record.base ?? BLANK_FIELDS, record.write?.patch);

export const currentVersion = (record) => applyPatch(queuedVersion(record), record.edits);

export const latestSiteVersion = (record) => (record.incoming?.gone ? null : record.incoming) ?? record.base;

/** The status that the post has, or will have once its queued op is through. */
export function statusOf(record) {
  const intent = record.write?.intent;
  const site = latestSiteVersion(record);
  if (!intent) return site?.status ?? 'draft';
  return isLive(intent.status) && intent.newsletter?.emailOnly ? 'sent' : intent.status;
}

export function publishTimeOf(record) {
  if (statusOf(record) === 'draft') return null;
  const intent = record.write?.intent;
  const site = latestSiteVersion(record);
  return intent ? (intent.publishAt ?? intent.askedAt) : Date.parse(site.publishedAt) || null;
}

export function syncStateOf({ write, uploads, edits, base }) {
  if (write?.state === 'conflict') return 'conflict';
  if ([write, ...uploads].some((op) => op?.state === 'failed')) return 'failed';
  return write || edits || !base ? 'dirty' : 'clean';
}
