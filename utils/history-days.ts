import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMonth } from 'date-fns/startOfMonth';

import type { ShownEntry } from '@/types/front';
import type { HistoryDay } from '@/types/history';
import type { FrontEntry, Instant, TimeRange } from '@/types/model';

import { firstIndexWhere } from './first-index';
import { minuteOf } from './minutes';

/** The phone's calendar day around an instant, be it 23, 24 or 25 hours long. */
export function dayAround(at: Instant): TimeRange {
  const start = startOfDay(at);
  // Where daylight saving skips midnight a day starts at 01:00, and the next one does not.
  return { from: start.getTime(), to: startOfDay(addDays(start, 1)).getTime() };
}

/** The phone's calendar month around an instant. */
export function monthAround(at: Instant): TimeRange {
  const start = startOfMonth(at);
  return { from: start.getTime(), to: startOfMonth(addMonths(start, 1)).getTime() };
}

/** Where an entry ends, or how far it has got. Always after its start, whatever the clock says. */
export function reachOf(entry: Pick<FrontEntry, 'startAt' | 'endAt'>, now: Instant): Instant {
  return entry.endAt ?? Math.max(now, entry.startAt + 1);
}

/**
 * The length to write beside an entry's times: the minutes between those shown, as Statistics
 * counts them, so that "3:00 – 3:10" never reads as 9. Within one minute it is just above none.
 */
export function shownLength(entry: Pick<FrontEntry, 'startAt' | 'endAt'>, now: Instant): number {
  return Math.max(1, minuteOf(reachOf(entry, now)) - minuteOf(entry.startAt));
}

/** The midnights around each day that holds one of the instants, in order. */
function midnightsAround(instants: Instant[]): Instant[] {
  const midnights = new Set<Instant>();
  let day: TimeRange | undefined;
  for (const at of instants.sort((a, b) => a - b)) {
    if (day && at < day.to) continue;
    day = dayAround(at);
    midnights.add(day.from).add(day.to);
  }
  return [...midnights];
}

function latestFirst(a: ShownEntry, b: ShownEntry): number {
  return b.startAt - a.startAt || Number(b.isPrimary) - Number(a.isPrimary);
}

/**
 * Lays entries out on the days that they touch within `bounds`, latest day first. A front left
 * open for a year gives three of them, not 365: its first day, its last, and all those between.
 */
export function groupByDay(entries: ShownEntry[], bounds: TimeRange, now: Instant): HistoryDay[] {
  const spans = [...entries].sort(latestFirst).flatMap((entry) => {
    const from = Math.max(entry.startAt, bounds.from);
    const to = Math.min(reachOf(entry, now), bounds.to);
    return from < to ? [{ entry, from, to }] : [];
  });
  const edges = midnightsAround(spans.flatMap(({ from, to }) => [from, to - 1]));

  const days: HistoryDay[] = [];
  for (let index = edges.length - 1; index > 0; index--) {
    const [from, to] = [edges[index - 1] as Instant, edges[index] as Instant];
    const touching = spans.filter((span) => span.from < to && span.to > from);
    if (touching.length > 0) days.push({ from, to, entries: touching.map((span) => span.entry) });
  }
  return days;
}

/** Every day that `range` reaches into, earliest first, each with its entries within the range. */
export function splitByDay(entries: ShownEntry[], range: TimeRange, now: Instant): HistoryDay[] {
  const days: HistoryDay[] = [];
  for (let at = range.from; at < range.to; at = days.at(-1)!.to) {
    days.push({ ...dayAround(at), entries: [] });
  }
  for (const entry of entries) {
    const from = Math.max(entry.startAt, range.from);
    const to = Math.min(reachOf(entry, now), range.to);
    if (from >= to) continue;
    let index = firstIndexWhere(days, (day) => day.to > from);
    for (; index < days.length && days[index]!.from < to; index++) days[index]!.entries.push(entry);
  }
  return days;
}
