import type { SavedCopy } from '@/types/backup';
import type { Settings } from '@/types/settings';
import { AppError, isDamage } from '@/utils/app-error';

import type { Context } from '../context';
import { inFileTurn } from './file-turns';
import { addCopy, findCopy, isIntact, pruneCopies, removeDatabaseFile } from '../database/copies';
import { mayHoldDeletedText } from '../database/copy-names';
import { bringBackPhotos } from '../database/copy-photos';
import { createSession, type Session } from '../database/database';
import {
  type Driver,
  dropFreePages,
  emptyJournal,
  OVERWRITE_DELETED,
  type SideConnection,
  withConnection,
} from '../database/driver';
import { readLastSettings } from '../database/last-settings';
import { migrate } from '../database/migrate';
import { readPhotosInUse } from '../database/photo-use';
import { type FileStore, FOLDERS } from '../device/file-store';
import { forgetFrontUndo } from '../front/front-undo';
import { sweepPhotos } from '../members/photo.service';
import { readSettings, writeSettings } from '../settings/settings.service';

export interface RestoreResult {
  /** Photos whose files were lost from both the app and the backup. */
  missingPhotos: number;
}

interface Opened {
  files: FileStore;
  driver: Driver;
}

const STAGING_PATH = `${FOLDERS.temporary}/restoring.db`;

/** A fresh path for a database that is too damaged to be a snapshot. It is never pruned. */
export function damagedPath({ now, newId }: Pick<Context, 'now' | 'newId'>): string {
  return `${FOLDERS.damaged}/${now()}_${newId()}.db`;
}

/** From the database if it still gives them, or else as they were last seen. */
export function readPresentSettings({ files, driver }: Opened): Promise<Settings | null> {
  return readSettings(createSession(driver)).catch(() => readLastSettings(files));
}

/** Carries over what no restore changes: the lock, and what has happened on this device. */
async function carryOverSettings(from: Opened, to: Session): Promise<void> {
  const present = await readPresentSettings(from);
  if (!present) return;
  const { biometricLock, showNamesWhileLocked, lastBackupAt, lastExportAt, exportAdvisedAt } =
    present;
  await writeSettings(to, {
    biometricLock,
    showNamesWhileLocked,
    lastBackupAt,
    lastExportAt,
    exportAdvisedAt,
  });
}

export async function findIntactCopy(files: FileStore, id: string): Promise<SavedCopy> {
  const copy = await findCopy(files, id);
  if (!(await isIntact(files, copy))) throw new AppError('backups.errors.damagedCopy');
  return copy;
}

/**
 * Makes a duplicate of the copy ready beside the app's database: migrated, its photos back in
 * place. `install` is then the one step that changes what the user has.
 */
export async function withStagedCopy(
  { files, driver }: Opened,
  copy: SavedCopy,
  install: (staged: SideConnection) => Promise<void>,
): Promise<RestoreResult> {
  await removeDatabaseFile(files, STAGING_PATH);
  try {
    await files.copy(copy.fileUri, STAGING_PATH);
    return await withConnection(driver.openSide({ files, path: STAGING_PATH }), async (staged) => {
      await staged.exec(OVERWRITE_DELETED);
      if (mayHoldDeletedText(copy)) await dropFreePages(staged);
      await migrate(staged);
      const session = createSession(staged);
      await carryOverSettings({ files, driver }, session);
      await forgetFrontUndo(session);
      const lost = await bringBackPhotos(files, await readPhotosInUse(staged));
      const bereft = await session.rows(
        `UPDATE members SET photo_uri = NULL
         WHERE photo_uri IN (SELECT value FROM json_each(?)) RETURNING id`,
        [JSON.stringify(lost)],
      );
      await install(staged);
      return { missingPhotos: bereft.length };
    });
  } finally {
    await removeDatabaseFile(files, STAGING_PATH).catch(() => undefined);
  }
}

/**
 * Takes a snapshot and gives its path. A damaged database is the very reason to restore, so it is
 * kept as it is and stops nothing.
 */
async function keepPresentData(context: Context, driver: Driver): Promise<string> {
  const { files } = context;
  const label = { reason: 'restore', createdAt: context.now() } as const;
  try {
    return (await addCopy(files, label, (work) => work(driver))).fileUri;
  } catch (error) {
    if (!isDamage(error)) throw error;
    const path = damagedPath(context);
    await driver.copyTo({ files, path });
    return path;
  }
}

/** Puts back a snapshot or a backup, all of it or none, after a snapshot of what is here. */
export function restoreSnapshot(context: Context, id: string): Promise<RestoreResult> {
  const { db, files } = context;
  return inFileTurn(files, async () => {
    const copy = await findIntactCopy(files, id);
    // One turn with the database, so that no write falls between the snapshot and the restore.
    const result = await db.overwrite((driver) =>
      withStagedCopy({ files, driver }, copy, async (staged) => {
        const keptAt = await keepPresentData(context, driver);
        await staged.install().catch(async (error: unknown) => {
          // Nothing changed, and each further try would fill the disk with one more snapshot.
          await files.remove(keptAt);
          throw error;
        });
      }),
    );
    // The restore has happened, so a failure to tidy up must not say otherwise.
    await Promise.allSettled([
      db.withDriver(emptyJournal),
      pruneCopies(files),
      sweepPhotos(context),
    ]);
    return result;
  });
}
