import { deletePost, findMarked, updatePost } from '../api/services/postService';
import { markers } from '../db/markers';
import { outbox } from '../db/outbox';
import { posts, postsByRemoteId } from '../db/posts';
import { addVersion } from '../db/versions';
import { footerWithout, wasEditedOnSite } from './marker';
import { storePulled } from './storePulled';

/** Ghost deletes without comparing dates, so an earlier delete that is still on its way would take this edit with it. */
const keepInHistory = (ctx, localId, draft) =>
  ctx.db.write(async (tx) => {
    const post = await posts.find(tx, { localId });
    if (post) await addVersion(tx, post, draft, 'spare', ctx.clock.now());
  });

/** Clears up drafts left by slow or abandoned creates. One that somebody has worked on becomes a post of its own. */
export async function removeSpareDrafts(ctx, site, { id, accountId, subject: uuid }) {
  const { type, postLocalId } = await markers.find(ctx.db, { uuid });
  const drafts = await findMarked(site.client, type, uuid);
  const ids = drafts.map((draft) => draft.id);
  const adopted = await postsByRemoteId(ctx.db, accountId, ids);
  for (const draft of drafts.filter((each) => !adopted.has(each.id))) {
    if (wasEditedOnSite(draft)) {
      await keepInHistory(ctx, postLocalId, draft);
      const values = { footer: footerWithout(draft, uuid), updatedAt: draft.updatedAt };
      await storePulled(ctx, site.account, type, [await updatePost(site.client, type, draft.id, values)]);
    } else {
      await deletePost(site.client, type, draft.id);
    }
  }
  await ctx.db.write((tx) => outbox.remove(tx, { id }));
}
