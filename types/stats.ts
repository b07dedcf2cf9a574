import type { Instant, TimeRange } from './model';

export const RANGE_PRESETS = [
  'today',
  'yesterday',
  'week',
  'fortnight',
  'month',
  'year',
  'all',
] as const;
export type RangePreset = (typeof RANGE_PRESETS)[number];

/** Two days, each given by any instant in it. */
export type PickedDays = { firstDay: Instant; lastDay: Instant };
export type RangeChoice = RangePreset | PickedDays;

/** What the screen has been asked to count. */
export type StatsFilter = {
  range: RangeChoice;
  groupId: string | null;
  withoutCustomFronts: boolean;
};

export type StatsQuery = {
  /** Null starts where the history does. */
  from: Instant | null;
  to: Instant;
  /** Counts this group and its subgroups as if nobody else had fronted. */
  groupId?: string | null;
  withoutCustomFronts?: boolean;
  /** To the millisecond. Otherwise time is counted in the minutes that History shows. */
  exact?: boolean;
};

export type MemberTotal = {
  memberId: string;
  /** Zero if all their fronts began and ended within one minute of the clock. */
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
  /** Time under "Not sure who", which is tracked but in nobody's share. Null if it was not used. */
  notSureMs: number | null;
  /** Those who fronted, longest time first. */
  members: MemberTotal[];
};

export type MemberFronts = { count: number; averageMs: number; longestMs: number };

export type PeriodUnit = 'day' | 'week' | 'month' | 'year';

/** One member's time, or with a null id that of all who have no series of their own. */
export type Series = { memberId: string | null; byPeriod: number[]; byHour: number[] };

export type CoFrontPair = { memberIds: [string, string]; durationMs: number };

/** The time in which anyone of a group or its subgroups fronted. */
export type GroupTime = { groupId: string; durationMs: number };

/** The figures that need every front of the range. */
export type FrontPatterns = {
  fronts: Record<string, MemberFronts>;
  unit: PeriodUnit;
  periods: TimeRange[];
  series: Series[];
  /** Longest first, without groups that have none. */
  groupTimes: GroupTime[];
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
