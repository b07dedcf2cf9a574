import type { Instant, TimeRange } from '../model';

export type HistoryRoutes = {
  MemberHistory: { memberId: string; range?: TimeRange };
  /** The day around `at`. It marks the given entry, or else those running at that time. */
  HistoryDay: { at: Instant; entryId?: string };
};
