import { SECOND } from '../constants/timing';
import { findClashes } from '../sync/clashes';
import { noticeOf, rebase, withWriteTakenBack } from '../sync/receive';
import { fieldError } from '../utils/errors';
import { changePost } from './changePost';
import { scheduleProblem } from './postRules';
import { hashtagsOf, withOp, withQueuedWrite } from './queuedWrite';

/** The screens show the site's newest status, so a tap made on it does not clash with it. */
function withStatusAsShown(record, { siteUrl }) {
  const isOnlyStatus =
    record.incoming?.id && !record.write && String(findClashes(record, record.incoming, siteUrl)) === 'status';
  return isOnlyStatus ? rebase(record, record.incoming) : record;
}

/** The post and its op are stored in one transaction; the engine is told only afterwards. */
async function queue(ctx, localId, asked, pro) {
  let hashtags;
  const change = (stored, tx, account) => {
    const shown = withStatusAsShown(stored, account);
    hashtags = hashtagsOf(shown);
    return withQueuedWrite(ctx, tx, shown, asked, hashtags);
  };
  const record = await changePost(ctx, localId, change, pro);
  ctx.engine.wake();
  return { queued: Boolean(record?.write), notice: record && noticeOf(record), moved: hashtags.moved };
}

/** Save draft and Update: sends the post as it now is, and leaves its status and date alone. */
export const sendPost = (ctx, { localId }) => queue(ctx, localId, null);

/** `newsletter` is `{ id, slug, name, segment, emailOnly }`. `keepsMailing` leaves a scheduled post's as the site has it. */
export const publishPost = (ctx, { localId, newsletter = null, keepsMailing = false }) =>
  queue(ctx, localId, { status: 'published', newsletter, keepsMailing }, newsletter && 'Sending a newsletter');

export async function schedulePost(ctx, { localId, publishAt, newsletter = null, keepsMailing = false }) {
  const problem = scheduleProblem(publishAt, ctx.clock.now());
  if (problem) throw fieldError('publishAt', problem);
  const wholeSecond = Math.ceil(publishAt / SECOND) * SECOND;
  return queue(ctx, localId, { status: 'scheduled', publishAt: wholeSecond, newsletter, keepsMailing }, 'Scheduling');
}

/** Takes a published or scheduled post back to draft. Unsent text stays on the phone, so nothing can hold this up. */
export async function unpublishPost(ctx, { localId }) {
  await changePost(ctx, localId, (record) => {
    if (!record.base) return record;
    const held = record.write ? withWriteTakenBack(record) : record;
    return withOp(held, {}, { status: 'draft' }, ctx.clock.now());
  });
  ctx.engine.wake();
}
