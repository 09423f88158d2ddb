import { loadRecord, saveRecord } from '../db/records';
import { reconsiderIncoming, surroundingsOf } from '../sync/receive';
import { UserError } from '../utils/errors';
import { requireAccount, requireWritablePost } from './gates';
import { whileReplacingText } from './openEditors';

export const postGoneError = () => new UserError('That post is no longer on this phone.', { code: 'postGone' });

const changeBehind = (gate, ctx, localId, change) =>
  ctx.db.write(async (tx) => {
    const record = await loadRecord(tx, localId);
    if (!record) throw postGoneError();
    const account = await gate(record, tx);
    const changed = await change(record, tx, account);
    // With different local work, a site version that was set aside may no longer clash.
    return saveRecord(tx, record, changed && reconsiderIncoming(changed, surroundingsOf(ctx, account, localId)));
  });

/** Applies a writer's `change(record, tx, account)` in one transaction, behind the gates. `pro` names a Pro feature. */
export const changePost = (ctx, localId, change, pro) =>
  changeBehind((record, tx) => requireWritablePost(ctx, record, tx, pro), ctx, localId, change);

/** `changePost` for calling off queued work. It would go out after a lapse too, so stopping it never needs Pro. */
export const takeBack = (ctx, localId, change) =>
  changeBehind((record, tx) => requireAccount(ctx, record.accountId, {}, tx), ctx, localId, change);

/** `changePost` for a change to the text that an open editor shows. */
export const replacePostText = (ctx, localId, change, pro) =>
  whileReplacingText(ctx, localId, () => changePost(ctx, localId, change, pro));
