import type { Findings, RecordType } from '../findings';
import { asList, asRows, type Row } from '../values';

/** The records in a list. Anything else in it is counted as unreadable. */
export function readRows(list: unknown, findings: Findings, type: RecordType | null): Row[] {
  const rows = asRows(list);
  findings.skipped(type, 'importing.skipped.unreadable', asList(list).length - rows.length);
  return rows;
}

const isFilled = (value: unknown): boolean => typeof value === 'string' && value.trim() !== '';

/** How many of the rows have text under any of these keys. */
export function countFilled(rows: readonly Row[], ...keys: string[]): number {
  return rows.filter((row) => keys.some((key) => isFilled(row[key]))).length;
}
