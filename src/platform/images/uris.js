import { base64 } from '@scure/base';
import { Asset } from 'expo-asset';
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import { download } from './download';
import { checkFileSize } from './limits';

async function localFile(uri) {
  if (/^(file|content):/.test(uri)) return new File(uri);
  if (uri.startsWith('/')) return new File(`file://${uri}`);
  // A release build on Android knows a bundled picture only by its resource name.
  return new File((await Asset.fromURI(uri).downloadAsync()).localUri);
}

/** The bytes behind a file, content, data or web address, or behind a bundled asset. */
export async function readUri(source) {
  const { uri } = typeof source === 'string' ? { uri: source } : Asset.fromModule(source);
  if (uri.startsWith('data:')) return base64.decode(uri.slice(uri.indexOf(',') + 1));
  if (/^https?:/i.test(uri)) return download(uri);

  const file = await localFile(uri);
  checkFileSize(file.size);
  return file.bytes();
}

export async function temporaryUri(bytes) {
  const file = new File(Paths.cache, randomUUID());
  await file.write(bytes);
  return file.uri;
}

/** The picker leaves its copy of a photo, location and all, in the cache. Any other file is left alone. */
export function releasePicked(uri) {
  if (String(uri).startsWith(new Directory(Paths.cache, 'ImagePicker').uri)) releaseUri(uri);
}

export function releaseUri(uri) {
  new File(uri).delete();
}
