import { type ImportSource, type SavedCopy, type SnapshotReason } from '@/types/backup';

import type { Context } from '../context';
import { inFileTurn } from './file-turns';
import { addCopy, type CopyLabel, pendingCopyIds, pruneCopies } from '../database/copies';
import { createSession } from '../database/database';
import { forgetFrontUndo } from '../front/front-undo';

export { restoreSnapshot } from './restore.service';

/**
 * Saves everything as it is now, for a caller whose turn with the files it is.
 * Older copies stay until the caller prunes them.
 */
export async function saveCopy(
  { db, files, now }: Context,
  label: Omit<CopyLabel, 'createdAt'>,
): Promise<SavedCopy> {
  try {
    // What Undo remembers can be a deleted entry's words, and no restore brings Undo back.
    return await addCopy(files, { ...label, createdAt: now() }, db.withDriver, (copy) =>
      forgetFrontUndo(createSession(copy)),
    );
  } catch (error) {
    // There is no copy too many, so this only frees what was half made.
    await pruneCopies(files).catch(() => undefined);
    throw error;
  }
}

/**
 * Takes a snapshot, then makes the change, which must store all of its work or none. If the change
 * throws, the snapshot is removed and no older one has gone. Never call it inside a `write`.
 */
export async function withSnapshot<T>(
  context: Context,
  label: { reason: SnapshotReason; source?: ImportSource },
  change: (snapshot: SavedCopy) => Promise<T>,
): Promise<T> {
  const { files } = context;
  const snapshot = await inFileTurn(files, async () => {
    const copy = await saveCopy(context, label);
    pendingCopyIds(files).add(copy.id);
    return copy;
  });
  let isNeeded = false;
  try {
    const result = await change(snapshot);
    isNeeded = true;
    return result;
  } finally {
    // A failure to tidy up must not hide how the change went.
    await inFileTurn(files, async () => {
      pendingCopyIds(files).delete(snapshot.id);
      if (!isNeeded) await files.remove(snapshot.fileUri);
      await pruneCopies(files);
    }).catch(() => undefined);
  }
}
