import { waitFor } from '@testing-library/react-native';

import { watchShares } from '../../src/platform/share';
import { phone } from '../support/app/phone';

// On Android, expo-share-intent also tries to copy each shared file into the cache.

const { ExpoShareIntentModule: shareModule } = phone.nativeModules;
const photoAt = (filePath) => ({
  contentUri: 'content://media/1',
  filePath,
  fileName: 'a.jpg',
  mimeType: 'image/jpeg',
});
const PHOTO_SHARE = { files: [{ uri: 'content://media/1' }] };

let store;
let stop;

beforeEach(() => {
  store = jest.fn(async () => true);
  stop = watchShares(store);
});

afterEach(() => stop());

test("the library's copy is deleted once the share is stored, and the other app's own file is not", async () => {
  for (const uri of ['file:///cache/a.jpg', 'file:///storage/b.jpg']) phone.disk.set(uri, Uint8Array.of(1));
  shareModule.emit('onChange', { value: { files: [photoAt('/storage/b.jpg'), photoAt('/cache/a.jpg')] } });
  await waitFor(() => expect([...phone.disk.keys()]).toEqual(['file:///storage/b.jpg']));
});

test('a failed copy adds no empty share to the one that follows it', () => {
  shareModule.emit('onError', { value: 'cannot retreive absoluteFilePath for content://media/1: not found' });
  // A single file comes with a stray pair beside it.
  shareModule.emit('onChange', { value: { files: [photoAt(null), ['type', 'file']] } });
  expect(store.mock.calls).toMatchObject([[PHOTO_SHARE]]);
});

test('any other error is stored as a share with nothing in it', () => {
  shareModule.emit('onError', { value: 'empty uri for file sharing: android.intent.action.SEND' });
  expect(store.mock.calls).toEqual([[{}]]);
});
