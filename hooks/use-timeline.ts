import type { Context } from '@/services/context';
import { getHistoryMonth, getHistoryPage } from '@/services/history/history.service';
import type { HistoryDay, HistoryFilter } from '@/types/history';
import type { Instant, TimeRange } from '@/types/model';
import type { Page } from '@/types/page';
import { dayAround } from '@/utils/history-days';

import { type Data, useData, usePagedData } from './use-data';

type Asked = { filter: HistoryFilter; today: Instant };

function readPage(
  context: Context,
  { filter }: Asked,
  cursor: Instant | null,
): Promise<Page<HistoryDay, Instant>> {
  return getHistoryPage(context, filter, cursor);
}

/** The timeline's days. Midnight or a new time zone changes no table, but does change `today`. */
export function useTimeline(
  filter: HistoryFilter,
  now: Instant,
): Data<HistoryDay[]> & { loadMore: () => void } {
  return usePagedData(readPage, { filter, today: dayAround(now).from });
}

function readMonth(context: Context, month: TimeRange, _today: Instant): Promise<HistoryDay[]> {
  return getHistoryMonth(context, month);
}

/** A month's days, read again at midnight, when an open entry reaches into another. */
export function useMonth(month: TimeRange, now: Instant): Data<HistoryDay[]> {
  return useData(readMonth, month, dayAround(now).from);
}
