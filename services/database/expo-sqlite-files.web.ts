import { deleteDatabaseAsync, deserializeDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { filesIn } from '@/services/device/app-files.web';

import { FILE_SUFFIXES, type StoredFile } from './driver';

// The browser's SQLite sees only its own pool of files, so copies pass through memory.

export async function openFile({ files, path }: StoredFile): Promise<SQLiteDatabase> {
  return deserializeDatabaseAsync(await files.read(path), { useNewConnection: true });
}

export async function saveFile(sqlite: SQLiteDatabase, target: StoredFile): Promise<void> {
  await target.files.write(target.path, await sqlite.serializeAsync());
}

// Each file of the pool has a random name, and a header that starts with the name SQLite knows.
const POOL_FOLDER = 'expo-sqlite';
const POOL_HEADER_BYTES = 4096;

/** Moves a closed database into the file store. It is read raw, as SQLite may not open it. */
export async function moveDatabase(name: string, { files, path }: StoredFile): Promise<void> {
  const root = await navigator.storage.getDirectory();
  const pool = await filesIn(await root.getDirectoryHandle(POOL_FOLDER));
  for (const suffix of FILE_SUFFIXES) {
    for (const handle of pool) {
      const file = await handle.getFile();
      const header = await file.slice(0, POOL_HEADER_BYTES).text();
      if (!header.startsWith(`/${name}${suffix}\0`)) continue;
      const content = await file.slice(POOL_HEADER_BYTES).arrayBuffer();
      await files.write(path + suffix, new Uint8Array(content));
      await deleteDatabaseAsync(name + suffix);
    }
  }
}
