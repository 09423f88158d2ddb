const JPEG = { format: 'jpeg', extension: 'jpg', mime: 'image/jpeg' };
const PNG = { format: 'png', extension: 'png', mime: 'image/png' };
export const GIF = { format: 'gif', extension: 'gif', mime: 'image/gif' };

const SIGNATURES = {
  jpeg: /^\xff\xd8\xff/,
  png: /^\x89PNG\r\n/,
  gif: /^GIF8[79]a/,
  webp: /^RIFF.{4}WEBP/s,
  avif: /^.{4}ftypavi[fs]/s,
  heic: /^.{4}ftyp(hei[cxms]|hev[cx]|m[is]f1)/s,
  bmp: /^BM.{4}\0{4}/s,
  tiff: /^(II\*\0|MM\0\*)/,
};

export const textAt = (bytes, start, length) => String.fromCharCode(...bytes.subarray(start, start + length));

/** What a file really is, whatever its name says; undefined when it is no picture we know. */
export function formatOf(bytes) {
  const head = textAt(bytes, 0, 16);
  return Object.keys(SIGNATURES).find((format) => SIGNATURES[format].test(head));
}

function webpHasAlpha(bytes) {
  const flagsAt = { VP8X: 20, VP8L: 24 }[textAt(bytes, 12, 4)];
  return Boolean(flagsAt && bytes[flagsAt] & 0x10);
}

/** JPEG and PNG are what every theme and mail program shows. PNG is for whatever may be transparent. */
export function outputTypeFor(bytes) {
  switch (formatOf(bytes)) {
    case 'png':
    case 'gif':
      return PNG;
    case 'webp':
      return webpHasAlpha(bytes) ? PNG : JPEG;
    case 'avif':
      return textAt(bytes, 0, 4096).includes('auxiliary:alpha') ? PNG : JPEG;
    default:
      return JPEG;
  }
}
