import type { Instant } from '@/types/model';

import { type Entries, readBegunBefore } from './entries';
import { readThroughPages } from './pages';
import type { Selection } from './selection';
import type { Session } from '../database/database';

/**
 * Unbroken fronts, clipped to the range, in the order that they start. One that only touches the
 * range has no length. Each has the same place in three lists, since 100,000 objects would keep
 * the garbage collector busy.
 */
export type Runs = {
  memberIds: string[];
  /** Places in `memberIds`. */
  members: number[];
  froms: Instant[];
  tos: Instant[];
  switches: number;
};

const LEFT_OUT = -1;

/** Joins each member's touching and overlapping entries. Every statistic is counted from these. */
export async function readRuns(
  session: Session,
  selection: Selection,
  now: Instant,
): Promise<Runs> {
  const { range, scope } = selection;
  const runs: Runs = { memberIds: [], members: [], froms: [], tos: [], switches: 0 };
  if (range.from >= range.to || range.from > now) return runs;

  // An entry that ends just as the range starts decides whether that instant is a switch, and one
  // that starts this very moment is a switch already.
  const starting = { from: range.from - 1, to: Math.min(range.to, now + 1) };
  const end = Math.min(range.to, now);
  const listed = new Set(scope.memberIds);
  const places = new Map<string, number>();
  const latestRuns: number[] = [];
  let lastSwitch = starting.from;

  function placeOf(memberId: string): number {
    if (listed.has(memberId) !== (scope.kind === 'only')) return LEFT_OUT;
    if (!places.has(memberId)) places.set(memberId, runs.memberIds.push(memberId) - 1);
    return places.get(memberId)!;
  }

  function join(entries: Entries, notBefore: Instant): void {
    const { members, froms, tos } = runs;
    const { gaps, lengths } = entries;
    const placesHere = entries.memberIds.map((): number | null => null);
    for (let index = 0, start = 0; index < gaps.length; index++) {
      start += gaps[index]!;
      if (start < notBefore || start >= starting.to) continue;
      const own = entries.members[index]!;
      const member = (placesHere[own] ??= placeOf(entries.memberIds[own]!));
      if (member === LEFT_OUT) continue;
      const reach = start + (lengths[index] ?? Infinity);
      const to = reach < end ? reach : end;
      const latest = latestRuns[member];
      if (latest !== undefined && start <= tos[latest]!) {
        if (to > tos[latest]!) tos[latest] = to;
        continue;
      }
      if (start > lastSwitch) {
        runs.switches++;
        lastSwitch = start;
      }
      const run = members.length;
      latestRuns[member] = run;
      members[run] = member;
      froms[run] = start < range.from ? range.from : start;
      tos[run] = to;
    }
  }

  join(await readBegunBefore(session, starting.from), -Infinity);
  for (const entries of await readThroughPages(session, { ...selection, range: starting }, now)) {
    join(entries, starting.from);
  }
  return runs;
}
