import { textAt } from './formats';

// Each reader walks a file's blocks, keeps those that draw the picture, and throws if the file stops early.

const viewOf = (bytes) => new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);

/** Joins byte ranges. A file can have more of them than a call can take as arguments. */
function joined(parts) {
  const whole = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
  let at = 0;
  for (const part of parts) {
    whole.set(part, at);
    at += part.length;
  }
  return whole;
}

const JPEG_SCAN = 0xda;
const JPEG_END = 0xd9;

function isJpegMetadata(marker, segment) {
  if (marker === 0xe2) return textAt(segment, 4, 11) !== 'ICC_PROFILE';
  const isJfifOrColourTransform = marker === 0xe0 || marker === 0xee;
  return marker >= 0xe0 && !isJfifOrColourTransform;
}

function nextJpegMarker(bytes, from, accepts) {
  let at = bytes.indexOf(0xff, from);
  while (at >= 0 && !accepts(bytes[at + 1])) at = bytes.indexOf(0xff, at + 1);
  if (at < 0) throw new RangeError('The JPEG stops early');
  return at;
}

export function bareJpeg(bytes) {
  const view = viewOf(bytes);
  const kept = [bytes.subarray(0, 2)];
  for (let at = 2; ;) {
    at = nextJpegMarker(bytes, at, (marker) => marker !== 0xff && marker !== 0);
    if (bytes[at + 1] === JPEG_SCAN) {
      const end = nextJpegMarker(bytes, at, (marker) => marker === JPEG_END);
      return joined([...kept, bytes.subarray(at, end + 2)]);
    }
    const segment = bytes.subarray(at, at + 2 + view.getUint16(at + 2));
    if (!isJpegMetadata(segment[1], segment)) kept.push(segment);
    at += segment.length;
  }
}

const PNG_PICTURE_CHUNKS = new Set('IHDR PLTE IDAT IEND tRNS gAMA cHRM sRGB iCCP cICP sBIT'.split(' '));

export function barePng(bytes) {
  const view = viewOf(bytes);
  const kept = [bytes.subarray(0, 8)];
  for (let at = 8, type; type !== 'IEND';) {
    const end = at + 12 + view.getUint32(at);
    type = textAt(bytes, at + 4, 4);
    if (PNG_PICTURE_CHUNKS.has(type)) kept.push(bytes.subarray(at, end));
    at = end;
  }
  return joined(kept);
}

const GIF_EXTENSION = 0x21;
const GIF_FRAME = 0x2c;
const GIF_END = 0x3b;
const GIF_FRAME_TIMING = 0xf9;

const paletteLength = (flags) => (flags & 0x80 ? 3 << ((flags & 7) + 1) : 0);

function afterSubBlocks(view, start) {
  let at = start;
  while (view.getUint8(at) > 0) at += view.getUint8(at) + 1;
  return at + 1;
}

export function readGif(bytes) {
  const view = viewOf(bytes);
  let at = 13 + paletteLength(view.getUint8(10));
  let frameCount = 0;
  const kept = [bytes.subarray(0, at)];
  // Some encoders leave the closing byte out, and every viewer forgives them.
  while (at < bytes.length && bytes[at] !== GIF_END) {
    const start = at;
    if (bytes[at] === GIF_FRAME) {
      at = afterSubBlocks(view, at + 11 + paletteLength(view.getUint8(at + 9)));
      kept.push(bytes.subarray(start, at));
      frameCount += 1;
    } else if (bytes[at] === GIF_EXTENSION) {
      at = afterSubBlocks(view, at + 2);
      const isLoopCount = textAt(bytes, start + 3, 11) === 'NETSCAPE2.0';
      if (bytes[start + 1] === GIF_FRAME_TIMING || isLoopCount) kept.push(bytes.subarray(start, at));
    } else if (bytes[at] === 0) {
      at += 1;
    } else {
      throw new RangeError('The GIF has an unknown block');
    }
  }
  if (frameCount === 0) throw new RangeError('The GIF has no frames');
  return {
    bytes: joined([...kept, Uint8Array.of(GIF_END)]),
    width: view.getUint16(6, true),
    height: view.getUint16(8, true),
    frameCount,
  };
}
