import type { TimeRange } from '../model';

export type HistoryRoutes = {
  MemberHistory: { memberId: string; range?: TimeRange };
};
