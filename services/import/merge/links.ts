import { RECORDS } from '@/services/records/registry';
import { type Collection, LINK_OUTCOME } from '@/types/import-link';
import type { Pace } from '@/utils/pace';

import type { LinkMemory } from '../incoming';
import type { StoredRecords } from './stored-records';

export type Link = LinkMemory & {
  key: string;
  recordId: string;
  /** Whether its record is still here. */
  isAlive: boolean;
  /** False for one that stands for a match by id, and is still to be written. */
  isStored: boolean;
};

/** The `recordId` of a link for which nothing is stored. */
export const NO_RECORD = '';

/** Where one front entry of a file is several here, each further one has the key, this and its start. */
export const PIECE_MARK = '\n';

const LINKS_PER_PAGE = 4000;

type LinkRow = [string, string, 0 | 1, ...memory: [number, Link['outcome'], string, number]];

/** Release 1 did not say, and its links count as brought. */
export function wasBrought({ outcome }: Link): boolean {
  return outcome !== LINK_OUTCOME.found;
}

/** All of one source's links for one list, by key. */
export async function readLinks(
  stored: StoredRecords,
  source: string,
  collection: Collection,
  pace: Pace,
): Promise<Map<string, Link>> {
  // One JSON text crosses from SQLite faster than a row for each link.
  const sql = `SELECT json_group_array(json_array(external_id, record_id,
      EXISTS (SELECT 1 FROM "${RECORDS[collection].table}" WHERE id = record_id),
      origin, outcome, version, guessed_end))
    FROM (SELECT * FROM import_links WHERE source = ? AND record_type = ? AND external_id > ?
      ORDER BY external_id LIMIT ${LINKS_PER_PAGE})`;
  const links = new Map<string, Link>();
  for (let after = ''; ;) {
    const [found] = await stored.rows<[string]>(sql, [source, collection, after]);
    const page = JSON.parse(found?.[0] ?? '[]') as LinkRow[];
    for (const [key, recordId, alive, origin, outcome, version, guessedEnd] of page) {
      const isAlive = alive === 1;
      links.set(key, {
        key,
        recordId,
        isAlive,
        isStored: true,
        origin,
        outcome,
        version,
        guessedEnd,
      });
      after = key;
    }
    await pace.breathe();
    if (page.length < LINKS_PER_PAGE) return links;
  }
}

/** The link that a match stands for until it is written. */
export function unstoredLink(key: string, recordId: string, outcome: Link['outcome']): Link {
  const memory = { origin: null, outcome, version: null, guessedEnd: null };
  return { key, recordId, isAlive: true, isStored: false, ...memory };
}
