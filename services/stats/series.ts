import { DAY, HOUR } from '@/constants/time';
import type { TimeRange } from '@/types/model';
import type { Series } from '@/types/stats';
import type { Pace } from '@/utils/pace';

import { splitAtClockChanges } from './clock-changes';
import type { Runs } from './runs';

const HOURS = 24;

/**
 * Adds up each series' time in each period and in each hour of the phone's clock. An hour that the
 * clock repeats counts both times. `seriesOf` gives each member's place in `seriesIds`.
 */
export async function sumSeries(
  { members, froms, tos }: Runs,
  periods: TimeRange[],
  seriesIds: Series['memberId'][],
  seriesOf: number[],
  pace: Pace,
): Promise<Series[]> {
  const series = seriesIds.map((memberId) => ({
    memberId,
    byPeriod: periods.map(() => 0),
    byHour: new Array<number>(HOURS).fill(0),
  }));
  // Stretches that adjoin, each within one period and with one setting of the clock.
  const firstFrom = froms[0] ?? Infinity;
  const spans = periods.flatMap(({ from, to }, period) =>
    splitAtClockChanges({ from: Math.max(from, firstFrom), to }).map((span) => ({
      period,
      to: Math.min(span.to, to),
      // A midnight by that clock, at or before the stretch.
      midnight: Math.floor((span.from + span.aheadMs) / DAY) * DAY - span.aheadMs,
    })),
  );

  let first = 0;
  await pace.each(members, (member, run) => {
    let from = froms[run]!;
    const runTo = tos[run]!;
    if (from === runTo) return;
    const { byPeriod, byHour } = series[seriesOf[member]!]!;
    while (spans[first]!.to <= from) first++;
    for (let index = first; from < runTo; index++) {
      const span = spans[index]!;
      const to = runTo < span.to ? runTo : span.to;
      byPeriod[span.period]! += to - from;

      const wholeDays = ((to - from) / DAY) | 0;
      if (wholeDays > 0) for (let hour = 0; hour < HOURS; hour++) byHour[hour]! += wholeDays * HOUR;
      const end = to - span.midnight - wholeDays * DAY;
      for (let at = from - span.midnight, hour = (at / HOUR) | 0; at < end; hour++) {
        const hourEnd = (hour + 1) * HOUR;
        const next = end < hourEnd ? end : hourEnd;
        byHour[hour % HOURS]! += next - at;
        at = next;
      }
      from = to;
    }
  });
  return series;
}
