import { Asset } from 'expo-asset';

import { download } from './download';

export const readUri = (source) => download(typeof source === 'string' ? source : Asset.fromModule(source).uri);

export const temporaryUri = async (bytes) => URL.createObjectURL(new Blob([bytes]));

export const releaseUri = (uri) => URL.revokeObjectURL(uri);

// A browser's picker makes no copy.
export function releasePicked() {}
