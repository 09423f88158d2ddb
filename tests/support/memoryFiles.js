import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import { UserError } from '../../src/utils/errors';

const EXTENSIONS = { 'image/png': 'png', 'image/gif': 'gif' };
const SMALLEST_WIDTH = 400;

/** `ctx.files` in memory. `sources` maps the uris that can be copied in to their bytes; real files can be too. */
export function createMemoryFiles() {
  const stored = new Map();
  const sources = new Map();

  async function readBytes(path) {
    if (!stored.has(path)) throw new Error(`No file is stored at ${path}`);
    return stored.get(path);
  }

  async function readUri(uri) {
    if (sources.has(uri)) return sources.get(uri);
    if (uri.startsWith('memory:')) return readBytes(uri.slice('memory:'.length));
    if (uri.startsWith('data:')) return Buffer.from(uri.split(',')[1], 'base64');
    return readFile(uri.startsWith('file:') ? fileURLToPath(uri) : uri);
  }

  return {
    sources,
    readUri,
    readBytes,
    writeBytes: async (path, bytes) => void stored.set(path, bytes),
    copyIn: async (uri, path) => void stored.set(path, await readUri(uri)),
    exists: async (path) => stored.has(path),
    remove: async (path) => void stored.delete(path),
    list: async () => [...stored.keys()],
    displayUri: async (path) => `memory:${path}`,
    appendTo: async (formData, field, { path, name, mime }) =>
      formData.append(field, new Blob([await readBytes(path)], { type: mime }), name),
  };
}

/** `ctx.photos` over those files. It decodes nothing: bytes are stored as they come, and every photo is 1600 x 1200. */
export function createMemoryPhotos(files) {
  const inPicker = [];
  const base64At = async (path) => Buffer.from(await files.readBytes(path)).toString('base64');

  return {
    /** Makes a photo that `store` accepts, and that the next `pick` returns. */
    offer({ name = 'photo.jpg', mime = 'image/jpeg', bytes = new Uint8Array(1024).fill(files.sources.size) } = {}) {
      const photo = { uri: `picked:${files.sources.size}`, name, mime };
      files.sources.set(photo.uri, bytes);
      inPicker.push(photo);
      return photo;
    },

    pick: async ({ multiple = false } = {}) => inPicker.splice(0, multiple ? inPicker.length : 1),

    async store({ uri, name, mime }, pathStem) {
      const bytes = await files.readUri(uri).catch(() => []);
      if (!bytes.length) throw new UserError(`“${name}” could not be read.`, { code: 'photo-refused' });
      const path = `${pathStem}.${EXTENSIONS[mime] ?? 'jpg'}`;
      await files.writeBytes(path, bytes);
      return { path, mime: EXTENSIONS[mime] ? mime : 'image/jpeg', width: 1600, height: 1200 };
    },

    async shrink({ path, mime, width, height }) {
      if (mime === 'image/gif' || width / 2 < SMALLEST_WIDTH) return null;
      const bytes = await files.readBytes(path);
      await files.writeBytes(path, bytes.slice(0, Math.ceil(bytes.length / 2)));
      return { path, mime, width: width / 2, height: height / 2 };
    },

    preview: async (path) => `data:image/jpeg;base64,${await base64At(path)}`,

    forAi: async (pathOrUrl) => ({
      base64: files.sources.has(pathOrUrl)
        ? Buffer.from(files.sources.get(pathOrUrl)).toString('base64')
        : await base64At(pathOrUrl),
      mime: 'image/jpeg',
    }),
  };
}
