import { uploadImage } from '../api/services/mediaService';
import { assetSrc } from '../content';
import { swapImages } from '../content/postImages';
import { assets } from '../db/assets';
import { changeRecord } from '../db/records';
import { UserError } from '../utils/errors';

const imageError = (asset, problem) =>
  new UserError(`The image “${asset?.name ?? 'photo'}” ${problem} Remove it or add it again; your text is kept.`, {
    code: 'image',
  });

/** Null when the site found the file too large and a smaller one is ready for the next round. */
async function upload({ db, files, photos }, { client }, asset, onProgress) {
  const { id, localPath: path, mime } = asset ?? {};
  if (!path || !(await files.exists(path))) throw imageError(asset, 'is no longer on this phone.');
  const form = new FormData();
  // Named by id: the original name could say more than the writer meant to publish.
  await files.appendTo(form, 'file', { path, mime, name: path.split('/').pop() });
  try {
    return await uploadImage(client, form, onProgress);
  } catch (error) {
    if (error.isTemporary) throw error;
    if (error.kind !== 'tooLarge') throw imageError(asset, `was refused by the site: ${error.message}`);
    const smaller = await photos.shrink({ path, mime, width: asset.width, height: asset.height });
    if (!smaller) throw imageError(asset, 'is too large for the site, even scaled down.');
    await db.write((tx) => assets.update(tx, { id }, { width: smaller.width, height: smaller.height }));
    return null;
  }
}

/** Uploads one photo, then puts its address in place of the local one, which is what releases the post. */
export async function sendImage(ctx, site, { accountId, postLocalId, subject: id }, onProgress) {
  const asset = await assets.find(ctx.db, { id, accountId });
  const remoteUrl = asset?.remoteUrl ?? (await upload(ctx, site, asset, onProgress));
  if (!remoteUrl) return;
  const sources = new Map([[assetSrc(id), remoteUrl]]);
  await changeRecord(ctx.db, postLocalId, async (record, tx) => {
    await assets.update(tx, { id }, { remoteUrl });
    const write = record.write && { ...record.write, patch: swapImages(record.write.patch, sources) };
    return { ...record, write, edits: swapImages(record.edits, sources) };
  });
}
