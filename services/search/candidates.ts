import type { Place, PlaceKind } from '@/types/place';

import { SOURCES } from './sources';
import type { Session } from '../database/database';

/** A row's time and rowid. Rows are read from the highest down. */
export type Position = [time: number, rowid: number];
export type Candidate = Omit<Place, 'kind'> & {
  rowid: number;
  texts: (string | null | (string | null)[])[];
};

const BOTTOM: Position = [Number.MIN_SAFE_INTEGER, 0];

/** SQLite folds only ASCII, so any other text is let through for `foldText` to judge. */
export function mayHold(column: string): string {
  return `instr(lower(${column}), ?) OR length(${column}) < octet_length(${column})`;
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
  const [next = null] = await rows<Position>(
    `SELECT ${time}, rowid ${below} ORDER BY ${time} DESC, rowid DESC
     LIMIT 1 OFFSET ${rowsPerRead - 1}`,
    top,
  );
  // One JSON text crosses from SQLite faster than a row for each record.
  const [found] = await rows<[string]>(
    `SELECT json_group_array(json_object('id', id, 'rowid', rowid, 'at', ${time},
       'memberId', ${shown.memberId ?? 'NULL'}, 'channelId', ${shown.channelId ?? 'NULL'},
       'title', ${shown.title ?? 'NULL'},
       'texts', json_array(${[...texts, ...lists.map((list) => `json((${list}))`)].join()})))
     ${below} AND (${time}, rowid) >= (?, ?)
       AND (${lists.length > 0 ? 'true OR' : ''} ${texts.map(mayHold).join(' OR ')})`,
    [...top, ...(next ?? BOTTOM), ...texts.map(() => word)],
  );
  const candidates = JSON.parse(found![0]) as Candidate[];
  return { candidates: candidates.sort((a, b) => b.at - a.at || b.rowid - a.rowid), next };
}
