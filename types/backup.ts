import type { Instant } from './model';

export const SNAPSHOT_REASONS = ['import', 'restore', 'migration', 'deletion', 'merge'] as const;
/** What was about to happen. `deletion` and `merge` are of a member. */
export type SnapshotReason = (typeof SNAPSHOT_REASONS)[number];

/** A backup or a snapshot: the two are the same on disk, and differ in how many are kept. */
export interface SavedCopy {
  id: string;
  reason: 'backup' | SnapshotReason;
  createdAt: Instant;
  /** The path of its database in the file store. */
  fileUri: string;
  /** Of the database alone, since copies share their photos. */
  sizeBytes: number;
}
