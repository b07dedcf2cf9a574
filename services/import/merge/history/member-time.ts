import type { TimeRange } from '@/types/model';
import { firstIndexWhere } from '@/utils/first-index';

import type { EntryHere } from './entry-here';
import { ALLOWANCE, isSameSpan, lengthOf, overlapOf, subtract, toRuns } from './spans';

// However many entries overlap one of the file, only this many are weighed.
const MOST_WEIGHED = 8;

/** The time that one member has here. */
export class MemberTime {
  private readonly entries: EntryHere[];
  /** For each entry, the latest end among it and those before it. */
  private readonly reach: number[] = [];
  private readonly ofSameSource: TimeRange[];
  private readonly ofOthers: TimeRange[];

  constructor(entries: EntryHere[]) {
    this.entries = entries
      .filter(({ state }) => state !== 'released')
      .sort((a, b) => a.from - b.from);
    for (const { to } of this.entries) this.reach.push(Math.max(to, this.reach.at(-1) ?? to));
    this.ofSameSource = toRuns(this.entries.filter(({ isSameSource }) => isSameSource));
    this.ofOthers = toRuns(this.entries.filter(({ isSameSource }) => !isSameSource));
  }

  /** What they do not have of the span. A scrap beside another app's time is the two disagreeing. */
  missingOf(span: TimeRange): TimeRange[] {
    return subtract(span, this.ofSameSource).flatMap((part) =>
      subtract(part, this.ofOthers).filter(
        (rest) => isSameSpan(rest, part) || lengthOf(rest) > ALLOWANCE,
      ),
    );
  }

  /** The entry that has most of the span. */
  entryCovering(span: TimeRange): EntryHere | undefined {
    const first = firstIndexWhere(this.reach, (to) => to > span.from);
    let best: EntryHere | undefined;
    for (const entry of this.entries.slice(first, first + MOST_WEIGHED)) {
      if (overlapOf(entry, span) > (best ? overlapOf(best, span) : 0)) best = entry;
    }
    return best;
  }
}
