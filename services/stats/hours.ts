import { DAY, HOUR, MINUTE } from '@/constants/time';
import type { Instant, TimeRange } from '@/types/model';

import { cutRuns } from './periods';
import type { Run } from './runs';

const HOURS = 24;
// No zone changes its clocks and changes them back within this.
const LOOK_AHEAD = 6 * DAY;

/** A span in which the phone's clock stays the same amount ahead of UTC. */
export type ClockSpan = TimeRange & { aheadMs: number };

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

/** Time in each hour of the phone's clock. An hour that the clock repeats counts both times. */
export function timeByHour(runs: Run[], spans: ClockSpan[]): number[] {
  const times = new Array<number>(HOURS).fill(0);
  let wholeDays = 0;
  cutRuns(runs, spans, (span, from, to) => {
    const rest = (to - from) % DAY;
    wholeDays += (to - from - rest) / DAY;
    // Adding a day first keeps the remainder positive before 1970.
    const start = (((from + spans[span]!.aheadMs) % DAY) + DAY) % DAY;
    const end = start + rest;
    for (let at = start, hour = (start / HOUR) | 0; at < end; hour++) {
      const next = end < (hour + 1) * HOUR ? end : (hour + 1) * HOUR;
      times[hour % HOURS]! += next - at;
      at = next;
    }
  });
  return times.map((time) => time + wholeDays * HOUR);
}
