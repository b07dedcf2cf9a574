import type { Instant } from './model';

export type PhoneCalendar = { id: string; title: string; account: string | null };

export type CalendarEvent = {
  /** Shared by every occurrence of an event that repeats. */
  id: string;
  title: string | null;
  allDay: boolean;
  startAt: Instant;
  endAt: Instant;
};
