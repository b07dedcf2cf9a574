import { AppError } from '@/utils/app-error';

import type { Connection } from './driver';
import MIGRATIONS from './migrations/bundle.json';

/** Applies each missing migration in a transaction of its own. `user_version` counts them. */
export async function migrate(
  connection: Connection,
  beforeMigrating?: (version: number) => Promise<void>,
): Promise<void> {
  const [row] = await connection.rows('PRAGMA user_version', []);
  const stored = Number(row?.[0]);
  if (stored > MIGRATIONS.length) throw new AppError('common.errors.newerVersion');
  if (stored < MIGRATIONS.length) await beforeMigrating?.(stored);

  for (let version = stored; version < MIGRATIONS.length; version++) {
    try {
      await connection.exec(
        `BEGIN IMMEDIATE; ${MIGRATIONS[version]}; PRAGMA user_version = ${version + 1}; COMMIT`,
      );
    } catch (error) {
      await connection.exec('ROLLBACK').catch(() => undefined);
      throw error;
    }
  }
}
