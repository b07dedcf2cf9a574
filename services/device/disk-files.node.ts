import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import {
  copyFile,
  mkdir,
  open,
  readdir,
  readFile,
  rename,
  rm,
  stat,
  writeFile,
} from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';

import type { FileStore } from './file-store';

const PIECE_BYTES = 256 * 1024;

export function createDiskFiles(root: string): FileStore {
  async function withFolder(path: string): Promise<string> {
    await mkdir(dirname(join(root, path)), { recursive: true });
    return join(root, path);
  }

  async function names(folder: string): Promise<string[]> {
    if (!existsSync(join(root, folder))) return [];
    const entries = await readdir(join(root, folder), { withFileTypes: true });
    return entries.filter((entry) => entry.isFile()).map(({ name }) => name);
  }

  async function checksum(path: string): Promise<string> {
    const hash = createHash('sha1');
    const piece = Buffer.allocUnsafe(PIECE_BYTES);
    const file = await open(join(root, path));
    try {
      for (;;) {
        const { bytesRead } = await file.read(piece, 0, PIECE_BYTES);
        if (bytesRead === 0) return hash.digest('hex');
        hash.update(piece.subarray(0, bytesRead));
      }
    } finally {
      await file.close();
    }
  }

  return {
    read: (path) => readFile(join(root, path)),
    write: async (path, content) => writeFile(await withFolder(path), content),
    remove: (path) => rm(join(root, path), { recursive: true, force: true }),
    names,
    list: async (folder) =>
      Promise.all(
        (await names(folder)).map(async (name) => ({
          name,
          sizeBytes: (await stat(join(root, folder, name))).size,
        })),
      ),
    move: async (from, to) => rename(join(root, from), await withFolder(to)),
    copy: async (from, to) => copyFile(join(root, from), await withFolder(to)),
    checksum,
    // Node has no pickers and no image views.
    clearCaches: async () => undefined,
    uri: async (path) => pathToFileURL(join(root, path)).href,
  };
}
