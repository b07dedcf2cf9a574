import type { Instant } from '@/types/model';

import type { Session } from '../database/database';

import { readBegunBefore } from './entries';
import { readThroughPages } from './pages';
import type { Selection } from './selection';

/** An unbroken front, clipped to the range. `member` is a place in `memberIds`. */
export type Run = { member: number; from: Instant; to: Instant };

export type Runs = {
  memberIds: string[];
  /** In the order that they start. One that only touches the range has no length. */
  runs: Run[];
  switches: number;
};

/** Joins each member's touching and overlapping entries. Every statistic is counted from these. */
export async function readRuns(
  session: Session,
  selection: Selection,
  now: Instant,
): Promise<Runs> {
  const { range, scope } = selection;
  const found: Runs = { memberIds: [], runs: [], switches: 0 };
  if (range.from >= range.to || range.from > now) return found;

  // An entry that ends just as the range starts decides whether that instant is a switch, and one
  // that starts this very moment is a switch already.
  const starting = { from: range.from - 1, to: Math.min(range.to, now + 1) };
  const end = Math.min(range.to, now);
  const parts = [
    await readBegunBefore(session, starting.from, scope),
    ...(await readThroughPages(session, { ...selection, range: starting }, now)),
  ];
  const latestRuns = new Map<string, Run>();
  let lastSwitch = starting.from;
  for (const [memberIds, starts, lengths] of parts) {
    for (let index = 0; index < starts.length; index++) {
      const memberId = memberIds[index] as string;
      const start = starts[index] as Instant;
      const reach = start + (lengths[index] ?? Infinity);
      const to = reach < end ? reach : end;
      const latest = latestRuns.get(memberId);
      if (latest !== undefined && start <= latest.to) {
        if (to > latest.to) latest.to = to;
        continue;
      }
      if (start > lastSwitch) {
        found.switches++;
        lastSwitch = start;
      }
      const member = latest === undefined ? found.memberIds.push(memberId) - 1 : latest.member;
      const run = { member, from: start < range.from ? range.from : start, to };
      latestRuns.set(memberId, run);
      found.runs.push(run);
    }
  }
  return found;
}
