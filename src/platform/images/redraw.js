import { ImageManipulator } from 'expo-image-manipulator';

import { formatOf, outputTypeFor } from './formats';
import { Refusal } from './limits';
import { bareJpeg, barePng } from './metadata';
import { readUri, releaseUri, temporaryUri } from './uris';

const WITHOUT_METADATA = { jpeg: bareJpeg, png: barePng };

async function saveWithin(uri, bounds, saveOptions) {
  // Bounds given here, unlike a later resize, spare the phone from decoding a large photo at full size.
  const context = ImageManipulator.manipulate(uri, bounds);
  let image;
  try {
    image = await context.renderAsync();
    return await image.saveAsync(saveOptions);
  } finally {
    image?.release();
    context.release();
  }
}

/** A new file with the same picture: upright, within the bounds, and with no metadata. */
export async function redraw(bytes, bounds, quality) {
  const format = formatOf(bytes);
  if (!format) throw new Refusal('is not a JPEG, PNG, GIF, WebP, HEIC or other photo');
  // Decoders fill in the missing part of a cut-off file without complaint; the block readers throw.
  WITHOUT_METADATA[format]?.(bytes);

  const type = outputTypeFor(bytes);
  const uris = [await temporaryUri(bytes)];
  try {
    const { uri, width, height } = await saveWithin(uris[0], bounds, { format: type.format, compress: quality });
    uris.push(uri);
    // The iOS encoders write a small EXIF block of their own.
    return { bytes: WITHOUT_METADATA[type.format](await readUri(uri)), type, width, height };
  } finally {
    uris.forEach((uri) => releaseUri(uri));
  }
}
