import type { Instant } from '@/types/model';
import type { FrontPatterns, FrontTotals, MemberFrontSummary, StatsQuery } from '@/types/stats';
import { dayAround } from '@/utils/history-days';
import { Pace } from '@/utils/pace';
import { RANGE_PRESETS, rangeOf } from '@/utils/stats-ranges';

import type { Context } from '../context';
import { tileRange } from './blocks';
import { findMissingPages, keepPages } from './pages';
import { findPatterns } from './patterns';
import { readRuns } from './runs';
import { readSelection } from './selection';
import { startCounting } from './totals';

// docs/statistics.md defines each figure.

/** Readies a range whose every entry is about to be read. */
async function preparePages({ db, now }: Context, query: StatsQuery): Promise<void> {
  const time = now();
  const missing = await db.read(async (session) =>
    findMissingPages(session, await readSelection(session, query, time), time),
  );
  // On a full disk the entries are read from their rows.
  await keepPages(db, missing).catch(() => undefined);
}

/** Time, share, presence and switches. Its cost hardly grows with the length of the range. */
export async function getFrontTotals(context: Context, query: StatsQuery): Promise<FrontTotals> {
  const { db, now } = context;
  if (query.groupId) await preparePages(context, query);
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
  context: Context,
  query: StatsQuery,
): Promise<FrontPatterns> {
  const { db, now } = context;
  await preparePages(context, query);
  const time = now();
  const { range, runs } = await db.read(async (session) => {
    const selection = await readSelection(session, query, time);
    return { range: selection.range, runs: await readRuns(session, selection, time) };
  });
  // Days that have not begun get no column.
  return findPatterns(runs, { from: range.from, to: Math.min(range.to, dayAround(time).to) });
}

/** Does ahead, a block at a time, what the first look at each preset range would have to. */
export async function prepareStatistics(context: Context): Promise<void> {
  const pace = new Pace();
  const time = context.now();
  const allTime = rangeOf('all', time);
  await preparePages(context, allTime);
  const { range, firstStart } = await context.db.read((session) =>
    readSelection(session, allTime, time),
  );
  const { blocks } = tileRange(range, firstStart, time);
  for (const query of [...blocks, ...RANGE_PRESETS.map((preset) => rangeOf(preset, time))]) {
    await getFrontTotals(context, query);
    await pace.breathe();
  }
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
