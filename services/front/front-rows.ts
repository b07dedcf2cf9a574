import { DAY } from '@/constants/time';
import type { ShownEntry } from '@/types/front';
import type { FrontEntry, Instant } from '@/types/model';
import { AppError } from '@/utils/app-error';
import { shownName } from '@/utils/not-sure';

import type { Session } from '../database/database';
import type { SqlValue } from '../database/driver';
import { IS_LONG_ENTRY } from '../database/schema';

type Text = string | null;
type EntryColumns = [string, string, number, number | null, number, Text, Text];
type MemberColumns = [string, Text, string, Text, Text, number, number, number];

// CROSS JOIN makes SQLite find the entries first and look up only their members.
const SELECT_SHOWN = `
  SELECT e.id, e.member_id, e.start_at, e.end_at, e.is_primary, e.status, e.notes,
    m.name, m.pronouns, m.color, m.photo_uri, m.emoji, m.archived, m.favorite, m.is_custom_front
  FROM front_entries e CROSS JOIN members m ON m.id = e.member_id`;

function toShownEntry(row: [...EntryColumns, ...MemberColumns]): ShownEntry {
  const [id, memberId, startAt, endAt, isPrimary, status, notes, ...member] = row;
  const [name, pronouns, color, photoUri, emoji, archived, favorite, isCustomFront] = member;
  const summary = {
    id: memberId,
    name: shownName(memberId, name),
    pronouns,
    color,
    photoUri,
    emoji,
    archived: archived === 1,
    favorite: favorite === 1,
    isCustomFront: isCustomFront === 1,
  };
  return {
    id,
    memberId,
    startAt,
    endAt,
    isPrimary: isPrimary === 1,
    status,
    notes,
    member: summary,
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

/** The entries that share at least an instant with `from` to `to`, their own end included. */
export function readEntriesWithin(
  session: Session,
  from: Instant,
  to: Instant,
  narrowed: { sql: string; params: SqlValue[] } = { sql: '', params: [] },
): Promise<ShownEntry[]> {
  const { sql, params } = rowidsAcross(from - 1);
  return readShownEntries(
    session,
    `WHERE e.rowid IN (${sql}
       UNION ALL SELECT rowid FROM front_entries WHERE start_at BETWEEN ? AND ?) ${narrowed.sql}`,
    [...params, from - 1, to, ...narrowed.params],
  );
}

/** Primary first, then in the order that they came. */
export function byRoleThenStart(a: ShownEntry, b: ShownEntry): number {
  return Number(b.isPrimary) - Number(a.isPrimary) || a.startAt - b.startAt;
}

export function withoutMember({ member: _, ...entry }: ShownEntry): FrontEntry {
  return entry;
}

export function readEntriesById(session: Session, ids: string[]): Promise<ShownEntry[]> {
  const clauses = 'WHERE e.id IN (SELECT value FROM json_each(?))';
  return readShownEntries(session, clauses, [JSON.stringify(ids)]);
}

export async function requireEntry(session: Session, id: string): Promise<FrontEntry> {
  const [entry] = await readEntriesById(session, [id]);
  if (!entry) throw new AppError('common.errors.notFound');
  return withoutMember(entry);
}
