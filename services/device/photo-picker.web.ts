import { launchImageLibraryAsync } from 'expo-image-picker';

export async function pickPhoto(): Promise<Uint8Array | null> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
  const file = assets?.[0]?.file;
  return file ? new Uint8Array(await file.arrayBuffer()) : null;
}
