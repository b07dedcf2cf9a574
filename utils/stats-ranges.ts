import { addDays } from 'date-fns/addDays';
import { subYears } from 'date-fns/subYears';

import type { Instant } from '@/types/model';
import type { PickedDays, RangeChoice, RangePreset, StatsQuery } from '@/types/stats';

import { dayAround } from './history-days';

function daysOf(preset: Exclude<RangePreset, 'all'>, now: Instant): PickedDays {
  const daysAgo = (count: number): Instant => addDays(now, -count).getTime();
  if (preset === 'yesterday') return { firstDay: daysAgo(1), lastDay: daysAgo(1) };
  if (preset === 'year') return { firstDay: addDays(subYears(now, 1), 1).getTime(), lastDay: now };
  return {
    firstDay: daysAgo({ today: 0, week: 6, fortnight: 13, month: 29 }[preset]),
    lastDay: now,
  };
}

/** Whole days of the phone's calendar, the last one included. */
export function rangeOf(choice: RangeChoice, now: Instant): Pick<StatsQuery, 'from' | 'to'> {
  const today = dayAround(now);
  if (choice === 'all') return { from: null, to: today.to };
  // Days are counted back from midday, which no change of the clocks skips.
  const midday = (today.from + today.to) / 2;
  const { firstDay, lastDay } = typeof choice === 'string' ? daysOf(choice, midday) : choice;
  return { from: dayAround(firstDay).from, to: dayAround(lastDay).to };
}
