import type { TimeRange } from '@/types/model';
import type { FrontPatterns, MemberFronts } from '@/types/stats';
import type { PlacedGroup } from '@/utils/group-tree';
import { NOT_SURE_ID } from '@/utils/not-sure';
import { Pace } from '@/utils/pace';
import { withOwnSeries } from '@/utils/stats-figures';

import { sumGroupTimes } from './group-times';
import { findPairs } from './pairs';
import { splitIntoPeriods } from './periods';
import type { Runs } from './runs';
import { sumSeries } from './series';
import { longestFirst, tallyRuns } from './tally';

function countFronts(runs: Runs, durations: number[]): Record<string, MemberFronts> {
  const { memberIds, members, froms, tos } = runs;
  const counts = memberIds.map(() => 0);
  const longest = memberIds.map(() => 0);
  for (let run = 0; run < members.length; run++) {
    const length = tos[run]! - froms[run]!;
    const member = members[run]!;
    counts[member]!++;
    if (length > longest[member]!) longest[member] = length;
  }
  const fronts: Record<string, MemberFronts> = {};
  counts.forEach((count, member) => {
    const averageMs = durations[member]! / count;
    fronts[memberIds[member]!] = { count, averageMs, longestMs: longest[member]! };
  });
  return fronts;
}

/** `range` must hold every run. Shares the thread, since a long range takes a while on a phone. */
export async function findPatterns(
  runs: Runs,
  range: TimeRange,
  groups: PlacedGroup[],
): Promise<FrontPatterns> {
  const pace = new Pace();
  const tally = tallyRuns(runs);
  await pace.breathe();
  const fronts = countFronts(runs, tally.durations);

  const members = longestFirst(tally);
  const named = withOwnSeries(members);
  const seriesIds = named.map((member): string | null => runs.memberIds[member]!);
  if (named.length < members.length) seriesIds.push(null);
  if (runs.memberIds.includes(NOT_SURE_ID)) seriesIds.push(NOT_SURE_ID);
  const seriesOf = runs.memberIds.map((id) =>
    seriesIds.indexOf(seriesIds.includes(id) ? id : null),
  );

  const { unit, periods } = splitIntoPeriods(range);
  const series = await sumSeries(runs, periods, seriesIds, seriesOf, pace);
  const pairs = await findPairs(runs, tally.durations, pace);
  const groupTimes = await sumGroupTimes(runs, groups, pace);
  return { fronts, unit, periods, series, groupTimes, ...pairs };
}
