import { isSameDay } from 'date-fns/isSameDay';
import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import { i18n } from '@/locales/i18n';
import type { Instant } from '@/types/model';

import type { SourceInterval } from '../../source-data';
import { asText, asTime } from '../../values';

export type DatePrecision = 'date' | 'monthYear' | 'monthDay' | 'month' | 'year' | 'timestamp';

/** An instant as `YYYY-MM-DD HH:mm` on this device's clock. */
export function localStamp(ms: number): string | null {
  return isValid(ms) ? lightFormat(ms, 'yyyy-MM-dd HH:mm') : null;
}

let months: { language: string; format: Intl.DateTimeFormat } | undefined;

/** The name of a month from 1 to 12. */
function monthName(month: number): string {
  if (months?.language !== i18n.language) {
    const format = new Intl.DateTimeFormat(i18n.language, { month: 'long', timeZone: 'UTC' });
    months = { language: i18n.language, format };
  }
  return months.format.format(Date.UTC(2000, month - 1));
}

const STAMP = /^(\d{4})-(0[1-9]|1[0-2])-(\d\d)(?:[T ](\d\d:\d\d)[\d:.]*(?:Z|[+-][\d:]+)?)?$/;

/** Cuts a written date and time down, in no time zone. Other text stays as it is. */
export function cutStamp(stamp: string, precision: DatePrecision): string {
  const [, year, month, day, time = '00:00'] = STAMP.exec(stamp) ?? [];
  if (!year) return stamp;
  if (precision === 'month') return monthName(Number(month));
  return {
    date: `${year}-${month}-${day}`,
    monthYear: `${year}-${month}`,
    monthDay: `${month}-${day}`,
    year,
    timestamp: `${year}-${month}-${day} ${time}`,
  }[precision];
}

export function dateRange(start: string | null, end: string | null): string | null {
  return start || end ? `${start ?? ''} – ${end ?? ''}`.trim() : null;
}

/** For formats in which a front with no end is current. An end that cannot be read is not that. */
export function endOrOpen(value: unknown): SourceInterval['end'] {
  return value === null || value === undefined || value === '' ? 'open' : asTime(value);
}

/** The date that a writer chose. A bare day stands at local noon, unless it was written that day. */
export function chosenDate(value: unknown, writtenAt: Instant | null): Instant | null {
  const day = asText(value) ?? '';
  if (!/^\d{4}-\d\d-\d\d$/.test(day)) return asTime(value) ?? writtenAt;
  const noon = asTime(parseISO(`${day}T12:00`));
  return noon === null || (writtenAt !== null && isSameDay(noon, writtenAt)) ? writtenAt : noon;
}
