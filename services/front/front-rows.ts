import { DAY } from '@/constants/time';
import type { ShownEntry } from '@/types/front';
import type { Instant } from '@/types/model';

import type { Session } from '../database/database';
import type { SqlValue } from '../database/driver';
import { IS_LONG_ENTRY } from '../database/schema';

type Text = string | null;
type EntryColumns = [string, string, number, number | null, number, Text, Text];
type MemberColumns = [string, Text, string, Text, number, number, number];

// CROSS JOIN makes SQLite find the entries first and look up only their members.
const SELECT_SHOWN = `
  SELECT e.id, e.member_id, e.start_at, e.end_at, e.is_primary, e.status, e.notes,
    m.name, m.pronouns, m.color, m.photo_uri, m.archived, m.favorite, m.is_custom_front
  FROM front_entries e CROSS JOIN members m ON m.id = e.member_id`;

function toShownEntry(row: [...EntryColumns, ...MemberColumns]): ShownEntry {
  return {
    id: row[0],
    memberId: row[1],
    startAt: row[2],
    endAt: row[3],
    isPrimary: row[4] === 1,
    status: row[5],
    notes: row[6],
    member: {
      id: row[1],
      name: row[7],
      pronouns: row[8],
      color: row[9],
      photoUri: row[10],
      archived: row[11] === 1,
      favorite: row[12] === 1,
      isCustomFront: row[13] === 1,
    },
  };
}

/** The entries that `clauses` pick, which call the table `e`, each with its member. */
export async function readShownEntries(
  session: Session,
  clauses: string,
  params: SqlValue[] = [],
): Promise<ShownEntry[]> {
  const sql = `${SELECT_SHOWN} ${clauses}`;
  return (await session.rows<[...EntryColumns, ...MemberColumns]>(sql, params)).map(toShownEntry);
}

/**
 * The entries that began before an instant and had not ended by it. Each is short and recent,
 * long, or open, and each kind has an index, so the cost does not grow with the history.
 */
export function rowidsAcross(at: Instant): { sql: string; params: SqlValue[] } {
  return {
    sql: `SELECT rowid FROM front_entries WHERE start_at >= ? AND start_at < ? AND end_at > ?
      UNION ALL SELECT rowid FROM front_entries INDEXED BY front_entries_long
        WHERE ${IS_LONG_ENTRY} AND end_at > ? AND start_at < ?
      UNION ALL SELECT rowid FROM front_entries INDEXED BY front_entries_open
        WHERE end_at IS NULL AND start_at < ?`,
    params: [at - DAY, at, at, at, at, at],
  };
}

export function readEntriesAcross(session: Session, at: Instant): Promise<ShownEntry[]> {
  const { sql, params } = rowidsAcross(at);
  return readShownEntries(session, `WHERE e.rowid IN (${sql})`, params);
}

/** Primary first, then in the order that they came. */
export function byRoleThenStart(a: ShownEntry, b: ShownEntry): number {
  return Number(b.isPrimary) - Number(a.isPrimary) || a.startAt - b.startAt;
}
