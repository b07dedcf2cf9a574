import type { Place, PlaceKind } from '@/types/place';

import { SOURCES } from './sources';
import type { Session } from '../database/database';

/** A row's time and rowid. Rows are read from the highest down. */
export type Position = [time: number, rowid: number];
export type Candidate = Omit<Place, 'kind'> & {
  rowid: number;
  texts: (string | null | (string | null)[])[];
};

/** Where a read stops: at its last row, or below every row if fewer are left. */
const LAST_POSITION = `coalesce((SELECT last_time FROM last), ${Number.MIN_SAFE_INTEGER}),
  coalesce((SELECT last_rowid FROM last), 0)`;

/**
 * SQLite folds only ASCII, so any other text is let through for `foldText` to judge. So is what
 * LIKE's wildcards and its limit on a pattern's length let through.
 */
export function mayHold(column: string): string {
  const pattern = `'%' || replace(substr(?, 1, 100), '%', '_') || '%'`;
  return `length(${column}) < octet_length(${column}) OR ${column} LIKE ${pattern}`;
}

/** Of the next rows below `top`, those that may hold the word. `next` is null after the last. */
export async function readCandidates(
  { rows }: Session,
  kind: PlaceKind,
  word: string,
  top: Position,
): Promise<{ candidates: Candidate[]; next: Position | null }> {
  const {
    table,
    time = 'rowid',
    where = 'true',
    texts,
    lists = [],
    rowsPerRead,
    ...shown
  } = SOURCES[kind];
  const below = `FROM ${table} WHERE (${where}) AND (${time}, rowid) < (?, ?)`;
  // One statement that gives JSON, since trips to SQLite's thread cost more than the reading does.
  const [answer] = await rows<[string, string]>(
    `WITH last AS MATERIALIZED (SELECT ${time} AS last_time, rowid AS last_rowid ${below}
       ORDER BY ${time} DESC, rowid DESC LIMIT 1 OFFSET ${rowsPerRead - 1})
     SELECT json_group_array(json_object('id', id, 'rowid', rowid, 'at', ${time},
         'memberId', ${shown.memberId ?? 'NULL'}, 'channelId', ${shown.channelId ?? 'NULL'},
         'title', ${shown.title ?? 'NULL'},
         'texts', json_array(${[...texts, ...lists.map((list) => `json((${list}))`)].join()}))),
       coalesce((SELECT json_array(last_time, last_rowid) FROM last), 'null')
     ${below} AND (${time}, rowid) >= (${LAST_POSITION})
       AND (${lists.length > 0 ? 'true OR' : ''} ${texts.map(mayHold).join(' OR ')})`,
    [...top, ...top, ...texts.map(() => word)],
  );
  const [found, last] = answer!;
  const candidates = JSON.parse(found) as Candidate[];
  candidates.sort((a, b) => b.at - a.at || b.rowid - a.rowid);
  return { candidates, next: JSON.parse(last) as Position | null };
}
