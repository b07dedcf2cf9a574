import { Platform } from 'react-native';
import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { isJpeg } from '@/utils/photo-type';

import { appFiles } from './app-files';
import { FOLDERS, PHOTO_FORMAT, type ShrinkImage, shrunkSize } from './file-store';

/** The pixels are decoded and encoded anew, which leaves location and all other metadata behind. */
export const shrinkImage: ShrinkImage = async (bytes) => {
  const path = `${FOLDERS.temporary}/${randomUUID()}`;
  // Bitmaps live outside the JavaScript heap: an import of many photos cannot wait for its collector.
  const held: { release(): void }[] = [];
  try {
    await appFiles.write(path, bytes);
    const editor = ImageManipulator.manipulate(await appFiles.uri(path));
    held.push(editor);
    const original = await editor.renderAsync();
    held.push(original);
    const small = await editor.resize(shrunkSize(original.width, original.height)).renderAsync();
    held.push(small);
    // Android's JPEG encoder turns what is transparent black, and the library cannot fill it in.
    const keepsTransparency = Platform.OS === 'android' && !isJpeg(bytes);
    const { uri } = await small.saveAsync({
      format: keepsTransparency ? SaveFormat.WEBP : SaveFormat.JPEG,
      compress: PHOTO_FORMAT.quality,
    });
    const saved = new File(uri);
    return await saved.bytes().finally(() => saved.delete());
  } finally {
    held.forEach((native) => native.release());
    await appFiles.remove(path);
  }
};
