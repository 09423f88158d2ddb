import { SiteError } from '../api/siteError';
import { latestSiteVersion } from '../content/postRecord';
import { accounts } from '../db/accounts';
import { listOps, outbox } from '../db/outbox';
import { loadRecord } from '../db/records';
import { UserError } from '../utils/errors';
import { recordFailure } from './failures';
import { timeUntilDue, unblockedOps } from './queue';
import { carriesWork } from './receive';
import { sendCreate } from './sendCreate';
import { sendDelete } from './sendDelete';
import { sendImage } from './sendImage';
import { sendUpdate } from './sendUpdate';
import { removeSpareDrafts } from './spareDrafts';

// An op takes a few rounds. This many in a row means that someone on the site keeps changing the post.
const MOST_ROUNDS = 12;

async function runRound(ctx, account, op, report) {
  const site = await ctx.sites.of(account);
  if (op.kind === 'imageUpload') return sendImage(ctx, site, op, (progress) => report({ progress }));
  if (!op.postLocalId) return removeSpareDrafts(ctx, site, op);
  const record = await loadRecord(ctx.db, op.postLocalId);
  if (op.kind === 'delete') return record?.removal && sendDelete(ctx, site, record);
  if (!record?.write || record.removal) return undefined;
  if (!record.base) return sendCreate(ctx, site, record);
  const done = await sendUpdate(ctx, site, record);
  if (done && carriesWork(record.write)) {
    const { status, url } = latestSiteVersion(done);
    ctx.events.emit('sent', { accountId: account.id, localId: done.localId, status, url, intent: record.write.intent });
  }
  return undefined;
}

/**
 * Sends one account's due ops, one round at a time and in the order queued.
 * Resolves with how long it is until the next one is due: Infinity when none waits on time.
 */
export async function drainAccount(ctx, accountId, report) {
  const rounds = new Map();
  for (;;) {
    const account = await accounts.find(ctx.db, { id: accountId });
    if (!account) return Infinity;
    const ops = unblockedOps(await listOps(ctx.db, accountId), account);
    const waits = ops.map((op) => timeUntilDue(op, ctx.clock.now()));
    const due = ops[waits.indexOf(0)];
    if (!due) return Math.min(...waits);

    const op = await outbox.find(ctx.db, { id: due.id });
    if (!op || timeUntilDue(op, ctx.clock.now()) > 0) continue;
    rounds.set(op.id, (rounds.get(op.id) ?? 0) + 1);
    report({ activeOpId: op.id, activePostId: op.postLocalId, progress: null });
    try {
      if (rounds.get(op.id) > MOST_ROUNDS) throw new SiteError('collision');
      await runRound(ctx, account, op, report);
    } catch (error) {
      if (!(error instanceof UserError)) ctx.reportError(error);
      rounds.delete(op.id);
      await recordFailure(ctx, op, error);
    }
  }
}
