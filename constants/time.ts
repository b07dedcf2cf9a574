export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
/** A length of time. A calendar day can have 23 or 25 hours: use date-fns to find those. */
export const DAY = 24 * HOUR;
