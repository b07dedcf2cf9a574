import { OWN_SOURCE } from '@/types/import-link';

import type { Session } from '../database/database';

/**
 * For merging two members: files that knew `fromId`, our own earlier exports among them, will
 * find `toId`. Keys of entries and writing name members as the file does, so they stay right.
 */
export async function moveMemberLinks(
  session: Session,
  fromId: string,
  toId: string,
): Promise<void> {
  await session.rows(
    "UPDATE import_links SET record_id = ? WHERE record_type = 'members' AND record_id = ?",
    [toId, fromId],
  );
  await session.rows(
    `REPLACE INTO import_links (source, record_type, external_id, record_id)
     VALUES (?, 'members', ?, ?)`,
    [OWN_SOURCE, fromId, toId],
  );
}
