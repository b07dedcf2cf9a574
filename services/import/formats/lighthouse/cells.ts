import type { Instant } from '@/types/model';

import { asText, asTime } from '../toolkit';

/** A spreadsheet writes `true` back in its own language. */
export function isYes(cell: unknown): boolean {
  return /^(true|1|yes|wahr|waar|vrai|vero|verdadei?ro)$/i.test(asText(cell)?.trim() ?? '');
}

const MONTHS = 'JanFebMarAprMayJunJulAugSepOctNovDec';
const JAVASCRIPT_DATE = /^\w{3} (\w{3}) (\d\d) (\d{4}) ([\d:]{8}) GMT([+-]\d{4})/;

/** Times are as JavaScript prints them: `Fri Apr 10 2026 22:39:01 GMT+0000 (…)`. */
export function cellTime(cell: unknown): Instant | null {
  const [, name, day, year, time, zone] = JAVASCRIPT_DATE.exec(asText(cell)?.trim() ?? '') ?? [];
  if (!name) return asTime(cell);
  const month = `${MONTHS.indexOf(name) / 3 + 1}`.padStart(2, '0');
  return asTime(`${year}-${month}-${day}T${time}${zone}`);
}

export const cellId = (cell: unknown): string | null => asText(cell)?.trim() || null;
