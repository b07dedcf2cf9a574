import { DAY } from '@/constants/time';
import type { CalendarEvent, PhoneCalendar } from '@/types/calendar';
import type { Instant } from '@/types/model';

import type { CalendarReader } from '../device/calendar-reader';

const SHOWN_EVENTS = 3;

/** With none chosen, every calendar is shown. One that was left unticked never is. */
export function shownCalendarIds(calendars: PhoneCalendar[], chosenIds: string[]): string[] {
  const ids = calendars.map(({ id }) => id);
  return chosenIds.length > 0 ? ids.filter((id) => chosenIds.includes(id)) : ids;
}

/** The first three events that are running now or start within 24 hours. */
export async function listNextEvents(
  reader: CalendarReader,
  chosenIds: string[],
  now: Instant,
): Promise<CalendarEvent[]> {
  const ids = shownCalendarIds(await reader.calendars(), chosenIds);
  if (ids.length === 0) return [];
  const to = now + DAY;
  const events = (await reader.events(ids, { from: now, to }))
    .filter(({ startAt, endAt }) => startAt < to && endAt > now)
    .sort((a, b) => a.startAt - b.startAt);

  // Holidays and birthdays run all day, and must not push an appointment off the card.
  const timedFirst = [...events].sort((a, b) => Number(a.allDay) - Number(b.allDay));
  const shown = timedFirst.slice(0, SHOWN_EVENTS);
  return events.filter((event) => shown.includes(event));
}
