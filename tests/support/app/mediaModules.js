import { readFileSync } from 'node:fs';

// Stand-ins for the native halves of the file, picker and manipulator modules, with the refusals of the real ones.

/** Every file on the phone, by uri. */
export const disk = new Map();

const uriOf = (parts) => parts.map((part) => (part.uri ?? part).replace(/\/$/, '')).join('/');
const parentOf = (uri) => uri.slice(0, uri.lastIndexOf('/'));
const SYSTEM_FOLDERS = ['file:///documents', 'file:///cache'];
const folders = new Set(SYSTEM_FOLDERS);

class Entry {
  constructor(...parts) {
    this.uri = uriOf(parts);
  }

  get name() {
    return this.uri.split('/').at(-1);
  }
}

class File extends Entry {
  get exists() {
    return disk.has(this.uri);
  }

  get size() {
    return disk.get(this.uri)?.length ?? 0;
  }

  create({ intermediates, overwrite } = {}) {
    if (this.exists && !overwrite) throw new Error('The file already exists');
    for (let uri = parentOf(this.uri); !folders.has(uri); uri = parentOf(uri)) {
      if (!intermediates) throw new Error('The folder does not exist');
      folders.add(uri);
    }
    disk.set(this.uri, new Uint8Array());
  }

  async write(bytes) {
    if (!this.exists) this.create();
    disk.set(this.uri, Uint8Array.from(bytes));
  }

  async bytes() {
    if (!this.exists) throw new Error('The file does not exist');
    return Uint8Array.from(disk.get(this.uri));
  }

  async move(destination, { overwrite } = {}) {
    destination.create({ overwrite });
    disk.set(destination.uri, disk.get(this.uri));
    this.delete();
    this.uri = destination.uri;
  }

  delete() {
    if (!disk.delete(this.uri)) throw new Error('The file does not exist');
  }
}

class Directory extends Entry {
  get exists() {
    return folders.has(this.uri);
  }

  list() {
    if (!this.exists) throw new Error('The folder does not exist');
    const inside = (uris) => [...uris].filter((uri) => parentOf(uri) === this.uri);
    return [...inside(folders).map((uri) => new Directory(uri)), ...inside(disk.keys()).map((uri) => new File(uri))];
  }
}

const [document, cache] = SYSTEM_FOLDERS.map((uri) => new Directory(uri));
export const fileSystem = { File, Directory, Paths: { document, cache } };

export const imagePicker = { launchImageLibraryAsync: jest.fn(async () => ({ canceled: true, assets: null })) };

/** Makes the next pick return these files of tests/fixtures. */
export function pickNext(...names) {
  const assets = names.map((fileName) => ({ uri: `file:///cache/ImagePicker/${fileName}`, fileName }));
  assets.forEach(({ uri, fileName }) => disk.set(uri, readFileSync(`tests/fixtures/${fileName}`)));
  imagePicker.launchImageLibraryAsync.mockResolvedValueOnce({ canceled: false, assets });
}

// It decodes nothing. Every source is 3000 x 4000, and what it saves carries EXIF, as the files that iOS writes do.
const SAVED = { jpeg: 'tests/fixtures/sideways-with-gps.jpg', png: 'tests/fixtures/transparent.png' };
let savedCount = 0;

function manipulate(source, { maxWidth, maxHeight }) {
  const scale = Math.min(1, maxWidth / 3000, maxHeight / 4000);
  async function saveAsync({ format }) {
    const uri = `file:///cache/saved-${(savedCount += 1)}`;
    disk.set(uri, readFileSync(SAVED[format]));
    return { uri, width: Math.round(3000 * scale), height: Math.round(4000 * scale) };
  }
  async function renderAsync() {
    if (!disk.has(source)) throw new Error('Could not load the image');
    return { saveAsync, release() {} };
  }
  return { renderAsync, release() {} };
}

export const imageManipulator = { ImageManipulator: { manipulate: jest.fn(manipulate) } };
