import type { SavedCopy, SnapshotReason } from '@/types/backup';

import type { Context } from '../context';
import { inFileTurn } from './file-turns';
import { addCopy, listCopies, pruneCopies } from '../database/copies';

export { restoreSnapshot } from './restore.service';

/**
 * Saves everything as it is now, for a caller whose turn with the files it is.
 * An older copy goes only after the new one has been checked.
 */
export async function saveCopy(context: Context, reason: SavedCopy['reason']): Promise<SavedCopy> {
  const { db, files } = context;
  try {
    return await addCopy(files, { reason, createdAt: context.now() }, db.withDriver);
  } finally {
    // After a failure there is no copy too many, and this only frees what was half made.
    await pruneCopies(files).catch(() => undefined);
  }
}

/** Call it before the `write` that it guards, not inside. If it fails, do not go on. */
export function takeSnapshot(context: Context, reason: SnapshotReason): Promise<SavedCopy> {
  return inFileTurn(context.files, () => saveCopy(context, reason));
}

/** Newest first. */
export async function listSnapshots({ files }: Pick<Context, 'files'>): Promise<SavedCopy[]> {
  return (await listCopies(files)).filter(({ reason }) => reason !== 'backup');
}
