import { File, Paths } from 'expo-file-system';
import { backupDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { FILE_SUFFIXES, type StoredFile } from './driver';

/** The module makes the file and its folder if they are missing. */
export async function openFile({ files, path }: StoredFile): Promise<SQLiteDatabase> {
  const { name, parentDirectory } = new File(await files.uri(path));
  return openDatabaseAsync(name, { useNewConnection: true }, parentDirectory.uri);
}

/** With a write-ahead log, a second connection reads while the app's own goes on writing. */
export const COPIES_WHILE_IN_USE = true;

/** SQLite copies from file to file, so the database never has to fit in memory. */
export async function copyDatabase(
  _inUse: SQLiteDatabase,
  name: string,
  target: StoredFile,
): Promise<void> {
  const source = await openDatabaseAsync(name, { useNewConnection: true });
  try {
    const copy = await openFile(target);
    await backupDatabaseAsync({ sourceDatabase: source, destDatabase: copy }).finally(() =>
      copy.closeAsync(),
    );
  } finally {
    await source.closeAsync();
  }
}

/** On a phone, each commit has already written to the file. */
export async function saveSideFile(_side: SQLiteDatabase, _file: StoredFile): Promise<void> {}

/** Moves a closed database, with its journals, into the file store. */
export async function moveDatabase(name: string, { files, path }: StoredFile): Promise<void> {
  for (const suffix of FILE_SUFFIXES) {
    const file = new File(Paths.document, 'SQLite', name + suffix);
    if (!file.exists) continue;
    const target = new File(await files.uri(path + suffix));
    target.parentDirectory.create({ intermediates: true, idempotent: true });
    await file.move(target);
  }
}
