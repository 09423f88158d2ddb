import { listRevisions } from '../api/services/revisionService';
import { postGoneError } from './changePost';
import { requireSite } from './gates';
import { readStanding } from './openPost';

/** The versions that the site keeps of a post, newest first; none for a post that it has not received. */
export async function readRevisions(ctx, { localId }) {
  const post = await readStanding(ctx, { localId });
  if (!post) throw postGoneError();
  const { client } = await requireSite(ctx, post.accountId, { pro: "Reading the site's revisions" });
  return post.remoteId ? listRevisions(client, post.type, post.remoteId) : [];
}
