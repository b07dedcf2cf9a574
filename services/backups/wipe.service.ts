import { getTableName } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import { AppError } from '@/utils/app-error';

import type { Context } from '../context';
import { inFileTurn } from './file-turns';
import { createSession, type Session } from '../database/database';
import { dropFreePages, emptyJournal, withConnection } from '../database/driver';
import { writeLastSettings } from '../database/last-settings';
import { migrate } from '../database/migrate';
import { crisisMessage, localState, reminders, safetyPlan, settings } from '../database/schema';
import { tablesLeavesFirst } from '../database/table-use';
import { FOLDERS } from '../device/file-store';
import { sweepPhotos } from '../members/photo.service';
import { readLocalState, writeLocalState } from '../settings/local-state.service';

/** What Replace keeps when the file is another app's. Pass it to `clearRecords`. */
export const PERSONAL_TABLES: SQLiteTable[] = [safetyPlan, crisisMessage, reminders];

/** Set while the rows are gone and the files may not be, so that the next launch can finish. */
const UNFINISHED = 'wipe.unfinished';

function recordTables(without: SQLiteTable[] = []): string[] {
  const left: string[] = [settings, localState, ...without].map((table) => getTableName(table));
  return tablesLeavesFirst().filter((name) => !left.includes(name));
}

export async function hasRecords({ rows }: Session): Promise<boolean> {
  const tests = recordTables().map((name) => `EXISTS (SELECT 1 FROM "${name}")`);
  return (await rows(`SELECT 1 WHERE ${tests.join(' OR ')}`)).length > 0;
}

/**
 * Empties every table of the schema but those in `keep`, the settings and the local state.
 * Photos stay until `removeUnusedPhotos` is called after the write.
 */
export async function clearRecords(session: Session, keep: SQLiteTable[] = []): Promise<void> {
  for (const name of recordTables(keep)) await session.rows(`DELETE FROM "${name}"`);
}

async function removeTraces({ db, files }: Context): Promise<void> {
  await db.withDriver(emptyJournal);
  for (const folder of [FOLDERS.backups, FOLDERS.damaged, FOLDERS.temporary]) {
    await files.remove(folder);
  }
  await files.clearCaches();
  await db.write((session) => writeLocalState(session, UNFINISHED, null));
  await db.withDriver(emptyJournal);
}

/** "Delete all data". Reminders and widgets follow the database, which reports every table. */
export function deleteAllData(context: Context): Promise<void> {
  const { db, files } = context;
  return inFileTurn(files, async () => {
    // Overwriting the file with a new one leaves no free page, and needs almost no room on a full
    // disk and no sound table in a damaged database, where deleting rows would need both.
    await db.overwrite((driver) =>
      withConnection(driver.openSide(), async (blank) => {
        await migrate(blank);
        await writeLocalState(createSession(blank), UNFINISHED, true);
        // A migration that drops a table leaves free pages even in a new database.
        await dropFreePages(blank);
        await blank.install();
      }),
    );
    try {
      await writeLastSettings(files, null);
      await files.remove(FOLDERS.photos);
      await removeTraces(context);
    } catch {
      throw new AppError('backups.errors.wipeUnfinished');
    }
  });
}

/** Finishes a "Delete all data" that was cut short, sparing whatever has been entered since. */
export function finishDeletingAllData(context: Context): Promise<void> {
  return inFileTurn(context.files, async () => {
    if (!(await context.db.read((session) => readLocalState(session, UNFINISHED)))) return;
    await sweepPhotos(context);
    await removeTraces(context);
  });
}
