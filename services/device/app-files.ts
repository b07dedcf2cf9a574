import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { getInfoAsync } from 'expo-file-system/legacy';
import { Image } from 'expo-image';

import type { FileStore } from './file-store';

const ROOT = 'porch';
/** Where Expo's modules leave their copies of what was picked or printed, inside the cache directory. */
const PICKER_FOLDERS = ['DocumentPicker', 'ImagePicker', 'ImageManipulator', 'Print'];

const fileAt = (path: string): File => new File(Paths.document, ROOT, path);
const folderAt = (path: string): Directory => new Directory(Paths.document, ROOT, path);

function withFolder(path: string): File {
  const file = fileAt(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function filesIn(path: string): File[] {
  const folder = folderAt(path);
  return folder.exists ? folder.list().filter((entry) => entry instanceof File) : [];
}

/** The phone's store: `porch/` in the document directory. */
export const appFiles: FileStore = {
  read: async (path) => fileAt(path).bytes(),
  async write(path, content) {
    const file = fileAt(path);
    file.create({ intermediates: true, overwrite: true });
    const handle = file.open(FileMode.WriteOnly);
    try {
      if (content instanceof Uint8Array) handle.writeBytes(content);
      else for await (const piece of content) handle.writeBytes(piece);
    } finally {
      handle.close();
    }
  },
  async remove(path) {
    const { exists, isDirectory } = Paths.info(Paths.join(Paths.document, ROOT, path));
    if (exists) (isDirectory ? folderAt(path) : fileAt(path)).delete();
  },
  list: async (folder) => filesIn(folder).map(({ name, size }) => ({ name, sizeBytes: size })),
  names: async (folder) => filesIn(folder).map(({ name }) => name),
  move: async (from, to) => fileAt(from).move(withFolder(to), { overwrite: true }),
  copy: async (from, to) => fileAt(from).copy(withFolder(to), { overwrite: true }),
  async checksum(path) {
    // `File.md5` would hash a whole backup on the thread that answers taps.
    const info = await getInfoAsync(fileAt(path).uri, { md5: true });
    if (!info.exists || !info.md5) throw new Error('The file cannot be read.');
    return info.md5;
  },
  async clearCaches() {
    for (const name of PICKER_FOLDERS) {
      const folder = new Directory(Paths.cache, name);
      if (folder.exists) folder.delete();
    }
    await Image.clearDiskCache();
  },
  uri: async (path) => fileAt(path).uri,
};
