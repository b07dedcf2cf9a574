import {
  asText,
  colorText,
  cutStamp,
  type DatePrecision,
  dateRange,
  embeddedJson,
  fieldText,
  type ForeignFile,
  isRow,
  localStamp,
  type Row,
} from '../toolkit';

const DATE_TYPES: unknown[] = ['date', 'monthYear', 'month', 'year', 'monthDay', 'timestamp'];

/** Newer versions store a date as text; older ones as milliseconds, or a year as itself. */
function dateText(value: unknown, precision: DatePrecision): string | null {
  if (typeof value !== 'number') {
    const text = fieldText(value);
    const isMonth = precision === 'month' && text && /^\d{4}-(0[1-9]|1[0-2])$/.test(text);
    return isMonth ? cutStamp(`${text}-01`, 'month') : text;
  }
  const stamp = value >= 1000 && value <= 9999 ? null : localStamp(value);
  return stamp ? cutStamp(stamp, precision) : asText(value);
}

function rangeText(value: unknown): string | null {
  const older = embeddedJson(value);
  if (isRow(older)) return dateRange(dateText(older.start, 'date'), dateText(older.end, 'date'));
  const text = fieldText(value);
  const [start = '', end, ...more] = text?.split('|') ?? [];
  return end === undefined || more.length > 0 ? text : dateRange(start.trim(), end.trim());
}

export function valueText(value: unknown, { type }: Row, file: ForeignFile): string | null {
  if (type === 'dateRange') return rangeText(value);
  if (DATE_TYPES.includes(type)) return dateText(value, type as DatePrecision);
  const text = file.text(fieldText(value));
  return text && type === 'color' ? colorText(text) : text;
}
