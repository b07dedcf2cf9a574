import { type Collection, LINK_OUTCOME, OWN_SOURCE } from '@/types/import-link';

import type { Session } from '../database/database';

/**
 * For joining records into one: files that knew `fromId`, our own earlier exports among them, will
 * find `toId`. A joined record is no longer one source's work, so no later file trims or removes it.
 */
export async function moveLinks(
  { rows }: Session,
  collection: Collection,
  moves: [fromId: string, toId: string][],
): Promise<void> {
  if (moves.length === 0) return;
  const json = JSON.stringify(moves);
  // Links have no index by record, so they are read once, and SQLite indexes the moves.
  await rows(
    `WITH move AS MATERIALIZED (
       SELECT value->>0 AS from_id, value->>1 AS to_id FROM json_each(?)
       UNION SELECT value->>1, value->>1 FROM json_each(?))
     UPDATE import_links SET record_id = move.to_id, outcome = ${LINK_OUTCOME.found}
     FROM move WHERE record_type = ? AND record_id = move.from_id`,
    [json, json, collection],
  );
  await rows(
    `REPLACE INTO import_links (source, record_type, external_id, record_id, outcome)
     SELECT ?, ?, value->>0, value->>1, ${LINK_OUTCOME.found} FROM json_each(?)`,
    [OWN_SOURCE, collection, json],
  );
}
