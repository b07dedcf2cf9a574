import type { Context } from '@/services/context';
import { getHistoryPage } from '@/services/history/history.service';
import type { HistoryDay, HistoryFilter } from '@/types/front';
import type { Instant } from '@/types/model';
import type { Page } from '@/types/page';
import { dayAround } from '@/utils/history-days';

import { type Data, usePagedData } from './use-data';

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
