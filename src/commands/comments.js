import { updateItem } from '../api/services/collectionService';
import { UserError } from '../utils/errors';
import { requireStaff, requireStaffSite } from './gates';
import { cacheItem, fetchList, readList, uncacheItem } from './manage/lists';
import { explainLack } from './unavailable';

const whoMay = 'Comments are moderated by the Owner, Administrators and Super Editors.';
const missing = 'This site cannot list its comments. That takes a recent Ghost 6.';

const sourceOf = (name, filter, holds) => ({
  kind: `comments:${name}`,
  collection: 'comments',
  params: { filter },
  holds: (comment) => comment.status !== 'deleted' && holds(comment),
});

// These sign with the Admin API key when there is one: it may moderate, whatever the staff token's role.
const SOURCES = {
  all: sourceOf('all', undefined, () => true),
  hidden: sourceOf('hidden', 'status:hidden', ({ status }) => status === 'hidden'),
  reported: sourceOf('reported', 'count.reports:>0', ({ count }) => count?.reports > 0),
};

// Ghost has no approval queue, so approving shows a hidden comment.
const STATUS_AFTER = { approve: 'published', hide: 'hidden', delete: 'deleted' };

/** `view` is all, hidden or reported. */
export async function readComments(ctx, { accountId, view, limit }) {
  await requireStaff(ctx, accountId);
  return readList(ctx, { accountId, source: SOURCES[view], limit });
}

export async function fetchComments(ctx, { accountId, view, after }) {
  await requireStaff(ctx, accountId);
  return fetchList(ctx, { accountId, source: SOURCES[view], after }).catch(explainLack({ whoMay, missing }));
}

/** `action` is approve, hide or delete. Each sets a status, so repeating one after a lost reply is harmless. */
export async function moderateComment(ctx, { accountId, comment, action }) {
  const { client } = await requireStaffSite(ctx, accountId, { write: true });
  const inEachList = (change) => Promise.all(Object.values(SOURCES).map((source) => change({ accountId, source })));
  try {
    const { status } = await updateItem(client, 'comments', comment.id, { status: STATUS_AFTER[action] });
    // The reply to an edit lacks the post and the report count that the list has.
    await inEachList((list) => cacheItem(ctx, { ...list, item: { ...comment, status } }));
  } catch (error) {
    if (error.isTemporary) throw new UserError(`${error.message} The change was not confirmed, so try again.`);
    if (error.kind !== 'notFound') explainLack({ whoMay })(error);
    await inEachList((list) => uncacheItem(ctx, { ...list, id: comment.id }));
    if (action !== 'delete') throw new UserError('That comment is no longer on the site.');
  }
}
