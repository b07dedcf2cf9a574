import type { Instant, TimeRange } from '@/types/model';
import type { FrontTotals, StatsQuery } from '@/types/stats';

import { tileRange } from './blocks';
import { keep, readKept } from './kept';
import { readRuns } from './runs';
import { readSelection } from './selection';
import { addTallies, longestFirst, type Tally, tallyRuns } from './tally';
import type { Session } from '../database/database';

function toTotals(tally: Tally, range: TimeRange, now: Instant): FrontTotals {
  const { switches, trackedMs, memberIds, durations } = tally;
  const sum = durations.reduce((total, duration) => total + duration, 0);
  const passedMs = Math.max(0, Math.min(range.to, now) - range.from);
  const members = longestFirst(tally).map((place) => {
    const durationMs = durations[place]!;
    const [share, presence] = [durationMs / sum, durationMs / trackedMs];
    return { memberId: memberIds[place]!, durationMs, share, presence };
  });
  return { range, switches, trackedMs, untrackedMs: passedMs - trackedMs, members };
}

type Counting = {
  /** Whether some block has to be counted from its entries. */
  hasNewBlocks: boolean;
  /** With `keep`, which needs a transaction, the new blocks are stored for next time. */
  finish(options?: { keep: boolean }): Promise<FrontTotals>;
};

/** Finds out what is kept already. Finish within the same turn with the database. */
export async function startCounting(
  session: Session,
  query: StatsQuery,
  now: Instant,
): Promise<Counting> {
  const { range, scope, firstStart } = await readSelection(session, query, now);
  // Groups are many and change, so theirs are always counted from the entries.
  const { blocks, edges } =
    scope.kind === 'except' ? tileRange(range, firstStart, now) : { blocks: [], edges: [range] };
  const kept = await readKept<Tally>(session, blocks, scope.memberIds);
  const newBlocks = blocks.filter((_, index) => !kept[index]);
  const count = async (span: TimeRange): Promise<Tally> =>
    tallyRuns(await readRuns(session, { range: span, scope, firstStart }, now));

  return {
    hasNewBlocks: newBlocks.length > 0,
    async finish(options) {
      const counted = [];
      for (const block of newBlocks) counted.push({ block, value: await count(block) });
      if (options?.keep) await keep(session, counted, scope.memberIds);

      const tallies = [...kept.filter((tally) => !!tally), ...counted.map(({ value }) => value)];
      for (const edge of edges) tallies.push(await count(edge));
      return toTotals(addTallies(tallies), range, now);
    },
  };
}
