import { createStore, del, get, keys, set } from 'idb-keyval';

import { readUri, releaseUri, temporaryUri } from './images/uris';

const store = createStore('blog-editor-files', 'images');
const displayUris = new Map();

async function readBytes(path) {
  const bytes = await get(path, store);
  if (!bytes) throw new Error(`No file is stored at ${path}`);
  return bytes;
}

function forgetDisplayUri(path) {
  if (displayUris.has(path)) releaseUri(displayUris.get(path));
  displayUris.delete(path);
}

async function writeBytes(path, bytes) {
  await set(path, bytes, store);
  forgetDisplayUri(path);
}

export default {
  writeBytes,
  readBytes,
  copyIn: async (uri, path) => writeBytes(path, await readUri(uri)),
  exists: async (path) => (await keys(store)).includes(path),
  list: () => keys(store),

  /** Null for a missing file, which an image shows as empty, as it does on a phone. */
  async displayUri(path) {
    if (!displayUris.has(path)) {
      const bytes = await get(path, store);
      if (!bytes) return null;
      displayUris.set(path, await temporaryUri(bytes));
    }
    return displayUris.get(path);
  },

  async remove(path) {
    await del(path, store);
    forgetDisplayUri(path);
  },

  async appendTo(formData, field, { path, name, mime }) {
    formData.append(field, new Blob([await readBytes(path)], { type: mime }), name);
  },
};
