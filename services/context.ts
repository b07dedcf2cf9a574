import type { Instant } from '@/types/model';

import type { Database } from './database/database';
import type { FileStore, ShrinkImage } from './device/file-store';

/** All that a service may touch, so that the same rules run on a phone, in a browser and in Node. */
export interface Context {
  db: Database;
  files: FileStore;
  shrinkImage: ShrinkImage;
  now(): Instant;
  newId(): string;
  /** For a screen's read: fires once no screen waits for the answer, as when someone types on. */
  signal?: AbortSignal;
}
