import { type FileStore, FOLDERS } from '@/services/device/file-store';
import type { ImportSource, SavedCopy } from '@/types/backup';
import { AppError } from '@/utils/app-error';

import { copyId, copyPath, parseCopyName, serialOf } from './copy-names';
import { keepPhotos, prunePhotos, shareListOfPhotos } from './copy-photos';
import { worthKeeping } from './copy-retention';
import {
  type Connection,
  type Driver,
  dropFreePages,
  FILE_SUFFIXES,
  OVERWRITE_DELETED,
  type StoredFile,
  withConnection,
} from './driver';
import { readPhotosInUse } from './photo-use';

// Backups and snapshots as files. They can be listed and checked while the database will not
// open. docs/maintainers/backups.md describes the layout.

const CHECKSUM_DIGITS = 16;
const UNFINISHED_PATH = `${FOLDERS.backups}/unfinished.db`;
// A file's name is users' text, so it is kept in a file beside the copy and never in a path.
const SOURCE_SUFFIX = '.source.json';

export type CopyLabel = Pick<SavedCopy, 'reason' | 'createdAt' | 'source'>;
type LendDriver = <T>(work: (driver: Driver) => Promise<T>) => Promise<T>;

const sourcePath = (id: string): string => `${FOLDERS.backups}/${id}${SOURCE_SUFFIX}`;

const pending = new WeakMap<FileStore, Set<string>>();

/** Snapshots whose change is still running. Pruning neither counts nor removes them. */
export function pendingCopyIds(files: FileStore): Set<string> {
  const ids = pending.get(files) ?? new Set();
  pending.set(files, ids);
  return ids;
}

async function readSource(files: FileStore, id: string): Promise<ImportSource> {
  return JSON.parse(new TextDecoder().decode(await files.read(sourcePath(id)))) as ImportSource;
}

async function checksum(files: FileStore, path: string): Promise<string> {
  return (await files.checksum(path)).slice(0, CHECKSUM_DIGITS);
}

/** Newest first, by the order in which they were made: the clock may have been set back. */
export async function listCopies(files: FileStore): Promise<SavedCopy[]> {
  const copies: SavedCopy[] = [];
  for (const { name, sizeBytes } of await files.list(FOLDERS.backups)) {
    const named = parseCopyName(name);
    if (!named) continue;
    const { id, reason } = named;
    // Release 1 noted no source, and a copy is as good without one.
    const source =
      reason === 'import' ? await readSource(files, id).catch(() => undefined) : undefined;
    copies.push({ ...named, source, fileUri: copyPath(id), sizeBytes });
  }
  return copies.sort((a, b) => serialOf(b) - serialOf(a));
}

/** Whether the file is still, byte for byte, the one that was checked when it was made. */
export async function isIntact(files: FileStore, copy: SavedCopy): Promise<boolean> {
  return copy.id.endsWith(`_${await checksum(files, copy.fileUri)}`);
}

export async function removeDatabaseFile(files: FileStore, path: string): Promise<void> {
  for (const suffix of FILE_SUFFIXES) await files.remove(path + suffix);
}

async function check(copy: Connection): Promise<void> {
  // Leaving WAL mode makes the copy a single file that opens anywhere.
  await copy.exec('PRAGMA journal_mode = DELETE');
  // A table at a time: in a browser, the app's own reads wait for the same worker.
  for (const [table] of await copy.rows(
    "SELECT name FROM sqlite_master WHERE type = 'table'",
    [],
  )) {
    const [verdict] = await copy.rows(`PRAGMA quick_check("${table}")`, []);
    if (verdict?.[0] !== 'ok') throw new AppError('backups.errors.damagedData');
  }
}

async function withUnfinished<T>(
  files: FileStore,
  work: (unfinished: StoredFile) => Promise<T>,
): Promise<T> {
  await removeDatabaseFile(files, UNFINISHED_PATH);
  try {
    return await work({ files, path: UNFINISHED_PATH });
  } catch (error) {
    await removeDatabaseFile(files, UNFINISHED_PATH);
    throw error;
  }
}

/**
 * Copies the database and the photos, checks the copy, and only then gives it its name. On a phone
 * no tap waits for it. `trim` can take rows out of the copy.
 */
export function addCopy(
  files: FileStore,
  label: CopyLabel,
  lend: LendDriver,
  trim?: (copy: Connection) => Promise<void>,
): Promise<SavedCopy> {
  return withUnfinished(files, async (unfinished) => {
    const driver = await lend(async (lent) => {
      if (!lent.copiesWhileInUse) await lent.copyTo(unfinished);
      return lent;
    });
    if (driver.copiesWhileInUse) await driver.copyTo(unfinished);
    const photos = await withConnection(driver.openSide(unfinished), async (copy) => {
      await check(copy);
      if (trim) {
        await copy.exec(OVERWRITE_DELETED);
        await trim(copy);
        // Saving keeps a browser's worker busy, so it is done only for a reason.
        const [[changes] = []] = await copy.rows('SELECT total_changes()', []);
        if (changes) await copy.save();
      }
      // Before a migration the tables are an older release's, so every photo is kept unasked.
      return label.reason === 'migration' ? undefined : readPhotosInUse(copy);
    });

    const [newest] = await listCopies(files);
    const serial = newest ? serialOf(newest) + 1 : 1;
    const id = copyId(serial, label, await checksum(files, UNFINISHED_PATH));
    await keepPhotos(files, id, photos);
    if (label.source) {
      await files.write(sourcePath(id), new TextEncoder().encode(JSON.stringify(label.source)));
    }
    await files.move(UNFINISHED_PATH, copyPath(id));
    return findCopy(files, id);
  });
}

/** Replaces a copy by one with the same rows and no free pages. A damaged one is left alone. */
export async function compactCopy(
  files: FileStore,
  copy: SavedCopy,
  driver: Driver,
): Promise<void> {
  if (!(await isIntact(files, copy))) return;
  await withUnfinished(files, async (unfinished) => {
    await files.copy(copy.fileUri, UNFINISHED_PATH);
    await withConnection(driver.openSide(unfinished), async (compacted) => {
      await dropFreePages(compacted);
      await check(compacted);
      await compacted.save();
    });
    const id = copyId(serialOf(copy), copy, await checksum(files, UNFINISHED_PATH));
    await shareListOfPhotos(files, copy.id, id);
    await files.move(UNFINISHED_PATH, copyPath(id));
    await files.remove(copy.fileUri);
  });
}

export async function findCopy(files: FileStore, id: string): Promise<SavedCopy> {
  const copy = (await listCopies(files)).find((listed) => listed.id === id);
  if (!copy) throw new AppError('common.errors.notFound');
  return copy;
}

/** Removes the oldest copies, the photos that only they held, and what a crash left half made. */
export async function pruneCopies(files: FileStore): Promise<void> {
  const copies = await listCopies(files);
  const isPending = ({ id }: SavedCopy): boolean => pendingCopyIds(files).has(id);
  const kept = [
    ...copies.filter(isPending),
    ...worthKeeping(copies.filter((copy) => !isPending(copy))),
  ];
  const keptIds = kept.map(({ id }) => id);
  for (const copy of copies) if (!kept.includes(copy)) await files.remove(copy.fileUri);
  await removeDatabaseFile(files, UNFINISHED_PATH);
  for (const name of await files.names(FOLDERS.backups)) {
    if (name.endsWith(SOURCE_SUFFIX) && !keptIds.includes(name.replace(SOURCE_SUFFIX, ''))) {
      await files.remove(`${FOLDERS.backups}/${name}`);
    }
  }
  await prunePhotos(files, keptIds);
}
