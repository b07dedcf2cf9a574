import type { TimeRange } from '@/types/model';
import type { FrontTotals } from '@/types/stats';
import { sum } from '@/utils/chart-geometry';
import { NOT_SURE_ID } from '@/utils/not-sure';

import { countSpan } from './block-tallies';
import { tileRange, type Tiling } from './blocks';
import type { Selection } from './selection';
import { addTallies, longestFirst, type Tally } from './tally';
import type { Session } from '../database/database';

/** Groups are many and change, and exact figures are seldom asked for, so neither is cached. */
export function tileSelection({ range, scope, step, firstStart, now }: Selection): Tiling {
  const isCached = scope.kind === 'except' && step > 1;
  return isCached ? tileRange(range, firstStart, now) : { blocks: [], edges: [range] };
}

function toTotals(tally: Tally, { range, step, now }: Selection): FrontTotals {
  const { switches, trackedMs, memberIds, durations } = tally;
  const notSureMs = durations[memberIds.indexOf(NOT_SURE_ID)] ?? null;
  const everyonesMs = sum(durations) - (notSureMs ?? 0);
  const steps = Math.floor(Math.min(range.to, now) / step) - Math.floor(range.from / step);
  const members = longestFirst(tally).map((place) => {
    const durationMs = durations[place]!;
    return {
      memberId: memberIds[place]!,
      durationMs,
      share: durationMs && durationMs / everyonesMs,
      presence: durationMs && durationMs / trackedMs,
    };
  });
  const untrackedMs = Math.max(0, steps) * step - trackedMs;
  return { range, switches, trackedMs, untrackedMs, notSureMs, members };
}

/** The blocks' tallies, with what lies beside them counted from its entries. */
export async function addUpTotals(
  session: Session,
  selection: Selection,
  ofBlocks: Tally[],
  edges: TimeRange[],
): Promise<FrontTotals> {
  const tallies = [...ofBlocks];
  for (const edge of edges) tallies.push(await countSpan(session, selection, edge));
  return toTotals(addTallies(tallies), selection);
}
