import { Directory, File, FileMode } from 'expo-file-system';

import { MEGABYTE } from '@/constants/file-limits';
import { nextTurn } from '@/utils/next-turn';

import type { ShareFile } from './share-file.types';

/** Android's share sheet never says what became of a file, so saving is a step of its own. */
export const SAVES_TO_FOLDER = true;

const PIECE_BYTES = MEGABYTE / 2;

function ignoreCancel(error: unknown): null {
  if ((error as { code?: string }).code === 'ERR_PICKER_CANCELLED') return null;
  throw error;
}

/** Expo's own `copy` would delete an earlier export of the same name, or refuse. */
async function copyInto(target: File, source: File): Promise<void> {
  const from = source.open(FileMode.ReadOnly);
  try {
    const to = target.open(FileMode.WriteOnly);
    try {
      for (let left = source.size; left > 0; left -= PIECE_BYTES) {
        to.writeBytes(from.readBytes(Math.min(left, PIECE_BYTES)));
        await nextTurn();
      }
    } finally {
      to.close();
    }
  } finally {
    from.close();
  }
}

export const saveFile: ShareFile = async ({ uri, name, mimeType }) => {
  const folder = await Directory.pickDirectoryAsync().catch(ignoreCancel);
  if (!folder) return { mayStillBeRead: false, outcome: 'cancelled' };
  // Android numbers the name if it is taken.
  const target = folder.createFile(name, mimeType);
  try {
    await copyInto(target, new File(uri));
  } catch (error) {
    // Half a file would pass for an export.
    target.delete();
    throw error;
  }
  return { mayStillBeRead: false, outcome: 'saved' };
};
