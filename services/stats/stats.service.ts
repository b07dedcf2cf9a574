import type { Instant } from '@/types/model';
import {
  type FrontPatterns,
  type FrontTotals,
  type MemberFrontSummary,
  RANGE_PRESETS,
  type StatsQuery,
} from '@/types/stats';
import { dayAround } from '@/utils/history-days';
import { rangeOf } from '@/utils/stats-ranges';

import type { Context } from '../context';
import { cacheBlocks, tallyBlocks } from './block-tallies';
import { groupsToCompare } from './group-times';
import { findPatterns } from './patterns';
import { joinIntoRuns, readPackedEntries } from './runs';
import { readSelection } from './selection';
import { readTallies } from './tally-cache';
import { addUpTotals, tileSelection } from './totals';
import { listGroups } from '../members/group.service';

// docs/statistics.md defines each figure, and docs/maintainers/statistics.md says how it is counted.

/** Time, share, presence and switches. Its cost hardly grows with the length of the range. */
export async function getFrontTotals(
  { db, now }: Context,
  query: StatsQuery,
): Promise<FrontTotals> {
  const time = now();
  const first = await db.read(async (session) => {
    const selection = await readSelection(session, query, time);
    const { blocks, edges } = tileSelection(selection);
    const cached = await readTallies(session, blocks, selection.scope);
    if (cached.every((tally) => tally !== undefined)) {
      return { totals: await addUpTotals(session, selection, cached, edges) };
    }
    return { selection, missing: blocks.filter((_, index) => !cached[index]) };
  });
  if (first.totals) return first.totals;

  // On a full disk nothing can be cached, but everything can still be counted.
  await cacheBlocks(db, first.selection, first.missing).catch(() => undefined);
  // Entries may have changed between those turns, so the answer comes from a single one.
  return db.read(async (session) => {
    const selection = await readSelection(session, query, now());
    const { blocks, edges } = tileSelection(selection);
    return addUpTotals(session, selection, await tallyBlocks(session, selection, blocks), edges);
  });
}

/** Each member's fronts, the groups and the charts, which need every entry of the range. */
export async function getFrontPatterns(
  context: Context,
  query: StatsQuery,
): Promise<FrontPatterns> {
  const groups = groupsToCompare(await listGroups(context), query.groupId);
  const { selection, entries } = await context.db.read(async (session) => {
    const selection = await readSelection(session, query, context.now());
    return { selection, entries: await readPackedEntries(session, selection) };
  });
  const { range, now } = selection;
  // Days that have not begun get no column.
  const begun = { from: range.from, to: Math.min(range.to, dayAround(now).to) };
  return findPatterns(joinIntoRuns(entries, selection), begun, groups);
}

/** Caches ahead, in short turns, what the first look at each preset range would have to count. */
export async function prepareStatistics(context: Context): Promise<void> {
  for (const preset of RANGE_PRESETS) await getFrontTotals(context, rangeOf(preset, context.now()));
}

export async function getMemberFrontSummary(
  context: Context,
  memberId: string,
): Promise<MemberFrontSummary> {
  const time = context.now();
  const [latest] = await context.db.read(({ rows }) =>
    rows<[Instant | null]>(
      'SELECT max(coalesce(end_at, ?)) FROM front_entries WHERE member_id = ? AND start_at <= ?',
      [time + 1, memberId, time],
    ),
  );
  const reach = latest?.[0] ?? null;
  if (reach === null) return { isFronting: false, lastFrontedAt: null, totalMs: 0 };

  const { members } = await getFrontTotals(context, { from: null, to: time });
  return {
    isFronting: reach > time,
    lastFrontedAt: Math.min(reach, time),
    totalMs: members.find((member) => member.memberId === memberId)?.durationMs ?? 0,
  };
}
