import { isBackup, type SavedCopy } from '@/types/backup';

const KEPT_WEEKLY = 4;
const KEPT_MANUAL = 2;
const KEPT_SNAPSHOTS = 5;
const SNAPSHOT_ROOM_BYTES = 200e6;

function snapshotsWorthKeeping(snapshots: SavedCopy[]): SavedCopy[] {
  const newestOf = (reason: string): SavedCopy | undefined =>
    snapshots.find((copy) => copy.reason === reason);
  // However large they are: the way back from the last change, and from the last import.
  const kept = snapshots.filter((copy, index) => index === 0 || copy === newestOf('import'));
  let bytes = kept.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
  // Deleting a handful of members must not push out the way back from a restore or an update.
  const newestOfEachKind = snapshots.filter((copy) => copy === newestOf(copy.reason));
  for (const copy of [...newestOfEachKind, ...snapshots.slice(0, KEPT_SNAPSHOTS)]) {
    if (kept.includes(copy) || bytes + copy.sizeBytes > SNAPSHOT_ROOM_BYTES) continue;
    kept.push(copy);
    bytes += copy.sizeBytes;
  }
  return kept;
}

/** Which of these copies, given newest first, stay. No kind pushes out another. */
export function worthKeeping(copies: SavedCopy[]): SavedCopy[] {
  return [
    ...copies.filter(({ reason }) => reason === 'backup').slice(0, KEPT_WEEKLY),
    ...copies.filter(({ reason }) => reason === 'manual').slice(0, KEPT_MANUAL),
    ...snapshotsWorthKeeping(copies.filter((copy) => !isBackup(copy))),
  ];
}
