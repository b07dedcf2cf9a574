import { DAY, HOUR, SECOND } from '@/constants/time';
import type { FrontChange, Fronter, ShownEntry } from '@/types/front';
import type { FrontEntry, Instant } from '@/types/model';
import { edgesOf } from '@/utils/entry-rules';

import type { Context } from '../context';
import { byRoleThenStart, readEntriesWithin, readShownEntries, withoutMember } from './front-rows';
import { storeChange } from './front-undo';
import { admitFronters } from './fronters';
import { rewriteEntries } from './rewrite-entries';
import type { Session } from '../database/database';
import { IS_LONG_ENTRY } from '../database/schema';

/**
 * When the clock is behind the history by up to this much, a change is recorded just after the
 * history, which keeps it in order. Further ahead, it was the history's clock that was wrong, and
 * following it would file every switch from now on under one instant.
 */
const CLOCK_SLACK = 2 * HOUR;
/** A second tap this soon on the only fronter is a slip, and must not use up the first's undo. */
const DOUBLE_TAP = 2 * SECOND;
const RECENT_ENTRIES = 100;

export async function readCurrentFront(session: Session): Promise<ShownEntry[]> {
  return (await readShownEntries(session, 'WHERE e.end_at IS NULL')).sort(byRoleThenStart);
}

async function readOpenEntries(session: Session): Promise<FrontEntry[]> {
  return (await readCurrentFront(session)).map(withoutMember);
}

/** The instant at which to record a change: now, unless the history has already reached it. */
async function changeInstant(
  session: Session,
  now: Instant,
  ending: FrontEntry[],
): Promise<Instant> {
  const limit = now + CLOCK_SLACK;
  const [[latest] = []] = await session.rows<[Instant | null]>(
    `SELECT max(at) FROM (
       SELECT coalesce(end_at, start_at) AS at FROM front_entries WHERE start_at BETWEEN ? AND ?
       UNION ALL SELECT end_at FROM front_entries WHERE ${IS_LONG_ENTRY} AND end_at > ?)
     WHERE at <= ?`,
    [now - DAY, limit, now, limit],
  );
  const earliestEnds = ending.map(({ startAt }) => (startAt <= limit ? startAt + 1 : now));
  return Math.max(now, latest ?? now, ...earliestEnds);
}

/** No entry ends with a length of zero or less. */
function endedAt(at: Instant, entry: FrontEntry): FrontEntry {
  return { ...entry, endAt: Math.max(at, entry.startAt + 1) };
}

type Switch = Pick<FrontChange, 'kind' | 'memberIds'> & {
  ending: FrontEntry[];
  starting?: (Fronter & Partial<Pick<FrontEntry, 'status' | 'notes'>>)[];
};

/** Reads the clock when the person acts, not when the change's turn comes. */
function changeFront(
  { db, now, newId }: Context,
  decide: (open: FrontEntry[], now: Instant) => Switch | null,
): Promise<FrontChange | null> {
  const time = now();
  return db.write(async (session) => {
    const open = await readOpenEntries(session);
    const decided = decide(open, time);
    if (!decided) return null;
    const { kind, memberIds, ending, starting = [] } = decided;
    if (ending.length + starting.length === 0) return null;

    const at = await changeInstant(session, time, ending);
    const blank = { startAt: at, endAt: null, status: null, notes: null };
    const opened = starting.map((fronter) => ({ id: newId(), ...blank, ...fronter }));
    await admitFronters(session, opened, time);
    const ended = ending.map((entry) => {
      const handsOnNotes = opened.some((next) => next.memberId === entry.memberId && next.notes);
      return endedAt(at, handsOnNotes ? { ...entry, notes: null } : entry);
    });
    const after = [...ended, ...opened];
    return storeChange(session, { id: newId(), kind, memberIds, at, before: ending, after }, open);
  });
}

function entriesOf(open: FrontEntry[], memberId: string): FrontEntry[] {
  return open.filter((entry) => entry.memberId === memberId);
}

