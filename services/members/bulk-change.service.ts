import type { Instant } from '@/types/model';

import type { Context } from '../context';
import { addToGroups, removeFromGroups } from './membership';
import type { Session } from '../database/database';
import { endOpenEntry, readCurrentFront } from '../front/front.service';

export type BulkAction =
  { set: 'archived' | 'favorite'; to: boolean } | { set: 'group'; groupId: string; to: boolean };

/** What an action did, with all that is needed to take it back. */
export type BulkChange = {
  action: BulkAction;
  /** Those who were not so already. */
  memberIds: string[];
  /** The fronts that archiving ended. */
  endedIds: string[];
  /** The state in which it left the history. */
  historyMark: string;
};

async function apply(session: Session, memberIds: string[], action: BulkAction): Promise<string[]> {
  if (action.set === 'group') {
    return (action.to ? addToGroups : removeFromGroups)(session, [action.groupId], memberIds);
  }
  const column = action.set === 'archived' ? 'archived' : 'favorite';
  const changed = await session.rows<[string]>(
    `UPDATE members SET ${column} = NOT ${column}
     WHERE ${column} <> ? AND id IN (SELECT value FROM json_each(?)) RETURNING id`,
    [Number(action.to), JSON.stringify(memberIds)],
  );
  return changed.flat();
}

/** Differs once a front has begun or ended, or one of these entries has been moved or deleted. */
async function markHistory({ rows }: Session, entryIds: string[]): Promise<string> {
  const entries = await rows(
    `SELECT id, member_id, start_at, end_at FROM front_entries WHERE end_at IS NULL
     UNION SELECT id, member_id, start_at, end_at FROM front_entries
     WHERE id IN (SELECT value FROM json_each(?))
       OR start_at = (SELECT max(start_at) FROM front_entries)
     ORDER BY id`,
    [JSON.stringify(entryIds)],
  );
  return JSON.stringify(entries);
}

async function endFrontsOf(session: Session, memberIds: string[], now: Instant): Promise<string[]> {
  const leaving = new Set(memberIds);
  const ending = (await readCurrentFront(session)).filter(({ memberId }) => leaving.has(memberId));
  for (const { memberId } of ending) await endOpenEntry(session, memberId, now);
  return ending.map(({ id }) => id);
}

/** Does one thing to any number of members, all or none. Archiving ends their fronts. */
export function changeMembers(
  { db, now }: Context,
  chosenIds: string[],
  action: BulkAction,
): Promise<BulkChange> {
  const time = now();
  return db.write(async (session) => {
    const memberIds = await apply(session, chosenIds, action);
    const isArchiving = action.set === 'archived' && action.to;
    const endedIds = isArchiving ? await endFrontsOf(session, chosenIds, time) : [];
    return { action, memberIds, endedIds, historyMark: await markHistory(session, endedIds) };
  });
}

/** The fronts that archiving ended run on, unless the front has changed since. */
export function undoBulkChange({ db, now }: Context, change: BulkChange): Promise<void> {
  const { action, memberIds, endedIds, historyMark } = change;
  const time = now();
  return db.write(async (session) => {
    await apply(session, memberIds, { ...action, to: !action.to });
    if (action.set === 'archived' && !action.to) await endFrontsOf(session, memberIds, time);
    if (endedIds.length === 0 || (await markHistory(session, endedIds)) !== historyMark) return;
    await session.rows(
      'UPDATE front_entries SET end_at = NULL WHERE id IN (SELECT value FROM json_each(?))',
      [JSON.stringify(endedIds)],
    );
  });
}
