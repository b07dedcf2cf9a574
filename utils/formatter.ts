import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';

import { DAY, HOUR, MINUTE } from '@/constants/time';
import { i18n } from '@/locales/i18n';
import type { Instant } from '@/types/model';

/** Dates, lengths of time and numbers, as the language and the phone's region write them. */
export type Formatter = {
  /** The BCP 47 tag in use. */
  locale: string;
  time(at: Instant): string;
  date(at: Instant): string;
  dateTime(at: Instant): string;
  /** "Today", "Yesterday" or the weekday and date, with the year only if it is another. */
  day(at: Instant, now: Instant): string;
  /** Any other mix of date parts. */
  parts(at: Instant, options: Intl.DateTimeFormatOptions): string;
  /** How long something lasted: hours and minutes, and from 100 hours on, days too. */
  duration(ms: number): string;
  /** A sum of time, always in hours and minutes, so that sums can be compared down a list. */
  hours(ms: number): string;
  number(value: number): string;
  percent(fraction: number): string;
};

const DAYS_FROM = 100 * HOUR;

function formatLength(ms: number, days: number): string {
  if (ms > 0 && ms < MINUTE) return i18n.t('common.duration.underAMinute');
  const hours = Math.floor((ms - days * DAY) / HOUR);
  const minutes = Math.floor((ms % HOUR) / MINUTE);
  const parts: string[] = [];
  if (days) parts.push(i18n.t('common.duration.days', { days }));
  if (hours) parts.push(i18n.t('common.duration.hours', { hours }));
  if (minutes || parts.length === 0) parts.push(i18n.t('common.duration.minutes', { minutes }));
  return parts.join(' ');
}

export function createFormatter(locale: string, uses24HourClock: boolean | null): Formatter {
  const formats = new Map<string, Intl.DateTimeFormat>();
  const clock: Intl.DateTimeFormatOptions = {
    hour: 'numeric',
    minute: '2-digit',
    ...(uses24HourClock !== null && { hourCycle: uses24HourClock ? 'h23' : 'h12' }),
  };
  const calendar = { year: 'numeric', month: 'short', day: 'numeric' } as const;
  const numbers = new Intl.NumberFormat(locale, { maximumFractionDigits: 1 });
  const percents = new Intl.NumberFormat(locale, { style: 'percent' });

  function parts(at: Instant, options: Intl.DateTimeFormatOptions): string {
    // A format keeps the time zone that it was made in, and phones travel.
    const key = `${new Date(at).getTimezoneOffset()}${JSON.stringify(options)}`;
    const format = formats.get(key) ?? new Intl.DateTimeFormat(locale, options);
    formats.set(key, format);
    return format.format(at);
  }

  return {
    locale,
    parts,
    time: (at) => parts(at, clock),
    date: (at) => parts(at, calendar),
    dateTime: (at) => parts(at, { ...calendar, ...clock }),
    day(at, now) {
      const daysAgo = differenceInCalendarDays(now, at);
      if (daysAgo === 0) return i18n.t('common.today');
      if (daysAgo === 1) return i18n.t('common.yesterday');
      const year = isSameYear(at, now) ? undefined : 'numeric';
      return parts(at, { weekday: 'long', month: 'long', day: 'numeric', year });
    },
    duration: (ms) => formatLength(ms, ms >= DAYS_FROM ? Math.floor(ms / DAY) : 0),
    hours: (ms) => formatLength(ms, 0),
    number: (value) => numbers.format(value),
    // Someone who fronted is never shown as 0%.
    percent: (fraction) =>
      fraction > 0 && fraction < 0.005 ? `< ${percents.format(0.01)}` : percents.format(fraction),
  };
}

type Region = { country: string; uses24HourClock: boolean | null };

let region: Region = { country: '', uses24HourClock: null };
const formatters = new Map<string, Formatter>();

/** Hands over the phone's own habits, so that a service's messages follow them as screens do. */
export function setRegion(ofDevice: Region): void {
  region = ofDevice;
  formatters.clear();
}

export function formatterFor(language: string): Formatter {
  let formatter = formatters.get(language);
  if (!formatter) {
    // English in Ireland and English in the US write dates differently.
    const locale = language.includes('-')
      ? language
      : [language, region.country].filter(Boolean).join('-');
    formatter = createFormatter(locale, region.uses24HourClock);
    formatters.set(language, formatter);
  }
  return formatter;
}
