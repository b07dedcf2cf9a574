import { MINUTE } from '@/constants/time';
import type { Instant } from '@/types/model';
import { firstIndexWhere } from '@/utils/first-index';
import { addToGroup } from '@/utils/group-by';

/** Two apps that record one switch differ by up to this much. */
export const SAME_MOMENT_WITHIN = MINUTE;
/** So that an entry of a few seconds is not covered merely by lying beside another. */
const LARGEST_UNCOVERED_SHARE = 0.1;

export type EntryHere = [id: string, memberId: string, startAt: Instant, endAt: Instant | null];
/** Ended entries that touch or overlap, as one stretch, and the length of all runs before it. */
type Run = { from: Instant; to: Instant; timeBefore: number; entries: EntryHere[] };

function timeUpTo(runs: Run[], instant: Instant): number {
  const run = runs[firstIndexWhere(runs, ({ from }) => from > instant) - 1];
  return run ? run.timeBefore + Math.min(run.to, instant) - run.from : 0;
}

/** The stretches that each member's ended entries here cover. */
export class Coverage {
  private readonly runsOf = new Map<string, Run[]>();

  /** Entries have to come in order of start. */
  add(entry: EntryHere): void {
    const [, memberId, from, to] = entry;
    if (to === null) return;
    const last = this.runsOf.get(memberId)?.at(-1);
    if (!last || from > last.to) {
      const timeBefore = last ? last.timeBefore + last.to - last.from : 0;
      return addToGroup(this.runsOf, memberId, { from, to, timeBefore, entries: [entry] });
    }
    if (to <= last.to) return;
    last.to = to;
    last.entries.push(entry);
  }

  /**
   * Where `[from, to)` is covered, the id of the first entry that covers it. Seconds may be left
   * over: a switch log cuts a front where the role changes, and ends it by another clock.
   */
  coveringEntry(memberId: string | null | undefined, from: Instant, to: Instant): string | null {
    const runs = (memberId && this.runsOf.get(memberId)) || [];
    const uncovered = to - from - (timeUpTo(runs, to) - timeUpTo(runs, from));
    if (uncovered > Math.min(SAME_MOMENT_WITHIN, (to - from) * LARGEST_UNCOVERED_SHARE))
      return null;
    const { entries } = runs[firstIndexWhere(runs, (run) => run.to > from)]!;
    return entries[Math.max(0, firstIndexWhere(entries, (entry) => entry[2] > from) - 1)]![0];
  }
}
