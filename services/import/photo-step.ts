import type { Context } from '@/services/context';

/** Whether anyone who came from Simply Plural has no photo, so that its photo zip could add one. */
export async function awaitsPhotoStep({ db }: Context): Promise<boolean> {
  const found = await db.read(({ rows }) =>
    rows(
      `SELECT 1 FROM import_links JOIN members ON members.id = record_id
       WHERE source = 'simply-plural' AND record_type = 'members' AND photo_uri IS NULL LIMIT 1`,
    ),
  );
  return found.length > 0;
}
