import { add } from 'date-fns/add';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';

import { DAY } from '@/constants/time';
import type { TimeRange } from '@/types/model';
import type { PeriodUnit } from '@/types/stats';

// Each unit serves until it would give more columns than a phone can show.
const UNITS = [
  { unit: 'day', upTo: 63 * DAY, startOf: startOfDay, step: { days: 1 } },
  { unit: 'week', upTo: 280 * DAY, startOf: startOfISOWeek, step: { weeks: 1 } },
  { unit: 'month', upTo: 6 * 366 * DAY, startOf: startOfMonth, step: { months: 1 } },
  { unit: 'year', upTo: Infinity, startOf: startOfYear, step: { years: 1 } },
] as const;

/** The phone's days, weeks, months or years of a range, the first and last cut to fit it. */
export function splitIntoPeriods(range: TimeRange): { unit: PeriodUnit; periods: TimeRange[] } {
  const { unit, startOf, step } = UNITS.find(({ upTo }) => range.to - range.from <= upTo)!;
  const periods: TimeRange[] = [];
  for (let from = range.from; from < range.to;) {
    const to = Math.min(startOf(add(startOf(from), step)).getTime(), range.to);
    periods.push({ from, to });
    from = to;
  }
  return { unit, periods };
}
