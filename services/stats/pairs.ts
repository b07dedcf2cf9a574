import type { CoFrontPair } from '@/types/stats';
import type { Pace } from '@/utils/pace';

import type { Run, Runs } from './runs';

/** Every two who fronted at the same time, longest together first. Each starts with the one who has more time. */
export async function findPairs(
  { memberIds, runs }: Runs,
  durations: number[],
  pace: Pace,
): Promise<CoFrontPair[]> {
  const count = memberIds.length;
  const together = new Map<number, number>();
  const running: Run[] = [];
  await pace.each(runs, (run) => {
    if (run.to === run.from) return;
    let stillRunning = 0;
    for (let index = 0; index < running.length; index++) {
      const other = running[index]!;
      if (other.to <= run.from) continue;
      running[stillRunning++] = other;
      const key = Math.min(run.member, other.member) * count + Math.max(run.member, other.member);
      together.set(key, (together.get(key) ?? 0) + Math.min(run.to, other.to) - run.from);
    }
    running[stillRunning] = run;
    running.length = stillRunning + 1;
  });

  const pairs: CoFrontPair[] = [];
  together.forEach((durationMs, key) => {
    const [one, other] = [Math.floor(key / count), key % count];
    const [first, second] = durations[one]! >= durations[other]! ? [one, other] : [other, one];
    pairs.push({ memberIds: [memberIds[first]!, memberIds[second]!], durationMs });
  });
  return pairs.sort((a, b) => b.durationMs - a.durationMs);
}
