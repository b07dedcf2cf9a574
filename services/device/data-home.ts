import { addCopy, pruneCopies } from '@/services/database/copies';
import { openDatabase } from '@/services/database/database';
import { type Driver, dropFreePages } from '@/services/database/driver';
import { readLastSettings } from '@/services/database/last-settings';
import { AppError } from '@/utils/app-error';

import type { Context } from '../context';

/** Where a platform keeps the data: all that can be reached while the database will not open. */
export interface DataHome extends Omit<Context, 'db'> {
  openDriver(): Promise<Driver>;
}

export async function openContextIn(home: DataHome): Promise<Context> {
  const { files, shrinkImage, now, newId } = home;
  const driver = await home.openDriver();

  async function beforeMigrating(version: number): Promise<void> {
    if (version > 0) {
      // Release 1 left deleted text in free pages, which the snapshot must not take along.
      if (version === 1) await dropFreePages(driver);
      const label = { reason: 'migration', createdAt: now() } as const;
      await addCopy(files, label, (work) => work(driver));
      await pruneCopies(files);
    } else if (await readLastSettings(files)) {
      // SQLite takes a lost or emptied file for a new one, but this install has had data.
      throw new AppError('backups.errors.damagedData');
    }
  }

  try {
    return { db: await openDatabase(driver, beforeMigrating), files, shrinkImage, now, newId };
  } catch (error) {
    await driver.close();
    throw error;
  }
}
