import { loadRecord, saveRecord } from '../db/records';
import { reconsiderIncoming, surroundingsOf } from '../sync/receive';
import { UserError } from '../utils/errors';
import { requireWritablePost } from './gates';
import { whileReplacingText } from './openEditors';

export const postGoneError = () => new UserError('That post is no longer on this phone.', { code: 'postGone' });

/** Applies a writer's `change(record, tx, account)` in one transaction, behind the gates. `pro` names a Pro feature. */
export const changePost = (ctx, localId, change, pro) =>
  ctx.db.write(async (tx) => {
    const record = await loadRecord(tx, localId);
    if (!record) throw postGoneError();
    const account = await requireWritablePost(ctx, record, tx, pro);
    const changed = await change(record, tx, account);
    // With different local work, a site version that was set aside may no longer clash.
    return saveRecord(tx, record, changed && reconsiderIncoming(changed, surroundingsOf(ctx, account, localId)));
  });

/** `changePost` for a change to the text that an open editor shows. */
export const replacePostText = (ctx, localId, change, pro) =>
  whileReplacingText(ctx, localId, () => changePost(ctx, localId, change, pro));
