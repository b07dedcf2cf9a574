import { Platform } from 'react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode, Paths } from 'expo-file-system';

import { MEGABYTE } from '@/constants/file-limits';

import type { ChosenFile } from './picked-file';

// What Android reads passes through the Java heap, which can be under 200 MB. A whole file takes
// twice its size there as bytes, and up to eight times as text.
const PIECE_BYTES = MEGABYTE / 2;
const ANDROID_WHOLE_TEXT_BYTES = 12 * MEGABYTE;

let copiesMade = 0;

function readPiece(file: File, start: number, wanted: number): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = start;
    return handle.readBytes(Math.min(wanted, PIECE_BYTES));
  } finally {
    handle.close();
  }
}

/**
 * Makes the app's own copy of a file that the system has handed over. iOS has copied it already,
 * into an inbox that it may empty at any time, so that copy is moved.
 */
async function takeCopy(given: File): Promise<File> {
  const copy = new File(Paths.cache, 'DocumentPicker', `${Date.now()}-${copiesMade++}`);
  copy.parentDirectory.create({ intermediates: true, idempotent: true });
  const isInInbox = given.uri.startsWith('file:') && given.parentDirectory.name.endsWith('Inbox');
  try {
    await (isInInbox ? given.move(copy) : given.copy(copy));
  } catch (error) {
    if (copy.exists) copy.delete();
    throw error;
  }
  return copy;
}

/** Offers files of every type, since the format is found from the content. Null if none is chosen. */
export async function chooseFile(): Promise<ChosenFile | null> {
  // The picker's own copy would be a second one on iOS, and made on the UI thread on Android.
  const asset = (await getDocumentAsync({ copyToCacheDirectory: false })).assets?.[0];
  return asset ? takeFile(asset.uri, asset.name) : null;
}

export async function takeFile(uri: string, name: string): Promise<ChosenFile> {
  const isIos = Platform.OS === 'ios';
  const copy = await takeCopy(new File(uri));
  const sizeBytes = copy.size;
  return {
    name,
    sizeBytes,
    async read(start, end) {
      const bytes = new Uint8Array(Math.max(0, Math.min(end, sizeBytes) - start));
      for (let done = 0; done < bytes.length; done += PIECE_BYTES) {
        bytes.set(readPiece(copy, start + done, bytes.length - done), done);
      }
      return bytes;
    },
    async text() {
      if (!isIos && sizeBytes > ANDROID_WHOLE_TEXT_BYTES) return null;
      // iOS refuses a whole file over one byte that is not UTF-8, and it may be the only copy.
      return copy.text().catch(() => null);
    },
    discard() {
      if (copy.exists) copy.delete();
    },
  };
}
