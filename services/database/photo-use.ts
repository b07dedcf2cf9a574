import { FOLDERS } from '@/services/device/file-store';

import type { Connection } from './driver';

/**
 * The path of every photo that a member or the system has, or that waits in an unsaved form.
 * The photo that a draft would replace, its `from`, is not held by that draft.
 */
export async function readPhotosInUse({ rows }: Pick<Connection, 'rows'>): Promise<string[]> {
  const found = await rows(
    `SELECT photo_uri FROM members WHERE photo_uri IS NOT NULL
     UNION SELECT photo_uri FROM system_profile WHERE photo_uri IS NOT NULL
     UNION SELECT atom FROM drafts, json_tree(drafts.value) 
       WHERE atom GLOB ? AND json_tree.key IS NOT 'from'`,
    [`${FOLDERS.photos}/*`],
  );
  return found.map(([path]) => String(path));
}
