import type { Instant } from '@/types/model';
import type { FrontPatterns, FrontTotals, MemberFrontSummary, StatsQuery } from '@/types/stats';
import { dayAround } from '@/utils/history-days';

import type { Context } from './device/context';
import { findPatterns } from './stats/patterns';
import { readRuns } from './stats/runs';
import { readSelection } from './stats/selection';
import { startCounting } from './stats/totals';

// docs/statistics.md defines each figure.

/** Time, share, presence and switches. Its cost hardly grows with the length of the range. */
export async function getFrontTotals(
  { db, now }: Context,
  query: StatsQuery,
): Promise<FrontTotals> {
  const time = now();
  const fromKept = await db.read(async (session) => {
    const counting = await startCounting(session, query, time);
    return counting.hasNewBlocks ? null : counting.finish();
  });
  if (fromKept) return fromKept;

  try {
    return await db.write(async (session) =>
      (await startCounting(session, query, time)).finish({ keep: true }),
    );
  } catch {
    // On a full disk nothing can be kept, but everything can still be counted.
    return db.read(async (session) => (await startCounting(session, query, time)).finish());
  }
}

/** Each member's fronts and the charts, which are counted from every entry of the range. */
export async function getFrontPatterns(
  { db, now }: Context,
  query: StatsQuery,
): Promise<FrontPatterns> {
  const time = now();
  const { range, runs } = await db.read(async (session) => {
    const { range, scope } = await readSelection(session, query, time);
    return { range, runs: await readRuns(session, range, scope, time) };
  });
  // Days that have not begun get no column.
  return findPatterns(runs, { from: range.from, to: Math.min(range.to, dayAround(time).to) });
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
