import { readLinkPreview } from '../api/services/mediaService';
import { BLANK_FIELDS, fieldsOf, settingsOf } from '../content/postFields';
import {
  blankRecord,
  currentVersion,
  latestSiteVersion,
  publishTimeOf,
  queuedVersion,
  statusOf,
  syncStateOf,
} from '../content/postRecord';
import { accounts } from '../db/accounts';
import { postsWithIncoming } from '../db/posts';
import { changeRecord, loadRecord } from '../db/records';
import { carriesWork, noticeOf, rebase, reconsiderIncoming, surroundingsOf } from '../sync/receive';
import { readLatest } from '../sync/refreshPost';
import { requireSite } from './gates';
import { withLocalImages } from './images';

/** Where a post stands, apart from its text. */
function standingOf(record) {
  const { localId, accountId, type, write, uploads, edits, removal } = record;
  const site = latestSiteVersion(record);
  const stopped = [write, ...uploads].find((op) => op?.state === 'failed');
  const siteMailing = site?.newsletter && { ...site.newsletter, segment: site.emailSegment, emailOnly: site.emailOnly };
  const isMailingAsOnSite = !write?.intent || Boolean(write.intent.keepsMailing);
  const keepsMailing = isMailingAsOnSite && type === 'post' && site?.status === 'scheduled';
  return {
    localId,
    accountId,
    type,
    notice: noticeOf(record),
    isGone: Boolean(record.incoming?.gone),
    remoteId: site?.id ?? null,
    status: statusOf(record),
    siteStatus: site?.status ?? null,
    publishAt: publishTimeOf(record),
    url: site?.url ?? null,
    syncState: syncStateOf(record),
    isQueued: carriesWork(write),
    isDeleted: Boolean(removal),
    hasEdits: Boolean(edits),
    failure: stopped ? { kind: stopped.errorKind, message: stopped.lastError } : null,
    newsletter: (isMailingAsOnSite ? siteMailing : write.intent.newsletter) ?? null,
    // Unless the writer chooses another, a scheduled post keeps whatever e-mail the site has for it by then.
    keepsMailing,
    // Listings leave newsletters out, so offline a post's may not be known.
    isMailingUnknown: keepsMailing && site.newsletter === undefined,
    // Changes whenever the site's settings for the post do.
    settingsStamp: JSON.stringify(record.base && settingsOf(record.base)),
    email: site?.email ?? null,
    // Hashtags count only if they were added to this text.
    sentLexical: queuedVersion(record).lexical,
  };
}

export async function readStanding({ db }, { localId }) {
  const record = await db.read((sql) => loadRecord(sql, localId));
  return record && standingOf(record);
}

/** The stored post with the `fields` that the writer sees, or null. */
export const readPost = ({ db }, { localId }) =>
  db.read(async (sql) => {
    const record = await loadRecord(sql, localId);
    const fields = record && (await withLocalImages(sql, localId, fieldsOf(currentVersion(record))));
    return record && { ...standingOf(record), fields };
  });

/** A post that exists only in the editor until something is typed. */
export function newPost(ctx, { accountId, type }) {
  const record = blankRecord({ localId: ctx.newId(), accountId, type, uuid: null, now: ctx.clock.now() });
  return { ...standingOf(record), isNew: true, fields: BLANK_FIELDS };
}

/** For when an editor has let go of a post. */
export function takeWhatWasSetAside(ctx, { localId }) {
  return changeRecord(ctx.db, localId, async (record, tx) => {
    if (!record.incoming) return record;
    const account = await accounts.find(tx, { id: record.accountId });
    return reconsiderIncoming(record, surroundingsOf(ctx, account, localId));
  });
}

/** For the start of the app, which may have been killed with a post open. */
export async function releaseAllPosts(ctx) {
  for (const { localId } of await postsWithIncoming(ctx.db)) await takeWhatWasSetAside(ctx, { localId });
}

/**
 * Asks the site for a held post. If the phone has no work of its own on it, resolves with the site's `fields`;
 * an editor that shows them must call `accept` before it saves anything.
 */
export async function fetchLatest(ctx, { localId }) {
  const before = await ctx.db.read((sql) => loadRecord(sql, localId));
  if (!before?.base || before.write) return null;
  const { applyTo } = await readLatest(ctx, await requireSite(ctx, before.accountId), before);
  const record = await changeRecord(ctx.db, localId, applyTo);
  if (!record?.base || record.edits || record.write || record.incoming?.gone) return null;
  const latest = latestSiteVersion(record);
  const accept = () =>
    changeRecord(ctx.db, localId, (now) =>
      now.base?.id === latest.id && now.base.updatedAt <= latest.updatedAt
        ? { ...rebase(now, latest), incoming: now.incoming?.updatedAt === latest.updatedAt ? null : now.incoming }
        : now,
    );
  return { fields: await withLocalImages(ctx.db, localId, fieldsOf(latest)), accept };
}

export const fetchLinkPreview = async (ctx, { accountId, url }) =>
  readLinkPreview((await requireSite(ctx, accountId)).client, url);
