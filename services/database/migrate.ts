import { AppError } from '@/utils/app-error';

import type { Connection } from './driver';
import MIGRATIONS from './migrations/bundle.json';

async function apply(connection: Connection, migrations: string[]): Promise<void> {
  await connection.exec('BEGIN IMMEDIATE');
  try {
    for (const migration of migrations) await connection.exec(migration);
    await connection.exec(`PRAGMA user_version = ${MIGRATIONS.length}; COMMIT`);
  } catch (error) {
    await connection.exec('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

/** Applies the missing migrations, all or none. `user_version` counts them. */
export async function migrate(
  connection: Connection,
  beforeMigrating?: (version: number) => Promise<void>,
): Promise<void> {
  const [row] = await connection.rows('PRAGMA user_version', []);
  const stored = Number(row?.[0]);
  if (stored === MIGRATIONS.length) return;
  if (stored > MIGRATIONS.length) throw new AppError('common.errors.newerVersion');

  await beforeMigrating?.(stored);
  // A table is altered by copying and dropping it, which would cascade to the rows that refer to
  // it. The migrations' own pragma cannot prevent that: it does nothing inside a transaction.
  await connection.exec('PRAGMA foreign_keys = OFF');
  try {
    await apply(connection, MIGRATIONS.slice(stored));
  } finally {
    await connection.exec('PRAGMA foreign_keys = ON');
  }
}
