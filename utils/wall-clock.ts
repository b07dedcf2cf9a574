// Turns a picked date or time of day into an instant, on the nights when clocks change too.
import { DAY, MINUTE } from '@/constants/time';
import type { Instant } from '@/types/model';

function offsetAt(at: Instant): number {
  return new Date(at).getTimezoneOffset() * MINUTE;
}

/** The other instant at which the clock reads the same, inside the repeated daylight-saving hour. */
export function findTwinInstant(at: Instant): Instant | undefined {
  return [at - DAY, at + DAY]
    .map((near) => at + offsetAt(near) - offsetAt(at))
    .find((twin) => twin !== at && twin - offsetAt(twin) === at - offsetAt(at));
}

/** Of a time that comes twice, the one on the same side of the change as `near`. */
function atWallClock(day: Date, time: Date, near: Instant): Instant {
  const at = new Date(
    day.getFullYear(),
    day.getMonth(),
    day.getDate(),
    time.getHours(),
    time.getMinutes(),
  ).getTime();
  const twin = findTwinInstant(at);
  return twin !== undefined && offsetAt(twin) === offsetAt(near) ? twin : at;
}

export function withDay(value: Instant, day: Date): Instant {
  return atWallClock(day, new Date(value), value);
}

export function withTimeOfDay(value: Instant, time: Date): Instant {
  return atWallClock(new Date(value), time, value);
}
