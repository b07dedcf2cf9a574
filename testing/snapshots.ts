import { listKeptCopies } from '@/services/backups/backup.service';
import { withSnapshot } from '@/services/backups/snapshot.service';

/** A snapshot as it is left by a change that went through. */
export function takeSnapshot(context, reason, source) {
  return withSnapshot(context, { reason, source }, async (snapshot) => snapshot);
}

/** Newest first. */
export async function listSnapshots(context) {
  return (await listKeptCopies(context)).snapshots;
}
