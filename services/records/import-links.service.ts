import { type Collection, LINK_OUTCOME, OWN_SOURCE } from '@/types/import-link';

import type { Session } from '../database/database';

/**
 * For joining records into one: files that knew `fromId`, our own earlier exports among them, will
 * find `toId`. A joined entry is no longer one source's work, so no later file trims or removes it.
 */
export async function moveLinks(
  { rows }: Session,
  collection: Collection,
  moves: [fromId: string, toId: string][],
): Promise<void> {
  if (moves.length === 0) return;
  const json = JSON.stringify(moves);
  // Links have no index by record, and SQLite makes none for a join with the moves, which would
  // then cost links times moves. So they are read once, and each is changed by its key.
  const stretched = collection === 'frontEntries' ? moves : [];
  const targets = new Map([...stretched.map(([, toId]) => [toId, toId] as const), ...moves]);
  const links = await rows<[source: string, externalId: string, recordId: string]>(
    `SELECT source, external_id, record_id FROM import_links
     WHERE record_type = ? AND record_id IN (SELECT value FROM json_each(?))`,
    [collection, JSON.stringify([...targets.keys()])],
  );
  await rows(
    `UPDATE import_links SET record_id = value->>2, outcome = ${LINK_OUTCOME.found} FROM json_each(?)
     WHERE source = value->>0 AND record_type = ? AND external_id = value->>1`,
    [JSON.stringify(links.map(([source, key, id]) => [source, key, targets.get(id)])), collection],
  );
  await rows(
    `REPLACE INTO import_links (source, record_type, external_id, record_id, outcome)
     SELECT ?, ?, value->>0, value->>1, ${LINK_OUTCOME.found} FROM json_each(?)`,
    [OWN_SOURCE, collection, json],
  );
}
