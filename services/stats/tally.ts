import { NOT_SURE_ID } from '@/utils/not-sure';

import type { Runs } from './runs';

/** What a span of time adds to the totals. Tallies of neighbouring spans simply add up. */
export type Tally = {
  switches: number;
  trackedMs: number;
  /** Everyone who fronted, be it for less than a minute. */
  memberIds: string[];
  /** Each member's time, in the order of `memberIds`. */
  durations: number[];
};

export function tallyRuns({ memberIds, members, froms, tos, switches }: Runs): Tally {
  const durations = memberIds.map(() => 0);
  let trackedMs = 0;
  let reached = -Infinity;
  for (let index = 0; index < members.length; index++) {
    const from = froms[index]!;
    const to = tos[index]!;
    durations[members[index]!]! += to - from;
    if (to <= reached) continue;
    trackedMs += to - (from > reached ? from : reached);
    reached = to;
  }
  return { switches, trackedMs, memberIds, durations };
}

export function addTallies(tallies: Tally[]): Tally {
  const sum: Tally = { switches: 0, trackedMs: 0, memberIds: [], durations: [] };
  const places = new Map<string, number>();
  for (const { switches, trackedMs, memberIds, durations } of tallies) {
    sum.switches += switches;
    sum.trackedMs += trackedMs;
    for (let index = 0; index < memberIds.length; index++) {
      const memberId = memberIds[index]!;
      const place = places.get(memberId);
      if (place !== undefined) {
        sum.durations[place]! += durations[index]!;
      } else {
        places.set(memberId, sum.memberIds.push(memberId) - 1);
        sum.durations.push(durations[index]!);
      }
    }
  }
  return sum;
}

/** Places in the tally, longest time first, without "Not sure who". */
export function longestFirst({ memberIds, durations }: Tally): number[] {
  return durations
    .map((_, place) => place)
    .filter((place) => memberIds[place] !== NOT_SURE_ID)
    .sort((a, b) => durations[b]! - durations[a]!);
}
