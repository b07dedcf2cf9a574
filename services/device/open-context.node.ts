import { randomUUID } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';

import { openNodeDriver } from '@/services/database/better-sqlite.node';
import { openDatabase } from '@/services/database/database';
import type { Driver } from '@/services/database/driver';
import { createIdSource } from '@/utils/ids';

import type { Context } from './context';
import { createDiskFiles } from './disk-files.node';

/** A context on a SQLite file, with photos and snapshots in a folder beside it. */
export async function openNodeContext(
  path: string,
  openDriver: (path: string) => Driver = openNodeDriver,
): Promise<Context> {
  mkdirSync(dirname(path), { recursive: true });
  return {
    db: await openDatabase(openDriver(path)),
    files: createDiskFiles(`${path}-files`),
    // Node has no image codec, so photos are stored as they come.
    shrinkImage: async (bytes) => bytes,
    now: Date.now,
    newId: createIdSource(randomUUID()),
  };
}
