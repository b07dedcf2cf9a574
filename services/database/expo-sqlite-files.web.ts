import {
  backupDatabaseAsync,
  deleteDatabaseAsync,
  deserializeDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
} from 'expo-sqlite';

import { writePieces } from '@/services/device/app-files.web';

import { FILE_SUFFIXES, type StoredFile } from './driver';
import { readFromPool } from './sqlite-pool.web';

/**
 * Opens a copy of the file in memory. A deserialized database hangs SQLite's worker when a write
 * makes it grow, as a migration does, so its pages are moved into an ordinary one.
 */
export async function openFile({ files, path }: StoredFile): Promise<SQLiteDatabase> {
  const fixed = await deserializeDatabaseAsync(await files.read(path), { useNewConnection: true });
  const growable = await openDatabaseAsync(':memory:', { useNewConnection: true });
  try {
    await backupDatabaseAsync({ sourceDatabase: fixed, destDatabase: growable });
    return growable;
  } catch (error) {
    await growable.closeAsync();
    throw error;
  } finally {
    await fixed.closeAsync();
  }
}

export const COPIES_WHILE_IN_USE = false;

/**
 * Between transactions the file is whole, and the browser copies it at once. SQLite would fetch
 * it a page at a time while every tap waits, so it is asked only if the pool cannot be read.
 */
export async function copyDatabase(
  sqlite: SQLiteDatabase,
  name: string,
  { path }: StoredFile,
): Promise<void> {
  // A read makes SQLite roll back whatever a failed write left in the file.
  await sqlite.execAsync('PRAGMA user_version');
  const stored = await readFromPool(name).catch(() => null);
  await writePieces(path, [stored ?? (await sqlite.serializeAsync())]);
}

export async function saveSideFile(side: SQLiteDatabase, { path }: StoredFile): Promise<void> {
  await writePieces(path, [await side.serializeAsync()]);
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
