import { AppError, isDiskFull } from '@/utils/app-error';

import { inFileTurn } from '../backups/file-turns';
import type { Context } from '../context';
import { readPhotosInUse } from '../database/photo-use';
import { type FileStore, FOLDERS } from '../device/file-store';

/** Photos stored since launch and not yet seen in use: their write may be to come. */
const awaitingUse = new WeakMap<FileStore, Set<string>>();

function awaitingUseIn(files: FileStore): Set<string> {
  const paths = awaitingUse.get(files) ?? new Set();
  awaitingUse.set(files, paths);
  return paths;
}

/** Stores a picture that is already shrunk, such as one from our own export, byte for byte. */
export async function storeShrunkPhoto(context: Context, bytes: Uint8Array): Promise<string> {
  const path = `${FOLDERS.photos}/${context.newId()}.jpg`;
  awaitingUseIn(context.files).add(path);
  try {
    await context.files.write(path, bytes);
  } catch (error) {
    await context.files.remove(path);
    throw error;
  }
  return path;
}

/** Shrinks a picture and gives the path for `photoUri`. The file there never changes. */
export async function storePhoto(context: Context, bytes: Uint8Array): Promise<string> {
  const small = await context.shrinkImage(bytes).catch((error: unknown) => {
    throw isDiskFull(error) ? error : new AppError('backups.errors.notAPicture');
  });
  return storeShrunkPhoto(context, small);
}

/** `removeUnusedPhotos` for a caller whose turn with the files it already is. */
export async function sweepPhotos({ db, files }: Context): Promise<void> {
  const stored = (await files.names(FOLDERS.photos)).map((name) => `${FOLDERS.photos}/${name}`);
  if (stored.length === 0) return;
  const used = new Set(await db.read(readPhotosInUse));
  const awaiting = awaitingUseIn(files);
  for (const path of stored) {
    if (used.has(path)) awaiting.delete(path);
    else if (!awaiting.has(path)) await files.remove(path);
  }
}

/**
 * Removes the photos that no member or unsent draft refers to. Call it after a write, not inside.
 * A photo stored since launch and not yet seen in use is spared, unless it is among `letGo`:
 * pass the photo that was replaced, or those of a write that failed.
 * It never fails the change that it follows, since the next launch sweeps again.
 */
export async function removeUnusedPhotos(
  context: Context,
  letGo: (string | null | undefined)[] = [],
): Promise<void> {
  for (const path of letGo) if (path) awaitingUseIn(context.files).delete(path);
  await inFileTurn(context.files, () => sweepPhotos(context)).catch(() => undefined);
}
