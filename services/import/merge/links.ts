import { RECORDS } from '@/services/records/registry';
import { type Collection, LINK_OUTCOME, type LinkOutcome } from '@/types/import-link';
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

type LinkColumns = [string[], string[], number[], number[], LinkOutcome[], string[], number[]];

/** Release 1 did not say, and its links count as brought. */
export function wasBrought({ outcome }: Partial<LinkMemory>): boolean {
  return outcome !== LINK_OUTCOME.found;
}

/** All of one source's links for one list, by key. */
export async function readLinks(
  stored: StoredRecords,
  source: string,
  collection: Collection,
  pace: Pace,
): Promise<Map<string, Link>> {
  const columns = [
    'external_id',
    'record_id',
    `EXISTS (SELECT 1 FROM "${RECORDS[collection].table}" WHERE id = record_id)`,
    ...['origin', 'outcome', 'version', 'guessed_end'],
  ];
  const page = `(SELECT * FROM import_links WHERE source = ? AND record_type = ? AND external_id > ?
    ORDER BY external_id LIMIT ${LINKS_PER_PAGE})`;
  const links = new Map<string, Link>();
  for (let after = ''; ;) {
    const [keys = [], ids, alive, origins, outcomes, versions, guesses] =
      await stored.columns<LinkColumns>(columns, page, [source, collection, after]);
    for (let at = 0; at < keys.length; at++) {
      after = keys[at]!;
      links.set(after, {
        key: after,
        recordId: ids[at]!,
        isAlive: alive[at] === 1,
        isStored: true,
        origin: origins[at]!,
        outcome: outcomes[at]!,
        version: versions[at]!,
        guessedEnd: guesses[at]!,
      });
    }
    await pace.breathe();
    if (keys.length < LINKS_PER_PAGE) return links;
  }
}

/** The link that a match stands for until it is written. */
export function unstoredLink(key: string, recordId: string, outcome: Link['outcome']): Link {
  const memory = { origin: null, outcome, version: null, guessedEnd: null };
  return { key, recordId, isAlive: true, isStored: false, ...memory };
}