/** A tap: ends every open entry and opens a primary one. Null when it was a double tap. */
export function switchFront(context: Context, memberId: string): Promise<FrontChange | null> {
  return changeFront(context, (open, now) => {
    const isRepeat = (entry: FrontEntry): boolean =>
      entry.memberId === memberId && entry.isPrimary && Math.abs(now - entry.startAt) < DOUBLE_TAP;
    if (open.length === 1 && open.every(isRepeat)) return null;
    const starting = [{ memberId, isPrimary: true }];
    return { kind: 'switched', memberIds: [memberId], ending: open, starting };
  });
}

/** A long press: adds the member as co-front, or ends their entry if they are fronting. */
export function toggleCoFront(context: Context, memberId: string): Promise<FrontChange | null> {
  return changeFront(context, (open) => {
    const ending = entriesOf(open, memberId);
    const memberIds = [memberId];
    return ending.length > 0
      ? { kind: 'left', memberIds, ending }
      : { kind: 'joined', memberIds, ending, starting: [{ memberId, isPrimary: false }] };
  });
}

/**
 * Makes these the whole front, as one change. Whoever stays in their role runs on, and whoever
 * changes role takes their status and notes along. Null when the front is that already.
 */
export function setFront(context: Context, fronters: Fronter[]): Promise<FrontChange | null> {
  const isAmong = (others: Fronter[], { memberId, isPrimary }: Fronter): boolean =>
    others.some((other) => other.memberId === memberId && other.isPrimary === isPrimary);
  return changeFront(context, (open) => ({
    kind: fronters.length > 0 ? 'set' : 'endedAll',
    memberIds: fronters.map(({ memberId }) => memberId),
    ending: open.filter((entry) => !isAmong(fronters, entry)),
    starting: fronters
      .filter((fronter) => !isAmong(open, fronter))
      .map(({ memberId, isPrimary }) => {
        const { status = null, notes = null } = entriesOf(open, memberId)[0] ?? {};
        return { memberId, isPrimary, status, notes };
      }),
  }));
}

/** Ends one member's front. Null when they were not fronting. */
export function endFront(context: Context, memberId: string): Promise<FrontChange | null> {
  return changeFront(context, (open) => ({
    kind: 'left',
    memberIds: [memberId],
    ending: entriesOf(open, memberId),
  }));
}

/** Null when nobody was fronting. */
export function endAllFronts(context: Context): Promise<FrontChange | null> {
  return setFront(context, []);
}

/** Ends the member's open entry, if there is one, as part of a larger change such as archiving. */
export async function endOpenEntry(
  session: Session,
  memberId: string,
  now: Instant,
): Promise<void> {
  const before = entriesOf(await readOpenEntries(session), memberId);
  const at = await changeInstant(session, now, before);
  await rewriteEntries(session, { before, after: before.map((entry) => endedAt(at, entry)) });
}

/** The open entries, primary first. Imported history can have no primary, or several. */
export function getCurrentFront({ db }: Context): Promise<ShownEntry[]> {
  return db.read(readCurrentFront);
}

/** When someone last came or went. Null before the first entry. */
export function getLatestSwitch({ db, now }: Context): Promise<Instant | null> {
  const limit = now() + CLOCK_SLACK;
  return db.read(async (session) => {
    const [[lastStart] = []] = await session.rows<[Instant]>(
      'SELECT start_at FROM front_entries WHERE start_at <= ? ORDER BY start_at DESC LIMIT 1',
      [limit],
    );
    if (lastStart === undefined) return null;
    const edges = (await readEntriesWithin(session, lastStart, limit)).flatMap(edgesOf);
    return Math.max(...edges.filter((edge) => edge <= limit));
  });
}

/** Who fronted lately, latest first, each once. It looks only at the newest entries. */
export async function listRecentFronterIds({ db }: Context): Promise<string[]> {
  const rows = await db.read((session) =>
    session.rows<[string]>(
      `SELECT member_id
       FROM (SELECT member_id, start_at FROM front_entries ORDER BY start_at DESC LIMIT ?)
       GROUP BY member_id ORDER BY max(start_at) DESC`,
      [RECENT_ENTRIES],
    ),
  );
  return rows.map(([memberId]) => memberId);
}
