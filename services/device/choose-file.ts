import { Platform } from 'react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode, Paths } from 'expo-file-system';

import { MEGABYTE } from '@/constants/file-limits';
import { nextTurn } from '@/utils/next-turn';

import type { ChosenFile } from './picked-file';

// What Android reads passes through the Java heap, which can be under 200 MB. A whole file takes
// twice its size there as bytes, and up to eight times as text.
const PIECE_BYTES = MEGABYTE / 2;
const ANDROID_WHOLE_TEXT_BYTES = 12 * MEGABYTE;

function readPiece(file: File, start: number, wanted: number): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = start;
    return handle.readBytes(Math.min(wanted, PIECE_BYTES));
  } finally {
    handle.close();
  }
}

async function decodeInPieces(file: File): Promise<string> {
  const { size } = file;
  const decoder = new TextDecoder();
  const parts: string[] = [];
  for (let start = 0; start < size; start += PIECE_BYTES) {
    parts.push(decoder.decode(readPiece(file, start, size - start), { stream: true }));
    await nextTurn();
  }
  return [...parts, decoder.decode()].join('');
}

/**
 * iOS always hands over a copy, in an inbox that it may empty at any time. Expo would copy that
 * again and leave the first behind, so it is moved to the cache here.
 */
async function takeFromInbox(picked: File): Promise<File> {
  const kept = new File(Paths.cache, 'DocumentPicker', `${Date.now()}`);
  kept.parentDirectory.create({ intermediates: true, idempotent: true });
  await (picked.uri.includes('-Inbox/') ? picked.move(kept) : picked.copy(kept));
  return kept;
}

/** Offers files of every type, since the format is found from the content. Null if none is chosen. */
export async function chooseFile(): Promise<ChosenFile | null> {
  const isIos = Platform.OS === 'ios';
  const asset = (await getDocumentAsync({ copyToCacheDirectory: !isIos })).assets?.[0];
  if (!asset) return null;
  const copy = isIos ? await takeFromInbox(new File(asset.uri)) : new File(asset.uri);
  const sizeBytes = copy.size;
  return {
    name: asset.name,
    sizeBytes,
    async read(start, end) {
      const bytes = new Uint8Array(Math.max(0, Math.min(end, sizeBytes) - start));
      for (let done = 0; done < bytes.length; done += PIECE_BYTES) {
        bytes.set(readPiece(copy, start + done, bytes.length - done), done);
      }
      return bytes;
    },
    async text() {
      if (!isIos && sizeBytes > ANDROID_WHOLE_TEXT_BYTES) return decodeInPieces(copy);
      // iOS refuses a whole file over one byte that is not UTF-8, and it may be the only copy.
      return copy.text().catch(() => decodeInPieces(copy));
    },
    discard() {
      if (copy.exists) copy.delete();
    },
  };
}
