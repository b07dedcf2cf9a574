import type { Context } from '@/services/context';
import { FOLDERS } from '@/services/device/file-store';

/** The paths of the photos that exist. One whose file is lost must not stop an export. */
export async function listStoredPhotos({ files }: Context): Promise<Set<string>> {
  const names = await files.names(FOLDERS.photos);
  return new Set(names.map((name) => `${FOLDERS.photos}/${name}`));
}
