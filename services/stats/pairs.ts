import type { CoFrontPair, FrontPatterns } from '@/types/stats';
import type { Pace } from '@/utils/pace';

import type { Runs } from './runs';

const MOST_PAIRS = 50;

/** The two who fronted together longest come first. Each pair starts with the one who has more time. */
export async function findPairs(
  { memberIds, members, froms, tos }: Runs,
  durations: number[],
  pace: Pace,
): Promise<Pick<FrontPatterns, 'pairs' | 'pairCount'>> {
  const count = memberIds.length;
  const together = new Map<number, number>();
  // The first `runningCount` are the runs that had not ended when the last one started.
  const running: number[] = [];
  let runningCount = 0;
  await pace.each(members, (member, run) => {
    const from = froms[run]!;
    const to = tos[run]!;
    if (to === from) return;
    let stillRunning = 0;
    for (let index = 0; index < runningCount; index++) {
      const other = running[index]!;
      const otherTo = tos[other]!;
      if (otherTo <= from) continue;
      running[stillRunning++] = other;
      const partner = members[other]!;
      const key = member < partner ? member * count + partner : partner * count + member;
      together.set(key, (together.get(key) ?? 0) + (to < otherTo ? to : otherTo) - from);
    }
    running[stillRunning] = run;
    runningCount = stillRunning + 1;
  });

  // Only those that can be among the longest become objects and are sorted one by one.
  const shortest = Float64Array.from(together.values()).sort().at(-MOST_PAIRS) ?? 0;
  const pairs: CoFrontPair[] = [];
  together.forEach((durationMs, key) => {
    if (durationMs < shortest) return;
    const [one, other] = [Math.floor(key / count), key % count];
    const [first, second] = durations[one]! >= durations[other]! ? [one, other] : [other, one];
    pairs.push({ memberIds: [memberIds[first]!, memberIds[second]!], durationMs });
  });
  pairs.sort((a, b) => b.durationMs - a.durationMs);
  return { pairs: pairs.slice(0, MOST_PAIRS), pairCount: together.size };
}
