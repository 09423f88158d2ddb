import { effectivePatch, mergePatches, patchBetween } from '../content/patch';
import { BLANK_FIELDS, isLive } from '../content/postFields';
import { currentVersion, latestSiteVersion, queuedVersion } from '../content/postRecord';
import { READY } from '../db/outbox';
import { isEmpty, keepEntries, without } from '../utils/collections';
import { findClashes, sentStatusExplains } from './clashes';
import { hasMarker } from './marker';
import { slugSourceOf, writeBehindSlug } from './slug';

// How a record (content/postRecord.js) takes in news from the site. All pure.

const GONE = { gone: true };

export const NOTICES = {
  deletedOnSite: 'This post was deleted on the site. Your version is kept here as a draft.',
  goneFromSite: 'This post was deleted on the site. If you edit it, it is kept here as a draft.',
  publishedBeforeCancel: 'This post had already reached the site when you cancelled, so it is published.',
  scheduledBeforeCancel: 'This post had already reached the site when you cancelled, so it is scheduled.',
  alreadyLive: 'This post was already published, so it was not scheduled.',
  notMailed: 'This post was already published, so it was not sent as a newsletter.',
};

export const noticeOf = ({ incoming, notice }) => (incoming?.gone ? NOTICES.goneFromSite : notice);

/** A write with nothing in it only finishes off earlier requests, after a cancel. */
export const carriesWork = (write) => Boolean(write) && (Boolean(write.intent) || !isEmpty(write.patch));

/** Such a write can go ahead whatever has happened to the text on the site: taking a post down must never wait. */
export const leavesTextAlone = ({ patch, intent }) => isEmpty(patch) && (!intent || intent.status === 'draft');

const hasLocalWork = ({ edits, write }) => Boolean(edits) || Boolean(write && !leavesTextAlone(write));

/** Drops edits that change nothing. One stays while an unsettled request might still change the same field. */
export function withEdits(record, edits) {
  const unsettled = keepEntries(edits ?? {}, (_value, name) => record.journal.some(({ values }) => name in values));
  const kept = { ...effectivePatch(queuedVersion(record), edits ?? {}), ...unsettled };
  return { ...record, edits: isEmpty(kept) ? null : kept };
}

/** The queued write's text goes back to being edits. While a request may still land, an empty write stays to shut it out. */
export function withWriteTakenBack(record) {
  const { write, base, journal, uuid, edits } = record;
  const isUnsettled = journal.length > 0 || hasMarker(base, uuid);
  const idle = { ...write, ...READY, patch: {}, intent: null };
  return withEdits({ ...record, write: isUnsettled ? idle : null }, mergePatches(write.patch, edits));
}

function rebasedWrite(write, site, slugWrite) {
  const slugArrived = slugWrite && slugWrite.askedSlug === write.patch.slug;
  return {
    ...write,
    ...(write.state === 'conflict' && READY),
    patch: slugArrived ? without(write.patch, 'slug') : write.patch,
    intent: write.intent?.viaDraft && !isLive(site.status) ? { ...write.intent, viaDraft: false } : write.intent,
  };
}

function noticeAfter({ base, write, journal, notice }, site) {
  const landedUnwanted =
    write && !write.intent && base?.status === 'draft' && site.status !== 'draft' && sentStatusExplains(journal, site);
  if (!landedUnwanted) return notice;
  return isLive(site.status) ? NOTICES.publishedBeforeCancel : NOTICES.scheduledBeforeCancel;
}

function slugSourceAfter(record, site, slugWrite) {
  if (slugWrite) return slugWrite.slugSource;
  if (record.base?.slug !== site.slug) return null;
  return record.base.title === site.title ? record.slugSource : slugSourceOf(record);
}

/** Makes `site` the version that local work builds on. A request made against an older one can no longer land. */
export function rebase(record, site) {
  const slugWrite = writeBehindSlug(record, site);
  const next = {
    ...record,
    base: site,
    incoming: null,
    journal: record.journal.filter((entry) => entry.after === site.updatedAt),
    slugSource: slugSourceAfter(record, site, slugWrite),
    write: record.write && rebasedWrite(record.write, site, slugWrite),
    notice: noticeAfter(record, site),
    localUpdatedAt: record.edits ? record.localUpdatedAt : Date.parse(site.updatedAt),
  };
  return withEdits(next, record.edits);
}

/** A listing leaves the newsletter out, and what was known of it holds only while the post has not changed. */
const stillKnown = (known, { updatedAt, status }) =>
  known.updatedAt === updatedAt && known.status === status ? known : without(known, 'newsletter', 'emailSegment');

/**
 * Takes in a version from the site, or sets it aside as `incoming` if it clashes with unsent work or an open editor.
 * An older version is ignored as a slow reply, unless `isLatest` says that nothing newer can be on its way.
 */
export function receive(record, version, { siteUrl, isOpen, isLatest }) {
  const known = latestSiteVersion(record);
  if (!known || record.incoming?.gone || (version.updatedAt < known.updatedAt && !isLatest)) return record;
  const site = { ...stillKnown(known, version), ...version };
  const isAtStake = isOpen || hasLocalWork(record);
  return isAtStake && findClashes(record, site, siteUrl).length ? { ...record, incoming: site } : rebase(record, site);
}

/** The post as a draft that the site has never had. A new uuid cuts it off from every earlier request. */
export function asLocalDraft(record, uuid) {
  const edits = patchBetween(BLANK_FIELDS, currentVersion(record));
  const cutOff = { base: null, incoming: null, write: null, journal: [], slugSource: null };
  return { ...record, ...cutOff, uuid, edits: isEmpty(edits) ? null : edits };
}

/** The site no longer has the post. Null removes it from the phone too. */
export function receiveDeletion(record, { isOpen, newId }) {
  if (!record.base) return record;
  if (hasLocalWork(record)) return { ...asLocalDraft(record, newId()), notice: NOTICES.deletedOnSite };
  return isOpen ? { ...record, incoming: GONE, write: null, journal: [] } : null;
}

/** Looks again at what was set aside, now that the editor is closed or the local work has changed. */
export function reconsiderIncoming(record, options) {
  if (!record.incoming) return record;
  if (record.incoming.gone) return receiveDeletion(record, options);
  return receive(record, record.incoming, options);
}

/** What `receive` and its kin need to know about a post's surroundings. */
export const surroundingsOf = (ctx, account, localId) => ({
  siteUrl: account.siteUrl,
  isOpen: ctx.openPosts.has(localId),
  newId: ctx.newId,
});
