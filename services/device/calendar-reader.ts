import { isRunningInExpoGo } from 'expo';
import { EntityTypes, EventStatus, getCalendars, listEvents } from 'expo-calendar';

import { DAY } from '@/constants/time';
import type { CalendarEvent, PhoneCalendar } from '@/types/calendar';
import type { TimeRange } from '@/types/model';

import { allDayInstant, calendarPermission } from './calendar-platform';
import { type Guarded, UNAVAILABLE } from './permission';

/** The phone's calendars, which are only ever read. */
export interface CalendarReader extends Guarded {
  calendars(): Promise<PhoneCalendar[]>;
  /** At least the events that touch the range, without cancelled ones, in any order. */
  events(calendarIds: string[], range: TimeRange): Promise<CalendarEvent[]>;
}

export const calendarReader: CalendarReader = {
  // Expo Go has only a stub of the library.
  ...(isRunningInExpoGo() ? UNAVAILABLE : calendarPermission),

  async calendars() {
    const calendars = await getCalendars(EntityTypes.EVENT);
    return calendars.map(({ id, title, source }) => ({ id, title, account: source?.name ?? null }));
  },

  async events(calendarIds, { from, to }) {
    // A day more each way, since an all-day event may be stored in another zone than it is meant.
    const events = await listEvents(calendarIds, new Date(from - DAY), new Date(to + DAY));
    return events
      .filter(({ status }) => status !== EventStatus.CANCELED)
      .map(({ id, title, allDay, startDate, endDate }) => {
        const instant = (date: string | Date): number =>
          allDay ? allDayInstant(new Date(date)) : new Date(date).getTime();
        return {
          id,
          title: title?.trim() || null,
          allDay,
          startAt: instant(startDate),
          endAt: instant(endDate),
        };
      });
  },
};
