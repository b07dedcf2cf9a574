import { File } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';

/** Null if none was chosen. The system's picker needs no permission. */
export async function pickPhoto(): Promise<Uint8Array | null> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsEditing: true,
    aspect: [1, 1],
  });
  if (!assets?.[0]) return null;
  // The picker leaves a full-size copy in the cache.
  const copy = new File(assets[0].uri);
  return copy.bytes().finally(() => copy.delete());
}
