import { type FileStore, FOLDERS } from '@/services/device/file-store';
import { type SavedCopy, SNAPSHOT_REASONS } from '@/types/backup';
import { AppError } from '@/utils/app-error';

import { keepPhotos, prunePhotos } from './copy-photos';
import { type Connection, type Driver, FILE_SUFFIXES, withConnection } from './driver';
import { readPhotosInUse } from './photo-use';

// Backups and snapshots as files. They can be listed and checked while the database will not
// open. docs/backups.md describes the layout.

const KEPT_BACKUPS = 4;
const KEPT_SNAPSHOTS = 5;
const CHECKSUM_DIGITS = 16;
const UNFINISHED_PATH = `${FOLDERS.backups}/unfinished.db`;
const FILE_NAME = new RegExp(
  `^((\\d+)_(\\d+)_(backup|${SNAPSHOT_REASONS.join('|')})_[0-9a-f]+)\\.db$`,
);

type Label = Pick<SavedCopy, 'reason' | 'createdAt'>;
type LendDriver = <T>(work: (driver: Driver) => Promise<T>) => Promise<T>;

const serialOf = (copy?: SavedCopy): number => (copy ? parseInt(copy.id, 10) : 0);

async function checksum(files: FileStore, path: string): Promise<string> {
  return (await files.checksum(path)).slice(0, CHECKSUM_DIGITS);
}

/** Newest first, by the order in which they were made: the clock may have been set back. */
export async function listCopies(files: FileStore): Promise<SavedCopy[]> {
  const copies: SavedCopy[] = [];
  for (const { name, sizeBytes } of await files.list(FOLDERS.backups)) {
    const [, id, , time, reason] = FILE_NAME.exec(name) ?? [];
    if (!id) continue;
    const label = { reason, createdAt: Number(time) } as Label;
    copies.push({ id, ...label, fileUri: `${FOLDERS.backups}/${name}`, sizeBytes });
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
  const [verdict] = await copy.rows('PRAGMA quick_check(1)', []);
  if (verdict?.[0] !== 'ok') throw new AppError('backups.errors.damagedData');
}

/**
 * Copies the database and the photos, checks the copy, and only then gives it its name.
 * The app's connection is borrowed just for the copying, so taps do not wait for the rest.
 */
export async function addCopy(
  files: FileStore,
  label: Label,
  lend: LendDriver,
): Promise<SavedCopy> {
  const unfinished = { files, path: UNFINISHED_PATH };
  await removeDatabaseFile(files, UNFINISHED_PATH);
  try {
    const driver = await lend(async (lent) => {
      await lent.copyTo(unfinished);
      return lent;
    });
    const photos = await withConnection(driver.openSide(unfinished), async (copy) => {
      await check(copy);
      // Before a migration the tables are an older release's, so every photo is kept unasked.
      return label.reason === 'migration' ? undefined : readPhotosInUse(copy);
    });

    const serial = serialOf((await listCopies(files))[0]) + 1;
    const digits = await checksum(files, UNFINISHED_PATH);
    const id = [serial, Math.max(0, label.createdAt), label.reason, digits].join('_');
    await keepPhotos(files, id, photos);
    await files.move(UNFINISHED_PATH, `${FOLDERS.backups}/${id}.db`);
    return await findCopy(files, id);
  } catch (error) {
    await removeDatabaseFile(files, UNFINISHED_PATH);
    throw error;
  }
}

export async function findCopy(files: FileStore, id: string): Promise<SavedCopy> {
  const copy = (await listCopies(files)).find((listed) => listed.id === id);
  if (!copy) throw new AppError('common.errors.notFound');
  return copy;
}

function worthKeeping(copies: SavedCopy[]): SavedCopy[] {
  const backups = copies.filter(({ reason }) => reason === 'backup');
  const snapshots = copies.filter(({ reason }) => reason !== 'backup');
  // Deleting a handful of members must not push out the way back from an import.
  const isNewestOfItsKind = (copy: SavedCopy): boolean =>
    snapshots.find(({ reason }) => reason === copy.reason) === copy;
  return [
    ...backups.slice(0, KEPT_BACKUPS),
    ...snapshots.filter((copy, index) => index < KEPT_SNAPSHOTS || isNewestOfItsKind(copy)),
  ];
}

/** Removes the oldest copies, the photos that only they held, and what a crash left half made. */
export async function pruneCopies(files: FileStore): Promise<void> {
  const copies = await listCopies(files);
  const kept = worthKeeping(copies);
  for (const copy of copies) if (!kept.includes(copy)) await files.remove(copy.fileUri);
  await removeDatabaseFile(files, UNFINISHED_PATH);
  await prunePhotos(
    files,
    kept.map(({ id }) => id),
  );
}
