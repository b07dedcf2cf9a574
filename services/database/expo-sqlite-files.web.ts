import { deleteDatabaseAsync, deserializeDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { filesIn, writePieces } from '@/services/device/app-files.web';

import { FILE_SUFFIXES, type StoredFile } from './driver';

// The browser's SQLite sees only a pool of files of its own. Each has a random name, and a header
// that starts with the name that SQLite knows it by.
const POOL_FOLDER = 'expo-sqlite';
const POOL_HEADER_BYTES = 4096;

async function readFromPool(name: string): Promise<Blob | null> {
  const root = await navigator.storage.getDirectory();
  for (const handle of await filesIn(await root.getDirectoryHandle(POOL_FOLDER))) {
    const file = await handle.getFile();
    const header = await file.slice(0, POOL_HEADER_BYTES).text();
    if (header.startsWith(`/${name}\0`)) return file.slice(POOL_HEADER_BYTES);
  }
  return null;
}

export async function openFile({ files, path }: StoredFile): Promise<SQLiteDatabase> {
  return deserializeDatabaseAsync(await files.read(path), { useNewConnection: true });
}

/**
 * Between transactions the file is whole, and the browser copies it at once. SQLite would fetch
 * it a page at a time while every tap waits, so it is asked only if the pool cannot be read.
 */
export async function saveFile(sqlite: SQLiteDatabase, { path }: StoredFile): Promise<void> {
  // A read makes SQLite roll back whatever a failed write left in the file.
  await sqlite.execAsync('PRAGMA user_version');
  const name = sqlite.databasePath.replace(/^.*\//, '');
  const stored = await readFromPool(name).catch(() => null);
  await writePieces(path, [stored ?? (await sqlite.serializeAsync())]);
}

/** Moves a closed database into the file store. It is read raw, as SQLite may not open it. */
export async function moveDatabase(name: string, { path }: StoredFile): Promise<void> {
  for (const suffix of FILE_SUFFIXES) {
    const stored = await readFromPool(name + suffix);
    if (!stored) continue;
    await writePieces(path + suffix, [stored]);
    await deleteDatabaseAsync(name + suffix);
  }
}
