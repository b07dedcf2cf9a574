import type { TimeRange } from '@/types/model';
import type { FrontPatterns, MemberFronts, Series } from '@/types/stats';
import { Pace } from '@/utils/pace';
import { MOST_SERIES, withOwnSeries } from '@/utils/stats-series';

import { splitAtClockChanges, timeByHour } from './hours';
import { findPairs } from './pairs';
import { splitIntoPeriods, timeByPeriod } from './periods';
import type { Run, Runs } from './runs';
import { longestFirst, tallyRuns } from './tally';

const MOST_PAIRS = 50;

/** `range` must hold every run. Shares the thread, since a long range takes a while on a phone. */
export async function findPatterns(found: Runs, range: TimeRange): Promise<FrontPatterns> {
  const pace = new Pace();
  const { memberIds } = found;
  const tally = tallyRuns(found);
  const members = longestFirst(tally);
  const named = withOwnSeries(members);

  const runsBySeries = members.slice(0, MOST_SERIES).map((): Run[] => []);
  const seriesOf = memberIds.map(() => MOST_SERIES - 1);
  named.forEach((member, index) => (seriesOf[member] = index));
  const counts = memberIds.map(() => 0);
  const longest = memberIds.map(() => 0);
  await pace.each(found.runs, (run) => {
    const { member } = run;
    const length = run.to - run.from;
    if (length === 0) return;
    counts[member]!++;
    if (length > longest[member]!) longest[member] = length;
    runsBySeries[seriesOf[member]!]!.push(run);
  });

  const fronts: Record<string, MemberFronts> = {};
  for (const member of members) {
    const count = counts[member]!;
    const averageMs = tally.durations[member]! / count;
    fronts[memberIds[member]!] = { count, averageMs, longestMs: longest[member]! };
  }

  const { unit, periods } = splitIntoPeriods(range);
  const clockSpans = splitAtClockChanges({ from: found.runs[0]?.from ?? range.to, to: range.to });
  const series: Series[] = [];
  for (const [index, runs] of runsBySeries.entries()) {
    series.push({
      memberId: index < named.length ? memberIds[named[index]!]! : null,
      byPeriod: timeByPeriod(runs, periods),
      byHour: timeByHour(runs, clockSpans),
    });
    await pace.breathe();
  }

  const pairs = await findPairs(found, tally.durations, pace);
  return {
    fronts,
    unit,
    periods,
    series,
    pairs: pairs.slice(0, MOST_PAIRS),
    pairCount: pairs.length,
  };
}
