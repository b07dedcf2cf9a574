import type { Context } from '@/services/context';
import { EACH_LINK } from '@/services/records/link-blocks';

/** Whether anyone who came from Simply Plural has no photo, so that its photo zip could add one. */
export async function awaitsPhotoStep({ db }: Context): Promise<boolean> {
  const found = await db.read(({ rows }) =>
    rows(
      `SELECT 1 FROM ${EACH_LINK} JOIN members ON members.id = link.value
       WHERE source = 'simply-plural' AND record_type = 'members' AND photo_uri IS NULL LIMIT 1`,
    ),
  );
  return found.length > 0;
}
