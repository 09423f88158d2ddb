import { assetSrc, fillBookmark, imageNode } from '../content';
import { nodesOfParts } from '../content/sharedText';
import { recentDrafts } from '../db/posts';
import { shares } from '../db/shares';
import { UserError } from '../utils/errors';
import { requireAccount } from './gates';
import { addImages } from './images';
import { whileReplacingText } from './openEditors';
import { appendToPost } from './saveEdits';
import { cleanUpInbox } from './shareInbox';

const MOST_DRAFTS = 20;

const alreadyAdded = () => new UserError('That share has already been added.');

export const readRecentDrafts = ({ db }, { accountId }) => recentDrafts(db, accountId, MOST_DRAFTS);

export const sharedPhotoUri = ({ files }, { path }) => files.displayUri(path);

/**
 * Adds a waiting share to a draft, or to a new one when there is no `localId`. `preview` is `{ url, metadata }` if the
 * site has already described the link. Resolves with the post and what could not be added.
 */
export async function addShareToPost(ctx, { shareId, accountId, localId = ctx.newId(), preview }) {
  const { siteUrl } = await requireAccount(ctx, accountId, { write: true });
  const share = await shares.find(ctx.db, { id: shareId });
  if (!share) throw alreadyAdded();

  const { parts, photos } = share.payload;
  const sources = await Promise.all(
    photos.map(async (photo) => ({ ...photo, uri: await ctx.files.displayUri(photo.path) })),
  );
  const { images, problems } = await addImages(ctx, { accountId, localId, sources });
  const described = (node) =>
    node.url && node.url === preview?.url ? fillBookmark(node, preview.metadata, siteUrl) : node;
  const nodes = [
    ...nodesOfParts(parts).map(described),
    ...images.map(({ id, width, height }) => imageNode({ src: assetSrc(id), width, height })),
  ];
  if (!nodes.length) throw new UserError([...share.payload.problems, ...problems].join(' '));

  await whileReplacingText(ctx, localId, () =>
    ctx.db.write(async (tx) => {
      if (!(await shares.remove(tx, { id: shareId }))) throw alreadyAdded();
      await appendToPost(ctx, tx, { localId, accountId, nodes });
    }),
  );
  await cleanUpInbox(ctx);
  return { localId, problems };
}
