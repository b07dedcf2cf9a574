import { MINUTE } from '@/constants/time';
import type { Instant } from '@/types/model';

/**
 * The minute at which screens show an instant. It is plain arithmetic because date-fns goes by
 * the wall clock, and so jumps an hour back inside the repeated daylight-saving hour.
 */
export function minuteOf(at: Instant): Instant {
  return Math.floor(at / MINUTE) * MINUTE;
}

/** Whether two times read the same on screen. Null is the end of a running entry. */
export function isSameMinute(a: Instant | null, b: Instant | null): boolean {
  return a === null || b === null ? a === b : minuteOf(a) === minuteOf(b);
}
