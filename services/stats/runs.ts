import type { Instant } from '@/types/model';

import type { Selection } from './selection';
import { readColumns } from '../database/columns';
import type { Session } from '../database/database';
import { rowidsAcross } from '../front/front-rows';

// Both types keep a list for each field, with an item's values at the same place in all of them:
// 100,000 objects would keep the garbage collector busy.

/** Those that began before the range come first, then the rest by their start. */
export type PackedEntries = {
  memberIds: string[];
  starts: Instant[];
  /** An open entry has none. */
  lengths: (number | null)[];
};

/** Unbroken fronts, clipped to the range and rounded to the step, in the order that they start. */
export type Runs = {
  /** Everyone who has a run, once. */
  memberIds: string[];
  /** Places in `memberIds`. */
  members: number[];
  froms: Instant[];
  tos: Instant[];
  switches: number;
};

/** The selection's entries, in one statement. */
export async function readPackedEntries(
  session: Session,
  { range, scope, now }: Selection,
): Promise<PackedEntries> {
  if (range.from >= range.to || range.from > now) return { memberIds: [], starts: [], lengths: [] };
  // An entry that ends just as the range starts decides whether that instant is a switch, and one
  // that starts this very moment is a switch already.
  const [from, to] = [range.from - 1, Math.min(range.to, now + 1)];
  const across = rowidsAcross(from);
  const isEveryone = scope.kind === 'except' && scope.memberIds.length === 0;
  // A group's entries are found by member and then sorted. For nearly everyone's, the plus keeps
  // SQLite to the index by start, which needs no sorting.
  const inScope = isEveryone
    ? ''
    : `AND ${scope.kind === 'only' ? 'member_id IN' : '+member_id NOT IN'} (SELECT value FROM json_each(?))`;
  const listed = isEveryone ? [] : [JSON.stringify(scope.memberIds)];

  const [memberIds, starts, lengths] = await readColumns<[string[], Instant[], (number | null)[]]>(
    session,
    ['member_id', 'start_at', 'end_at - start_at'],
    [
      `front_entries WHERE rowid IN (${across.sql}) ${inScope}`,
      `(SELECT member_id, start_at, end_at FROM front_entries
        WHERE start_at >= ? AND start_at < ? ${inScope} ORDER BY start_at)`,
    ],
    [...across.params, ...listed, from, to, ...listed],
  );
  return { memberIds, starts, lengths };
}

const NONE = -1;

/** How far a member's entries so far reach, their latest run, and their place in `memberIds`. */
type Progress = { reach: Instant; run: number; place: number };

/**
 * Joins each member's touching and overlapping entries. Every statistic is counted from these, so
 * a change in how they are made needs a new `COUNTING_RULE` in `tally-cache.ts`.
 */
export function joinIntoRuns(
  { memberIds, starts, lengths }: PackedEntries,
  { range, step, now }: Selection,
): Runs {
  const runs: Runs = { memberIds: [], members: [], froms: [], tos: [], switches: 0 };
  const { members, froms, tos } = runs;
  const { floor } = Math;
  const [begin, end] = [range.from, Math.min(range.to, now)];
  const progressOf = new Map<string, Progress>();
  let lastSwitch = begin - 1;

  for (let index = 0; index < starts.length; index++) {
    const memberId = memberIds[index]!;
    const start = starts[index]!;
    const reach = start + (lengths[index] ?? Infinity);
    let own = progressOf.get(memberId);
    if (!own) progressOf.set(memberId, (own = { reach: -Infinity, run: NONE, place: NONE }));

    if (start > own.reach) {
      own.run = NONE;
      if (start > lastSwitch) {
        runs.switches++;
        lastSwitch = start;
      }
    }
    if (reach <= own.reach) continue;
    own.reach = reach;

    const from = start > begin ? start : begin;
    const to = reach < end ? reach : end;
    if (to <= from) continue;
    if (own.run === NONE) {
      if (own.place === NONE) own.place = runs.memberIds.push(memberId) - 1;
      own.run = members.length;
      members[own.run] = own.place;
      froms[own.run] = floor(from / step) * step;
    }
    tos[own.run] = floor(to / step) * step;
  }
  return runs;
}
