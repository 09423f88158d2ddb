import { readFileSync } from 'node:fs';

import exifr from 'exifr';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import files from '../../src/platform/files';
import photos from '../../src/platform/photos';
import { disk, pickNext } from '../support/app/mediaModules';

const JPEG = readFileSync('tests/fixtures/sideways-with-gps.jpg');
const textOf = (bytes) => Buffer.from(bytes).toString('latin1');

function onDisk(name, bytes) {
  disk.set(`file:///cache/${name}`, bytes);
  return { uri: `file:///cache/${name}`, name };
}

async function storePicked(name) {
  pickNext(name);
  const [picked] = await photos.pick();
  return photos.store(picked, 'account/asset');
}

beforeEach(() => {
  disk.clear();
  jest.clearAllMocks();
});

test('a picked photo is stored under a relative path, within 2000 px, with no EXIF and no leftovers', async () => {
  const stored = await storePicked('sideways-with-gps.jpg');

  expect(stored).toEqual({ path: 'account/asset.jpg', mime: 'image/jpeg', width: 2000, height: 2667 });
  expect(await exifr.parse(Buffer.from(await files.readBytes(stored.path)))).toBeUndefined();
  expect([...disk.keys()]).toEqual(['file:///documents/images/account/asset.jpg']);
});

test('content decides the type, not the name', async () => {
  const heic = onDisk('holiday.png', Buffer.from('\0\0\0\x18ftypheic\0\0\0\0'));
  const png = onDisk('logo.jpg', readFileSync('tests/fixtures/transparent.png'));

  expect(await photos.store(heic, 'a/1')).toMatchObject({ path: 'a/1.jpg', mime: 'image/jpeg' });
  expect(await photos.store(png, 'a/2')).toMatchObject({ path: 'a/2.png', mime: 'image/png' });
  expect(textOf(await files.readBytes('a/2.png'))).not.toContain('private');
});

test('an animated GIF is never redrawn, so it cannot be shrunk either', async () => {
  const stored = await storePicked('animated.gif');

  expect(stored).toEqual({ path: 'account/asset.gif', mime: 'image/gif', width: 120, height: 80 });
  expect(await photos.shrink({ ...stored, width: 1200 })).toBeNull();
  expect(ImageManipulator.manipulate).not.toHaveBeenCalled();
  expect(textOf(await files.readBytes(stored.path))).not.toContain('private');
});

test.each([
  ['notes.jpg', Buffer.from('not a picture'), 'is not a JPEG'],
  ['empty.jpg', Buffer.alloc(0), 'is not a JPEG'],
  ['half.jpg', JPEG.subarray(0, 20_000), 'is damaged'],
  ['huge.jpg', { length: 101 * 1024 * 1024 }, 'is larger than 100 MB'],
])('%s is refused by name, and nothing is stored', async (name, bytes, problem) => {
  await expect(photos.store(onDisk(name, bytes), 'a/1')).rejects.toThrow(`“${name}” ${problem}`);
  expect(await files.list()).toEqual([]);
});

test('a file that has gone is refused by name', async () => {
  const gone = { uri: 'file:///cache/gone', name: 'gone.jpg' };
  await expect(photos.store(gone, 'a/1')).rejects.toThrow('“gone.jpg” could not be read');
});

test('a shared bare path, a data uri and a stored photo can all be stored', async () => {
  onDisk('shared.jpg', JPEG);
  await photos.store({ uri: '/cache/shared.jpg' }, 'a/1');
  await photos.store({ uri: `data:image/jpeg;base64,${JPEG.toString('base64')}` }, 'a/2');
  await photos.store({ uri: await files.displayUri('a/1.jpg') }, 'b/3');

  expect(await files.list()).toEqual(['a/1.jpg', 'a/2.jpg', 'b/3.jpg']);
});

test('shrinking goes down in steps and then gives up', async () => {
  const heights = [];
  for (let photo = await storePicked('sideways-with-gps.jpg'); photo; photo = await photos.shrink(photo)) {
    heights.push(photo.height);
  }
  expect(heights).toEqual([2667, 1867, 1307, 915, 641]);
  expect(await files.list()).toEqual(['account/asset.jpg']);
});

test('the copy for an AI model is within 1024 px and has no EXIF', async () => {
  const { path } = await storePicked('sideways-with-gps.jpg');
  const { base64, mime } = await photos.forAi(path);

  expect(ImageManipulator.manipulate).toHaveBeenLastCalledWith(expect.any(String), { maxWidth: 1024, maxHeight: 1024 });
  expect(mime).toBe('image/jpeg');
  expect(await exifr.parse(Buffer.from(base64, 'base64'))).toBeUndefined();
});

test('an upload names the file by its current uri, and removing twice is harmless', async () => {
  const { path, mime } = await storePicked('sideways-with-gps.jpg');
  const append = jest.fn();
  await files.appendTo({ append }, 'file', { path, mime, name: 'photo.jpg' });
  expect(append).toHaveBeenCalledWith('file', {
    uri: `file:///documents/images/${path}`,
    name: 'photo.jpg',
    type: mime,
  });

  await files.remove(path);
  await files.remove(path);
  expect(await files.exists(path)).toBe(false);
});

test('a cancelled pick is empty, and a refused permission says so', async () => {
  expect(await photos.pick({ multiple: true })).toEqual([]);

  launchImageLibraryAsync.mockRejectedValueOnce({ code: 'ERR_USER_REJECTED_PERMISSIONS' });
  await expect(photos.pick()).rejects.toMatchObject({ code: 'photo-permission' });
});
