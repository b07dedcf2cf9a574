import type { Instant } from './model';

/** `backup` is the weekly one, `manual` one made with "Back up now". */
export const BACKUP_REASONS = ['backup', 'manual'] as const;
export type BackupReason = (typeof BACKUP_REASONS)[number];

export const SNAPSHOT_REASONS = [
  'import',
  'restore',
  'migration',
  'deletion',
  'merge',
  'groupMerge',
  'joinOverlaps',
] as const;
/** What was about to happen. `deletion` and `merge` are of members. */
export type SnapshotReason = (typeof SNAPSHOT_REASONS)[number];

/** What was about to be imported. Both are only ever shown. */
export interface ImportSource {
  /** As the app spells its name. */
  appName: string;
  /** Null where the file has no name. */
  fileName: string | null;
}

/** A backup or a snapshot: the two are the same on disk, and differ in how many are kept. */
export interface SavedCopy {
  id: string;
  reason: BackupReason | SnapshotReason;
  createdAt: Instant;
  /** The path of its database in the file store. */
  fileUri: string;
  /** Of the database alone, since copies share their photos. */
  sizeBytes: number;
  source?: ImportSource;
}

export function isBackup({ reason }: SavedCopy): boolean {
  return BACKUP_REASONS.some((backupReason) => backupReason === reason);
}
