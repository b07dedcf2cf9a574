import { mkdir, readdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import { existsSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';

import type { FileStore } from './file-store';

export function createDiskFiles(root: string): FileStore {
  async function withFolder(path: string): Promise<string> {
    await mkdir(dirname(join(root, path)), { recursive: true });
    return join(root, path);
  }

  return {
    read: (path) => readFile(join(root, path)),
    write: async (path, content) => writeFile(await withFolder(path), content),
    remove: (path) => rm(join(root, path), { recursive: true, force: true }),
    async list(folder) {
      if (!existsSync(join(root, folder))) return [];
      const entries = await readdir(join(root, folder), { withFileTypes: true });
      return Promise.all(
        entries
          .filter((entry) => entry.isFile())
          .map(async ({ name }) => ({
            name,
            sizeBytes: (await stat(join(root, folder, name))).size,
          })),
      );
    },
    move: async (from, to) => rename(join(root, from), await withFolder(to)),
    uri: async (path) => pathToFileURL(join(root, path)).href,
  };
}
