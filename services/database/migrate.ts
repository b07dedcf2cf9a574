import { AppError } from '@/utils/app-error';

import type { Driver } from './driver';
import MIGRATIONS from './migrations/bundle.json';

/** Applies each missing migration in a transaction of its own. `user_version` counts them. */
export async function migrate(driver: Driver): Promise<void> {
  const [row] = await driver.rows('PRAGMA user_version', []);
  const stored = Number(row?.[0]);
  if (stored > MIGRATIONS.length) throw new AppError('common.errors.newerVersion');

  for (let version = stored; version < MIGRATIONS.length; version++) {
    try {
      await driver.exec(
        `BEGIN IMMEDIATE; ${MIGRATIONS[version]}; PRAGMA user_version = ${version + 1}; COMMIT`,
      );
    } catch (error) {
      await driver.exec('ROLLBACK').catch(() => undefined);
      throw error;
    }
  }
}
