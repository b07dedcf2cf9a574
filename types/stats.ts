import type { Instant, TimeRange } from './model';

export type StatsQuery = {
  /** Null starts where the history does. */
  from: Instant | null;
  to: Instant;
  /** Counts this group and its subgroups as if nobody else had fronted. */
  groupId?: string | null;
  withoutCustomFronts?: boolean;
};

export type MemberTotal = {
  memberId: string;
  durationMs: number;
  /** Of the sum of every member's time, from 0 to 1. */
  share: number;
  /** Of the tracked time, from 0 to 1. */
  presence: number;
};

/** The figures that the screen shows first. */
export type FrontTotals = {
  /** The range asked for, with its start filled in. */
  range: TimeRange;
  switches: number;
  trackedMs: number;
  /** The part of the range that has passed with nobody fronting. */
  untrackedMs: number;
  /** Those who fronted, longest time first. */
  members: MemberTotal[];
};

export type MemberFronts = { count: number; averageMs: number; longestMs: number };

export type PeriodUnit = 'day' | 'week' | 'month' | 'year';

/** One member's time, or with a null id that of all who have no series of their own. */
export type Series = { memberId: string | null; byPeriod: number[]; byHour: number[] };

export type CoFrontPair = { memberIds: [string, string]; durationMs: number };

/** The figures that need every front of the range. */
export type FrontPatterns = {
  fronts: Record<string, MemberFronts>;
  unit: PeriodUnit;
  periods: TimeRange[];
  series: Series[];
  /** The pairs who fronted together longest, out of `pairCount`. */
  pairs: CoFrontPair[];
  pairCount: number;
};

export type MemberFrontSummary = {
  isFronting: boolean;
  /** Null if they never have. */
  lastFrontedAt: Instant | null;
  totalMs: number;
};
