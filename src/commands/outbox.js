import { listOps, outbox, queueSpareDraftCleanup, READY } from '../db/outbox';
import { postsWithNotice } from '../db/posts';
import { changeRecord } from '../db/records';
import { asLocalDraft, carriesWork, withWriteTakenBack } from '../sync/receive';
import { takeBack } from './changePost';

async function withoutQueuedWrite(ctx, tx, record) {
  if (record.base) return withWriteTakenBack(record);
  if (record.journal.length) await queueSpareDraftCleanup(tx, record.accountId, record.uuid);
  return asLocalDraft(record, ctx.newId());
}

/** Cancels a queued save or publish. Its text stays on the phone as unsent edits. */
export async function cancelQueued(ctx, { localId }) {
  await takeBack(ctx, localId, (record, tx) =>
    carriesWork(record.write) ? withoutQueuedWrite(ctx, tx, record) : record,
  );
  ctx.engine.wake();
}

/** Tries a post's ops again at once, stopped or waiting. Without a post, ends every backoff. */
export async function retryNow(ctx, { localId, opId } = {}) {
  const restarted = (op) => op && (op.state === 'conflict' ? op : { ...op, ...READY });
  if (localId) {
    await changeRecord(ctx.db, localId, (record) => ({
      ...record,
      write: restarted(record.write),
      uploads: record.uploads.map(restarted),
      removal: record.removal?.attempts ? restarted(record.removal) : record.removal,
    }));
  } else if (opId) {
    await ctx.db.write((tx) => outbox.update(tx, { id: opId }, READY));
  }
  ctx.engine.wake({ retryNow: !localId && !opId });
}

export const dismissNotice = (ctx, { localId }) =>
  changeRecord(ctx.db, localId, (record) => ({ ...record, notice: null }));

/** The outbox as a writer thinks of it: one entry a post, led by the op that holds it up. */
export const readOutbox = ({ db }, { accountId }) =>
  db.read(async (sql) => {
    const byPost = new Map();
    for (const op of await listOps(sql, accountId)) {
      const key = op.postLocalId ?? op.id;
      byPost.set(key, [...(byPost.get(key) ?? []), op]);
    }
    const entries = [...byPost.values()].map((ops) => {
      const images = ops.filter((op) => op.kind === 'imageUpload');
      const main = ops.find((op) => op.kind === 'delete') ?? ops.find((op) => op.kind !== 'imageUpload');
      const blocker = main.kind === 'delete' ? main : (ops.find((op) => op.state !== 'waiting') ?? images[0] ?? main);
      return { ...main, blocker, imagesLeft: main.kind === 'delete' ? 0 : images.length };
    });
    return { entries, notices: await postsWithNotice(sql, accountId) };
  });
