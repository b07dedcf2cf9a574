import { type FileStore, FOLDERS } from '@/services/device/file-store';
import {
  BACKUP_REASONS,
  type ImportSource,
  type SavedCopy,
  SNAPSHOT_REASONS,
} from '@/types/backup';
import { AppError } from '@/utils/app-error';

import { keepPhotos, prunePhotos } from './copy-photos';
import { worthKeeping } from './copy-retention';
import { type Connection, type Driver, FILE_SUFFIXES, withConnection } from './driver';
import { readPhotosInUse } from './photo-use';

// Backups and snapshots as files. They can be listed and checked while the database will not
// open. docs/maintainers/backups.md describes the layout.

const CHECKSUM_DIGITS = 16;
const UNFINISHED_PATH = `${FOLDERS.backups}/unfinished.db`;
// A file's name is users' text, so it is kept in a file beside the copy and never in a path.
const SOURCE_SUFFIX = '.source.json';
const FILE_NAME = new RegExp(
  `^((\\d+)_(\\d+)_(${[...BACKUP_REASONS, ...SNAPSHOT_REASONS].join('|')})_[0-9a-f]+)\\.db$`,
);

export type CopyLabel = Pick<SavedCopy, 'reason' | 'createdAt' | 'source'>;
type LendDriver = <T>(work: (driver: Driver) => Promise<T>) => Promise<T>;

const serialOf = (copy?: SavedCopy): number => (copy ? parseInt(copy.id, 10) : 0);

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
    const [, id, , time, reason] = FILE_NAME.exec(name) ?? [];
    if (!id) continue;
    const label = { reason, createdAt: Number(time) } as CopyLabel;
    // Release 1 noted no source, and a copy is as good without one.
    const source =
      reason === 'import' ? await readSource(files, id).catch(() => undefined) : undefined;
    copies.push({ id, ...label, source, fileUri: `${FOLDERS.backups}/${name}`, sizeBytes });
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
  label: CopyLabel,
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
    if (label.source) {
      await files.write(sourcePath(id), new TextEncoder().encode(JSON.stringify(label.source)));
    }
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
