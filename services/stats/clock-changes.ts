import { DAY, MINUTE } from '@/constants/time';
import type { Instant, TimeRange } from '@/types/model';

// No zone changes its clocks and changes them back within this.
const LOOK_AHEAD = 6 * DAY;

/** A span in which the phone's clock stays the same amount ahead of UTC. */
type ClockSpan = TimeRange & { aheadMs: number };

const aheadAt = (at: Instant): number => -new Date(at).getTimezoneOffset() * MINUTE;

export function splitAtClockChanges(range: TimeRange): ClockSpan[] {
  const spans: ClockSpan[] = [];
  for (let from = range.from; from < range.to;) {
    const aheadMs = aheadAt(from);
    let same = from;
    while (same < range.to && aheadAt(same + LOOK_AHEAD) === aheadMs) same += LOOK_AHEAD;
    let to = same + LOOK_AHEAD;
    while (to - same > 1) {
      const middle = Math.floor((same + to) / 2);
      if (aheadAt(middle) === aheadMs) same = middle;
      else to = middle;
    }
    spans.push({ from, to, aheadMs });
    from = to;
  }
  return spans;
}
