import type { Context } from '@/services/context';
import {
  getFrontPatterns,
  getFrontTotals,
  getMemberFrontSummary,
} from '@/services/stats/stats.service';
import type { Instant } from '@/types/model';
import type {
  FrontPatterns,
  FrontTotals,
  MemberFrontSummary,
  StatsFilter,
  StatsQuery,
} from '@/types/stats';
import { minuteOf } from '@/utils/minutes';
import { type ShownTotal, withSharePercents } from '@/utils/stats-figures';
import { rangeOf } from '@/utils/stats-ranges';

import { type Data, useData } from './use-data';
import { useNow } from './use-now';

/** An open entry grows with no table changing, so the minute is part of every question. */
function useMinute(): Instant {
  return minuteOf(useNow());
}

/** Totals with the question that they answer, which lags behind the filter while they load. */
export type Report = {
  filter: StatsFilter;
  minute: Instant;
  totals: Omit<FrontTotals, 'members'> & { members: ShownTotal[] };
};

function toQuery({ range, ...scope }: StatsFilter, minute: Instant): StatsQuery {
  return { ...rangeOf(range, minute), ...scope };
}

async function getReport(context: Context, filter: StatsFilter, minute: Instant): Promise<Report> {
  const totals = await getFrontTotals(context, toQuery(filter, minute));
  return { filter, minute, totals: { ...totals, members: withSharePercents(totals.members) } };
}

export function useReport(filter: StatsFilter): Data<Report> {
  return useData(getReport, filter, useMinute());
}

async function getPatterns(
  context: Context,
  filter: StatsFilter,
  minute: Instant,
): Promise<{ filter: StatsFilter; patterns: FrontPatterns }> {
  return { filter, patterns: await getFrontPatterns(context, toQuery(filter, minute)) };
}

/** Asked once the report is on screen. Never another filter's, which would sit under wrong totals. */
export function usePatterns({ filter, minute }: Report): Data<FrontPatterns> {
  const query = useData(getPatterns, filter, minute);
  const fits = JSON.stringify(query.data?.filter) === JSON.stringify(filter);
  return { ...query, data: fits ? query.data?.patterns : undefined };
}

function getSummary(context: Context, memberId: string, _: Instant): Promise<MemberFrontSummary> {
  return getMemberFrontSummary(context, memberId);
}

export function useMemberFrontSummary(memberId: string): Data<MemberFrontSummary> {
  return useData(getSummary, memberId, useMinute());
}
