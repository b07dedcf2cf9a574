import { DAY } from '@/constants/time';
import { type BackupReason, isBackup, type SavedCopy } from '@/types/backup';

import type { Context } from '../context';
import { inFileTurn } from './file-turns';
import { saveCopy } from './snapshot.service';
import { hasRecords } from './wipe.service';
import { listCopies, pruneCopies } from '../database/copies';
import { measureSpares } from '../database/copy-photos';
import { FOLDERS } from '../device/file-store';
import { updateSettings } from '../settings/settings.service';

const BACKUP_INTERVAL = 7 * DAY;

/** Each list is newest first. */
export interface KeptCopies {
  backups: SavedCopy[];
  snapshots: SavedCopy[];
  /** The room that all of them take, with their photos. */
  totalBytes: number;
  /** The room taken by damaged databases that were set aside. */
  damagedBytes: number;
}

const sumSizes = (listed: { sizeBytes: number }[]): number =>
  listed.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);

/** Read from the files, so it works while the database will not open. */
export async function listKeptCopies({ files }: Pick<Context, 'files'>): Promise<KeptCopies> {
  const [copies, damaged] = await Promise.all([listCopies(files), files.list(FOLDERS.damaged)]);
  return {
    backups: copies.filter(isBackup),
    snapshots: copies.filter((copy) => !isBackup(copy)),
    totalBytes: sumSizes(copies) + (await measureSpares(files)),
    damagedBytes: sumSizes(damaged),
  };
}

async function backUp(context: Context, reason: BackupReason): Promise<SavedCopy> {
  const backup = await saveCopy(context, { reason });
  await pruneCopies(context.files).catch(() => undefined);
  // The backup stands even if its time cannot be noted: the weekly check goes by the files.
  await updateSettings(context, { lastBackupAt: backup.createdAt }).catch(() => undefined);
  return backup;
}

export function backUpNow(context: Context): Promise<SavedCopy> {
  return inFileTurn(context.files, () => backUp(context, 'manual'));
}

async function isBackupDue(context: Context): Promise<boolean> {
  // Copies made by hand don't count: they push each other out, and would leave no older week.
  const newest = (await listCopies(context.files)).find(({ reason }) => reason === 'backup');
  // Either way round: one made while the clock was far ahead must not hold up all the next.
  if (newest && Math.abs(context.now() - newest.createdAt) < BACKUP_INTERVAL) return false;
  // Backups of an empty app would only push out those that hold something.
  return context.db.read(hasRecords);
}

/** The weekly backup. Gives null when none was due. */
export function backUpIfDue(context: Context): Promise<SavedCopy | null> {
  return inFileTurn(context.files, async () =>
    (await isBackupDue(context)) ? backUp(context, 'backup') : null,
  );
}
