import { UNDO_WINDOW } from '../constants/timing';
import { opFor } from '../db/records';
import { UserError } from '../utils/errors';
import { changePost, takeBack } from './changePost';

const tooLate = () => new UserError('It is too late to undo: the delete has been sent.');

/** Hides the post at once. Nothing of it is sent, or removed from the phone, until the time for Undo is over. */
export async function deletePost(ctx, { localId }) {
  const askedAt = ctx.clock.now();
  const wait = { nextAttemptAt: askedAt + UNDO_WINDOW, waitMs: UNDO_WINDOW };
  await changePost(ctx, localId, (record) => ({
    ...record,
    removal: record.removal ?? opFor(record, 'delete', { kind: 'delete', intent: { askedAt }, ...wait }),
  }));
  ctx.engine.wake();
}

/** Works for as long as the delete has not gone out, which offline is far longer than the toast. */
export async function undoDelete(ctx, { localId }) {
  await takeBack(ctx, localId, (record) => {
    if (record.removal?.intent.sent) throw tooLate();
    return { ...record, removal: null };
  }).catch((error) => Promise.reject(error.code === 'postGone' ? tooLate() : error));
  // An editor of the post may be saying that it is gone.
  ctx.events.emit('replaced', localId);
  ctx.engine.wake();
}
