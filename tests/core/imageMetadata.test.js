import { readFileSync } from 'node:fs';

import exifr from 'exifr';

import { formatOf, outputTypeFor } from '../../src/platform/images/formats';
import { bareJpeg, barePng, readGif } from '../../src/platform/images/metadata';

const fixture = (name) => readFileSync(`tests/fixtures/${name}`);
const latin1 = (bytes) => Buffer.from(bytes).toString('latin1');
const startingWith = (text) => Buffer.from(text.padEnd(64, '\0'), 'latin1');

test('a JPEG loses its EXIF and whatever trails the picture, and keeps its pixels', async () => {
  const original = fixture('sideways-with-gps.jpg');
  const bare = bareJpeg(Buffer.concat([original, Buffer.from('private motion clip')]));

  expect(await exifr.gps(original)).toHaveProperty('latitude');
  expect(await exifr.parse(bare)).toBeUndefined();
  expect(latin1(bare).endsWith(latin1(original.subarray(original.lastIndexOf(Buffer.of(0xff, 0xda)))))).toBe(true);
});

test('a PNG loses its text and EXIF chunks', () => {
  const original = fixture('transparent.png');
  expect(latin1(original).match(/private/g)).toHaveLength(2);
  expect(latin1(barePng(original)).match(/private|IHDR|IDAT|IEND/g)).toEqual(['IHDR', 'IDAT', 'IEND']);
});

test('a GIF loses its comment and XMP, and keeps its frames and its loop', () => {
  const original = fixture('animated.gif');
  const { bytes } = readGif(original);

  expect(latin1(original).match(/private/g)).toHaveLength(2);
  expect(latin1(bytes).match(/private|NETSCAPE/g)).toEqual(['NETSCAPE']);
  expect(readGif(bytes)).toEqual({ bytes, width: 120, height: 80, frameCount: 3 });
});

test.each([
  ['sideways-with-gps.jpg', bareJpeg],
  ['transparent.png', barePng],
  ['animated.gif', readGif],
])('%s cut short is noticed', (name, read) => {
  const whole = fixture(name);
  for (const length of [3, 12, whole.length >> 1, whole.length - 20]) {
    expect(() => read(whole.subarray(0, length))).toThrow(RangeError);
  }
});

test.each([
  ['jpeg', 'jpeg', fixture('sideways-with-gps.jpg')],
  ['png', 'png', fixture('transparent.png')],
  ['webp', 'png', fixture('transparent.webp')],
  ['webp', 'jpeg', startingWith('RIFF\n\0\0\0WEBPVP8 ')],
  ['heic', 'jpeg', startingWith('\0\0\0\x18ftypheic')],
  ['avif', 'png', startingWith('\0\0\0\x18ftypavif urn:mpeg:mpegB:cicp:systems:auxiliary:alpha')],
])('%s content is saved as %s', (format, savedAs, bytes) => {
  expect([formatOf(bytes), outputTypeFor(bytes).format]).toEqual([format, savedAs]);
});

test.each(['', '<svg xmlns="">', '%PDF-1.7', '\0\0\0\x18ftypmp42', 'BMW service notes'])('%j is no photo', (text) => {
  expect(formatOf(startingWith(text))).toBeUndefined();
});
