import { fieldsOf, isLive } from '../content/postFields';
import { currentVersion, queuedVersion } from '../content/postRecord';
import { loadRecord } from '../db/records';
import { addVersion } from '../db/versions';
import { findClashes } from '../sync/clashes';
import { rebase } from '../sync/receive';
import { UserError } from '../utils/errors';
import { replacePostText } from './changePost';
import { requireAccount } from './gates';
import { withQueuedWrite } from './queuedWrite';

const isInConflict = (record) => record?.write?.state === 'conflict' && Boolean(record.incoming?.id);

/** Keeping my version never takes down a post that went live meanwhile. */
function intentAfterKeeping({ base, incoming, write: { intent } }) {
  const wentLive = isLive(incoming.status) && !isLive(base.status);
  return wentLive && !isLive(intent?.status) ? null : intent;
}

/** Both versions of a post in conflict, or null. `siteStamp` goes back with the choice. */
export async function readConflict(ctx, { localId }) {
  const record = await ctx.db.read((sql) => loadRecord(sql, localId));
  if (!isInConflict(record)) return null;
  const { siteUrl } = await requireAccount(ctx, record.accountId);
  const { incoming, base } = record;
  return {
    mine: fieldsOf(currentVersion(record)),
    theirs: fieldsOf(incoming),
    clashes: findClashes(record, incoming, siteUrl),
    statusBefore: base.status,
    siteStatus: incoming.status,
    willBePublic: isLive(intentAfterKeeping(record)?.status ?? incoming.status),
    siteStamp: incoming.updatedAt,
  };
}

async function resolve(ctx, { localId, siteStamp }, choose) {
  await replacePostText(ctx, localId, (record, tx, account) => {
    if (!isInConflict(record)) return record;
    if (siteStamp && siteStamp !== record.incoming.updatedAt) {
      throw new UserError('The post has changed on the site again. Look at the new version, then choose.');
    }
    return choose(record, tx, account);
  });
  ctx.engine.wake();
}

/** Sends the version that was shown as "Yours", which includes anything typed since the conflict arose. */
export const keepMine = (ctx, choice) =>
  resolve(ctx, choice, async (stored, tx, { siteUrl }) => {
    const { incoming } = stored;
    const record = await withQueuedWrite(ctx, tx, stored, null);
    await addVersion(tx, record, incoming, 'site', ctx.clock.now());
    const mine = queuedVersion(record);
    const clashes = findClashes(record, incoming, siteUrl).filter((name) => name !== 'status');
    const patch = { ...Object.fromEntries(clashes.map((name) => [name, mine[name]])), ...record.write.patch };
    return rebase({ ...record, write: { ...record.write, patch, intent: intentAfterKeeping(record) } }, incoming);
  });

export const takeSites = (ctx, choice) =>
  resolve(ctx, choice, async (record, tx) => {
    await addVersion(tx, record, currentVersion(record), 'mine', ctx.clock.now());
    // The emptied write still takes the marker out, shuts out late requests, and unpublishes if that was asked.
    const unpublish = intentAfterKeeping(record)?.status === 'draft' ? record.write.intent : null;
    return rebase(
      { ...record, edits: null, write: { ...record.write, patch: {}, intent: unpublish } },
      record.incoming,
    );
  });
