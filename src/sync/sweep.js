import { oneOf } from '../api/filter';
import { inParallel } from '../api/services/collectionService';
import { listOutlines, listPosts } from '../api/services/postService';
import { postsOnSite } from '../db/posts';
import { chunksOf } from '../utils/collections';
import { isUpToDate, storeDeleted, storePulled } from './storePulled';

// Keeps the filter well inside the length of address that servers accept.
const IDS_A_REQUEST = 50;

/** Compares every post with the site, to catch what no date reveals: deletions, imports and changes of tags. */
export async function sweep(ctx, { account, client }, type, { withTags }) {
  // Read first, so that a post created while the list is on its way is not taken for deleted.
  const unlisted = new Map((await postsOnSite(ctx.db, account.id, type)).map((row) => [row.remoteId, row]));
  const differing = [];
  for (const { id, updated_at: updatedAt, status, tags } of await listOutlines(client, type, { withTags })) {
    const row = unlisted.get(id);
    unlisted.delete(id);
    if (!row || !isUpToDate(row, { updatedAt, status, tags: withTags && tags })) differing.push(id);
  }
  // Pages shift under a listing, so a post counts as deleted only once asking for it by id finds nothing.
  await inParallel(chunksOf([...differing, ...unlisted.keys()], IDS_A_REQUEST), async (ids) => {
    const { items } = await listPosts(client, type, { filter: `id:${oneOf(ids)}` });
    await storePulled(ctx, account, type, items);
    const missing = ids.filter((id) => !items.some((item) => item.id === id));
    if (missing.length) await storeDeleted(ctx, account, missing);
  });
}
