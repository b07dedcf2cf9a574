import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

import type { Formatter } from './formatter';

/** A leap year, for a day that has none. */
const ANY_YEAR = '2000-';
const NAMES_A_DAY = /day|date|anniv|cumple|fecha|tag\b|datum|anivers|\bdata\b/i;
const DAY = { month: 'long', day: 'numeric' } as const;

function readDate(value: string, format: Formatter): string | null {
  const hasNoYear = /^\d\d-\d\d$/.test(value);
  const date = parseISO(hasNoYear ? ANY_YEAR + value : value);
  if (!isValid(date)) return null;
  const at = date.getTime();
  if (hasNoYear) return format.parts(at, DAY);
  if (/^\d{4}-\d\d$/.test(value)) return format.parts(at, { year: 'numeric', month: 'long' });
  if (/^\d{4}-\d\d-\d\d$/.test(value)) return format.parts(at, { ...DAY, year: 'numeric' });
  return /^\d{4}-\d\d-\d\d \d\d:\d\d$/.test(value) ? format.dateTime(at) : null;
}

/**
 * A field's date, or span of two, as the language writes it. Null for any other value. "10-12"
 * could be an age, so two numbers count as a day only where a zero in front shows that they are,
 * or where the field is named like a day.
 */
export function describeFieldDate(
  { key, value }: { key: string; value: string },
  format: Formatter,
): string | null {
  if (value.length > 40 || (/^[1-9]\d-[1-9]\d$/.test(value) && !NAMES_A_DAY.test(key))) return null;
  const dates = value.split(' – ').map((part) => part && readDate(part, format));
  return !value || dates.includes(null) ? null : dates.join(' – ');
}
