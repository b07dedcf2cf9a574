import { DAY, HOUR, SECOND } from '@/constants/time';
import type { FrontChange, ShownEntry } from '@/types/front';
import type { Instant } from '@/types/model';
import { AppError } from '@/utils/app-error';

import type { Context } from '../context';
import { byRoleThenStart, readShownEntries } from './front-rows';
import type { Session } from '../database/database';
import { readFrontUndo, saveFrontUndo } from '../database/front-undo';
import { frontEntries, IS_LONG_ENTRY } from '../database/schema';

/**
 * When the clock is behind the history by up to this much, a change is recorded just after the
 * history, which keeps it in order. Further ahead, it was the history's clock that was wrong, and
 * following it would file every switch from now on under one instant.
 */
export const CLOCK_SLACK = 2 * HOUR;
/** A second tap this soon on the only fronter is a slip, and must not use up the first's undo. */
export const DOUBLE_TAP = 2 * SECOND;
const RECENT_ENTRIES = 100;

type OpenEntry = [id: string, memberId: string, startAt: Instant, isPrimary: number];

function readOpenEntries(session: Session): Promise<OpenEntry[]> {
  return session.rows<OpenEntry>(
    'SELECT id, member_id, start_at, is_primary FROM front_entries WHERE end_at IS NULL',
  );
}

/** The instant at which to record a change: now, unless the history has already reached it. */
async function changeInstant(
  session: Session,
  now: Instant,
  ending: OpenEntry[],
): Promise<Instant> {
  const limit = now + CLOCK_SLACK;
  const [latest] = await session.rows<[Instant | null]>(
    `SELECT max(at) FROM (
       SELECT coalesce(end_at, start_at) AS at FROM front_entries WHERE start_at BETWEEN ? AND ?
       UNION ALL SELECT end_at FROM front_entries WHERE ${IS_LONG_ENTRY} AND end_at > ?)
     WHERE at <= ?`,
    [now - DAY, limit, now, limit],
  );
  const earliestEnds = ending.map(([, , startAt]) => (startAt <= limit ? startAt + 1 : now));
  return Math.max(now, latest?.[0] ?? now, ...earliestEnds);
}

/** Ends the entries, none with a length of zero or less, and gives the instant of the change. */
async function endEntries(session: Session, now: Instant, ending: OpenEntry[]): Promise<Instant> {
  const at = await changeInstant(session, now, ending);
  for (const [id, , startAt] of ending) {
    await session.rows('UPDATE front_entries SET end_at = ? WHERE id = ?', [
      Math.max(at, startAt + 1),
      id,
    ]);
  }
  return at;
}

type Plan = Pick<FrontChange, 'kind' | 'memberId'> & { ending: OpenEntry[] };

/** Reads the clock when the person acts, not when the change's turn comes. */
function changeFront(
  { db, now, newId }: Context,
  decide: (open: OpenEntry[], now: Instant) => Plan | null,
): Promise<FrontChange | null> {
  const time = now();
  return db.write(async (session) => {
    const plan = decide(await readOpenEntries(session), time);
    if (!plan) return null;
    const { kind, memberId, ending } = plan;
    const at = await endEntries(session, time, ending);
    const change: FrontChange = { id: newId(), kind, memberId, at, endedIds: ending.map(idOf) };
    if (kind === 'switched' || kind === 'joined') {
      change.openedId = newId();
      await session.rows(
        'INSERT INTO front_entries (id, member_id, start_at, is_primary) VALUES (?, ?, ?, ?)',
        [change.openedId, memberId, at, Number(kind === 'switched')],
      );
    }
    await saveFrontUndo(session, change);
    return change;
  });
}

function idOf([id]: OpenEntry): string {
  return id;
}

function entriesOf(open: OpenEntry[], memberId: string): OpenEntry[] {
  return open.filter(([, owner]) => owner === memberId);
}

/** A tap: ends every open entry and opens a primary one. Null when it was a double tap. */
export function switchFront(context: Context, memberId: string): Promise<FrontChange | null> {
  return changeFront(context, (open, now) => {
    const isRepeat = ([, owner, startAt, isPrimary]: OpenEntry): boolean =>
      owner === memberId && isPrimary === 1 && Math.abs(now - startAt) < DOUBLE_TAP;
    if (open.length === 1 && open.every(isRepeat)) return null;
    return { kind: 'switched', memberId, ending: open };
  });
}

/** A long press: adds the member as co-front, or ends their entry if they are fronting. */
export function toggleCoFront(context: Context, memberId: string): Promise<FrontChange | null> {
  return changeFront(context, (open) => {
    const ending = entriesOf(open, memberId);
    return { kind: ending.length > 0 ? 'left' : 'joined', memberId, ending };
  });
}

/** Ends one member's front. Null when they were not fronting. */
export function endFront(context: Context, memberId: string): Promise<FrontChange | null> {
  return changeFront(context, (open) => {
    const ending = entriesOf(open, memberId);
    return ending.length > 0 ? { kind: 'left', memberId, ending } : null;
  });
}

/** Null when nobody was fronting. */
export function endAllFronts(context: Context): Promise<FrontChange | null> {
  return changeFront(context, (open) =>
    open.length > 0 ? { kind: 'endedAll', memberId: null, ending: open } : null,
  );
}

/** Ends the member's open entry, if there is one, as part of a larger change such as archiving. */
export async function endOpenEntry(
  session: Session,
  memberId: string,
  now: Instant,
): Promise<void> {
  await endEntries(session, now, entriesOf(await readOpenEntries(session), memberId));
}

export async function readCurrentFront(session: Session): Promise<ShownEntry[]> {
  return (await readShownEntries(session, 'WHERE e.end_at IS NULL')).sort(byRoleThenStart);
}

/** The open entries, primary first. Imported history can have no primary, or several. */
export function getCurrentFront({ db }: Context): Promise<ShownEntry[]> {
  return db.read(readCurrentFront);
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

/** The change that can still be undone, if any. It outlasts a restart. */
export function getUndoableChange({ db }: Context): Promise<FrontChange | null> {
  return db.read(readFrontUndo);
}

/** Takes back that very change, and refuses if the entries have changed since. */
export function undoFrontChange({ db }: Context, changeId: string): Promise<FrontChange> {
  return db.write(async (session) => {
    const change = await readFrontUndo(session);
    if (change?.id !== changeId) throw new AppError('front.errors.undoOutdated');
    if (change.openedId) {
      await session.rows('DELETE FROM front_entries WHERE id = ?', [change.openedId]);
    }
    for (const id of change.endedIds) {
      await session.rows('UPDATE front_entries SET end_at = NULL WHERE id = ?', [id]);
    }
    if (change.deleted) await session.orm.insert(frontEntries).values(change.deleted);
    return change;
  });
}
