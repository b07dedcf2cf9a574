import { randomUUID } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';

import { openNodeDriver } from '@/services/database/better-sqlite.node';
import type { Driver } from '@/services/database/driver';
import { createIdSource } from '@/utils/ids';

import type { Context } from '../context';
import { type DataHome, openContextIn } from './data-home';
import { createDiskFiles } from './disk-files.node';

type OpenDriver = (path: string) => Driver;

/** A SQLite file, with photos and backups in a folder beside it. */
export function createNodeHome(path: string, openDriver: OpenDriver = openNodeDriver): DataHome {
  return {
    files: createDiskFiles(`${path}-files`),
    // Node has no image codec, so photos are stored as they come.
    shrinkImage: async (bytes) => bytes,
    now: Date.now,
    newId: createIdSource(randomUUID()),
    async openDriver() {
      mkdirSync(dirname(path), { recursive: true });
      return openDriver(path);
    },
  };
}

export function openNodeContext(path: string, openDriver?: OpenDriver): Promise<Context> {
  return openContextIn(createNodeHome(path, openDriver));
}
