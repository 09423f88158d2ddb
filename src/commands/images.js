import { DAY } from '../constants/timing';
import { assetSrc } from '../content';
import { localImagesIn, swapImages } from '../content/postImages';
import { accounts } from '../db/accounts';
import { assets, assetsById, unusedAssets } from '../db/assets';
import { UserError } from '../utils/errors';
import { requireAccount } from './gates';

const UPLOADED_COPY_KEPT = 30 * DAY;

async function addImage(ctx, { accountId, localId }, source) {
  const id = ctx.newId();
  // The row comes first, so that the clean-up never takes a file that is still being written for a stray.
  const row = { id, accountId, postLocalId: localId, name: source.name || 'photo', createdAt: ctx.clock.now() };
  await ctx.db.write((tx) => assets.insert(tx, [row]));
  const { path, mime, width, height } = await ctx.photos.store(source, `${accountId}/${id}`);
  await ctx.db.write((tx) => assets.update(tx, { id }, { localPath: path, mime, width, height }));
  return { id, width, height };
}

/** Copies photos into the app's own storage for a post. One that cannot be read is named, and the rest are kept. */
export async function addImages(ctx, { accountId, localId, sources }) {
  await requireAccount(ctx, accountId, { write: true });
  const images = [];
  const problems = [];
  for (const source of sources) {
    try {
      images.push(await addImage(ctx, { accountId, localId }, source));
    } catch (error) {
      if (error.code !== 'photo-refused' && !(error instanceof UserError)) throw error;
      problems.push(error.message);
    }
  }
  return { images, problems };
}

export const pickImages = async (ctx, { multiple = true, ...post }) =>
  addImages(ctx, { ...post, sources: await ctx.photos.pick({ multiple }) });

async function fromFile(ctx, id, read) {
  const path = (await assets.find(ctx.db, { id }))?.localPath;
  return path && (await ctx.files.exists(path)) ? read(path) : null;
}

export const imagePreview = (ctx, { assetId }) => fromFile(ctx, assetId, (path) => ctx.photos.preview(path));

export const imageUri = (ctx, { assetId }) => fromFile(ctx, assetId, (path) => ctx.files.displayUri(path));

/** Stored text names an uploaded photo by its address on the site, so that it compares equal to the site's copy. */
export async function withSiteImages(sql, accountId, fields) {
  const ids = localImagesIn(fields);
  const uploaded = ids.length ? (await assetsById(sql, accountId, ids)).filter((asset) => asset.remoteUrl) : [];
  return swapImages(fields, new Map(uploaded.map(({ id, remoteUrl }) => [assetSrc(id), remoteUrl])));
}

/** The editor shows the phone's own copy of a photo where there is one, which works offline. */
export async function withLocalImages(sql, postLocalId, fields) {
  const uploaded = (await assets.list(sql, { postLocalId })).filter((asset) => asset.remoteUrl);
  return swapImages(fields, new Map(uploaded.map(({ id, remoteUrl }) => [remoteUrl, assetSrc(id)])));
}

/** Deletes photos that nothing refers to. `startedAt` spares those of this run, which Undo can still bring back. */
export async function cleanUpImages(ctx, { startedAt }) {
  const paths = await ctx.files.list();
  const { accountIds, keptIds } = await ctx.db.write(async (tx) => {
    const unused = await unusedAssets(tx, {
      addedBefore: startedAt,
      uploadsAddedBefore: startedAt - UPLOADED_COPY_KEPT,
    });
    for (const { id, postLocalId } of unused) if (!ctx.openPosts.has(postLocalId)) await assets.remove(tx, { id });
    const idsIn = async (table) => new Set((await table.list(tx)).map(({ id }) => id));
    return { accountIds: await idsIn(accounts), keptIds: await idsIn(assets) };
  });
  for (const path of paths) {
    const [folder, id] = path.split(/[/.]/);
    if (accountIds.has(folder) && !keptIds.has(id)) await ctx.files.remove(path);
  }
}
