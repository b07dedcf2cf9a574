import type { ScreensOf } from '@/types/navigation';
import type { HistoryRoutes } from '@/types/routes/history';

import { HistoryDayScreen } from '../history/history-day-screen';
import { MemberHistoryScreen } from '../history/member-history-screen';
import { SummaryPreviewScreen } from '../history/summary-preview-screen';
import { SummaryScreen } from '../history/summary-screen';

export const HISTORY_SCREENS: ScreensOf<HistoryRoutes> = {
  MemberHistory: () => MemberHistoryScreen,
  HistoryDay: () => HistoryDayScreen,
  Summary: () => SummaryScreen,
  SummaryPreview: () => SummaryPreviewScreen,
};
