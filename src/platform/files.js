import { Directory, File, Paths } from 'expo-file-system';

import { readUri } from './images/uris';

// Looked up on every use and never stored: iOS moves the documents folder when it updates an app.
const root = () => new Directory(Paths.document, 'images');
const fileAt = (path) => new File(root(), path);

const pathsIn = (directory, prefix) =>
  directory
    .list()
    .flatMap((entry) => (entry instanceof Directory ? pathsIn(entry, `${prefix}${entry.name}/`) : prefix + entry.name));

async function writeBytes(path, bytes) {
  // Written aside and then moved, so that a full disk never leaves half a photo in place of a whole one.
  const partial = fileAt(`${path}.partial`);
  partial.create({ intermediates: true, overwrite: true });
  await partial.write(bytes);
  await partial.move(fileAt(path), { overwrite: true });
}

export default {
  writeBytes,
  readBytes: async (path) => fileAt(path).bytes(),
  copyIn: async (uri, path) => writeBytes(path, await readUri(uri)),
  exists: async (path) => fileAt(path).exists,
  list: async () => (root().exists ? pathsIn(root(), '') : []),
  displayUri: async (path) => fileAt(path).uri,

  async remove(path) {
    const file = fileAt(path);
    if (file.exists) file.delete();
  },

  async appendTo(formData, field, { path, name, mime }) {
    formData.append(field, { uri: fileAt(path).uri, name, type: mime });
  },
};
