import type { Instant, TimeRange } from '../model';
import type { StatsFilter } from '../stats';
import type { SummaryRequest } from '../summary';

export type HistoryRoutes = {
  MemberHistory: { memberId: string; range?: TimeRange };
  /** The day around `at`. It marks the given entry, or else those running at that time. */
  HistoryDay: { at: Instant; entryId?: string };
  /** What Statistics was showing. */
  Summary: Omit<StatsFilter, 'range'> & { range: TimeRange };
  SummaryPreview: SummaryRequest;
};
