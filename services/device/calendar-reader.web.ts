import type { CalendarReader } from './calendar-reader';
import { UNAVAILABLE } from './permission';

export const calendarReader: CalendarReader = {
  ...UNAVAILABLE,
  calendars: async () => [],
  events: async () => [],
};
