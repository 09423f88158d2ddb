import { base64 } from '@scure/base';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { UserError } from '../utils/errors';
import files from './files';
import { GIF, formatOf } from './images/formats';
import { AI_BOUNDS, PREVIEW_BOUNDS, Refusal, STORED_BOUNDS } from './images/limits';
import { readGif } from './images/metadata';
import { redraw } from './images/redraw';
import { readUri, releasePicked } from './images/uris';

const STORED_QUALITY = 0.85;
const REDUCED_QUALITY = 0.75;
const SHRINK_FACTOR = 0.7;
const SMALLEST_LONG_EDGE = 480;

const UNREADABLE = 'could not be read';
const DAMAGED = 'is damaged, or in a format that this device cannot open';

async function naming(name, problem, work) {
  try {
    return await work();
  } catch (cause) {
    const subject = name ? `“${name}”` : 'This image';
    const message = `${subject} ${cause instanceof Refusal ? cause.message : problem}.`;
    throw new UserError(message, { code: 'photo-refused' });
  }
}

async function pick({ multiple = false } = {}) {
  try {
    // The system pickers need no library permission. Quality 1 hands over the original, so a GIF keeps its frames.
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: multiple,
      orderedSelection: true,
      quality: 1,
    });
    return (assets ?? []).map(({ uri, fileName, mimeType }) => ({ uri, name: fileName, mime: mimeType }));
  } catch (cause) {
    const [code, message] = /PERMISSION/.test(cause.code)
      ? ['photo-permission', 'Photo access is turned off for this app. Allow it in the system settings to add images.']
      : ['photo-refused', 'That could not be opened as a photo. If it is kept in the cloud, try again when online.'];
    throw new UserError(message, { code });
  }
}

function prepare(bytes) {
  const gif = formatOf(bytes) === GIF.format ? readGif(bytes) : null;
  // Redrawing keeps only the first frame, so an animation keeps its size and loses just its metadata.
  return gif?.frameCount > 1 ? { ...gif, type: GIF } : redraw(bytes, STORED_BOUNDS, STORED_QUALITY);
}

async function store({ uri, name }, pathStem) {
  const original = await naming(name, UNREADABLE, () => readUri(uri));
  releasePicked(uri);
  const { bytes, type, width, height } = await naming(name, DAMAGED, () => prepare(original));
  const path = `${pathStem}.${type.extension}`;
  await naming(name, 'could not be saved. The device may be out of space', () => files.writeBytes(path, bytes));
  return { path, mime: type.mime, width, height };
}

/** Replaces a stored photo with a smaller one at the same path. */
async function shrink({ path, mime, width, height }) {
  const longEdge = Math.round(Math.max(width, height) * SHRINK_FACTOR);
  if (mime === GIF.mime || longEdge < SMALLEST_LONG_EDGE) return null;

  const original = await files.readBytes(path);
  const smaller = await redraw(original, { maxWidth: longEdge, maxHeight: longEdge }, REDUCED_QUALITY);
  await files.writeBytes(path, smaller.bytes);
  return { path, mime, width: smaller.width, height: smaller.height };
}

async function reduced(original, bounds) {
  const { bytes, type } = await naming(null, DAMAGED, () => redraw(original, bounds, REDUCED_QUALITY));
  return { base64: base64.encode(bytes), mime: type.mime };
}

async function preview(path) {
  const image = await reduced(await files.readBytes(path), PREVIEW_BOUNDS);
  return `data:${image.mime};base64,${image.base64}`;
}

async function forAi(pathOrUrl) {
  const original = /^https?:\/\//i.test(pathOrUrl)
    ? await naming(null, 'could not be loaded from its site', () => readUri(pathOrUrl))
    : await naming(null, UNREADABLE, () => files.readBytes(pathOrUrl));
  return reduced(original, AI_BOUNDS);
}

export default { pick, store, shrink, preview, forAi };
