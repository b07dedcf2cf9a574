import { strFromU8 } from 'fflate';

import type { Context } from '@/services/context';
import { storePhoto, storeShrunkPhoto } from '@/services/members/photo.service';
import { AppError } from '@/utils/app-error';
import type { Pace } from '@/utils/pace';

import type { SourcePhoto } from '../source-data';

// PNG, JPEG, GIF, BMP, WebP, and the box that HEIC and AVIF begin with.
const PICTURE_START = /^(?:\x89PNG|\xff\xd8\xff|GIF8|BM|RIFF[^]{4}WEBP|[^]{4}ftyp)/;

/**
 * Stores one photo of the file and gives its path, or null when it is no usable picture. Those of
 * our own export are small already, and shrinking them again would only wear them down.
 */
export async function storeImportedPhoto(
  context: Context,
  photo: SourcePhoto,
  isOurs: boolean,
  pace: Pace,
): Promise<string | null> {
  let bytes: Uint8Array;
  try {
    bytes = await photo.read(pace);
  } catch {
    pace.checkCancelled();
    return null;
  }
  if (isOurs) return storeShrunkPhoto(context, bytes);
  if (!PICTURE_START.test(strFromU8(bytes.subarray(0, 12), true))) return null;
  return storePhoto(context, bytes).catch((error: unknown) => {
    if (error instanceof AppError && error.key === 'backups.errors.notAPicture') return null;
    throw error;
  });
}
