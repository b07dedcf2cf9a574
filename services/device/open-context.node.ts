import { randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, renameSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { openNodeDriver } from '@/services/database/better-sqlite.node';
import { type Driver, FILE_SUFFIXES } from '@/services/database/driver';
import { createIdSource } from '@/utils/ids';

import type { Context } from './context';
import { type DataHome, openContextIn } from './data-home';
import { createDiskFiles } from './disk-files.node';

type OpenDriver = (path: string) => Driver;

/** A SQLite file, with photos and backups in a folder beside it. */
export function createNodeHome(path: string, openDriver: OpenDriver = openNodeDriver): DataHome {
  const root = `${path}-files`;
  return {
    files: createDiskFiles(root),
    // Node has no image codec, so photos are stored as they come.
    shrinkImage: async (bytes) => bytes,
    now: Date.now,
    newId: createIdSource(randomUUID()),
    async openDriver() {
      mkdirSync(dirname(path), { recursive: true });
      return openDriver(path);
    },
    async moveDatabase(to) {
      mkdirSync(dirname(join(root, to)), { recursive: true });
      for (const suffix of FILE_SUFFIXES) {
        if (existsSync(path + suffix)) renameSync(path + suffix, join(root, to + suffix));
      }
    },
  };
}

export function openNodeContext(path: string, openDriver?: OpenDriver): Promise<Context> {
  return openContextIn(createNodeHome(path, openDriver));
}
