import { hex } from '@scure/base';

import type { FileStore } from './file-store';

// Beside the folder that SQLite keeps for itself, never inside it.
const ROOT = 'porch';

// TypeScript's DOM types lack these two, which every browser with this file system has.
type Folder = FileSystemDirectoryHandle & { values(): AsyncIterable<FileSystemHandle> };
type Movable = FileSystemFileHandle & {
  move(folder: FileSystemDirectoryHandle, name: string): Promise<void>;
};

/** One address a file, so that an image is not loaded anew each time that it is drawn. */
const addresses = new Map<string, Promise<string>>();

function forgetAddresses(path: string): void {
  for (const [known, address] of addresses) {
    if (known !== path && !known.startsWith(`${path}/`)) continue;
    addresses.delete(known);
    address.then(URL.revokeObjectURL, () => undefined);
  }
}

async function folderAt(path: string, create = false): Promise<FileSystemDirectoryHandle> {
  let folder = await navigator.storage.getDirectory();
  for (const name of `${ROOT}/${path}`.split('/').filter(Boolean)) {
    folder = await folder.getDirectoryHandle(name, { create });
  }
  return folder;
}

async function locate(path: string, create = false): Promise<[FileSystemDirectoryHandle, string]> {
  const nameStart = path.lastIndexOf('/') + 1;
  return [await folderAt(path.slice(0, nameStart), create), path.slice(nameStart)];
}

async function handleAt(path: string, create = false): Promise<FileSystemFileHandle> {
  const [folder, name] = await locate(path, create);
  return folder.getFileHandle(name, { create });
}

const fileAt = async (path: string): Promise<File> => (await handleAt(path)).getFile();

function ignoreMissing(error: unknown): undefined {
  if (error instanceof DOMException && error.name === 'NotFoundError') return undefined;
  throw error;
}

export async function filesIn(folder?: FileSystemDirectoryHandle): Promise<FileSystemFileHandle[]> {
  const found: FileSystemFileHandle[] = [];
  for await (const entry of (folder as Folder | undefined)?.values() ?? []) {
    if (entry.kind === 'file') found.push(entry as FileSystemFileHandle);
  }
  return found;
}

const handlesIn = async (path: string): Promise<FileSystemFileHandle[]> =>
  filesIn(await folderAt(path).catch(ignoreMissing));

export async function writePieces(
  path: string,
  pieces: (Blob | Uint8Array)[] | AsyncIterable<Uint8Array>,
): Promise<void> {
  const stream = await (await handleAt(path, true)).createWritable();
  try {
    for await (const piece of pieces) await stream.write(piece as FileSystemWriteChunkType);
  } catch (error) {
    await stream.abort();
    throw error;
  }
  await stream.close();
  forgetAddresses(path);
}

/** The browser's store: `porch/` in the origin's private file system. */
export const appFiles: FileStore = {
  read: async (path) => new Uint8Array(await (await fileAt(path)).arrayBuffer()),
  write: (path, content) => writePieces(path, content instanceof Uint8Array ? [content] : content),
  async remove(path) {
    forgetAddresses(path);
    await locate(path)
      .then(([folder, name]) => folder.removeEntry(name, { recursive: true }))
      .catch(ignoreMissing);
  },
  async list(folder) {
    const files = await Promise.all((await handlesIn(folder)).map((handle) => handle.getFile()));
    return files.map(({ name, size }) => ({ name, sizeBytes: size }));
  },
  names: async (folder) => (await handlesIn(folder)).map(({ name }) => name),
  async move(from, to) {
    await ((await handleAt(from)) as Movable).move(...(await locate(to, true)));
    [from, to].forEach(forgetAddresses);
  },
  copy: async (from, to) => writePieces(to, [await fileAt(from)]),
  async checksum(path) {
    const digest = await window.crypto.subtle.digest(
      'SHA-1',
      await (await fileAt(path)).arrayBuffer(),
    );
    return hex.encode(new Uint8Array(digest));
  },
  // A browser hands over picked files without copying them.
  clearCaches: async () => undefined,
  uri(path) {
    const address = addresses.get(path) ?? fileAt(path).then(URL.createObjectURL);
    addresses.set(path, address);
    return address;
  },
};
