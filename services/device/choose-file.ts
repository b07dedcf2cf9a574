import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { ChosenFile } from './picked-file';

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
      const length = Math.min(end, sizeBytes) - start;
      if (length <= 0) return new Uint8Array();
      if (length === sizeBytes) return copy.bytes();
      const handle = copy.open(FileMode.ReadOnly);
      try {
        handle.offset = start;
        return handle.readBytes(length);
      } finally {
        handle.close();
      }
    },
    // iOS refuses a whole file over one byte that is not UTF-8, and it may be the only copy.
    text: () => copy.text().catch(async () => new TextDecoder().decode(await copy.bytes())),
    discard() {
      if (copy.exists) copy.delete();
    },
  };
}
