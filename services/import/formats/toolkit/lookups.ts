import { addToGroup } from '@/utils/group-by';

import type { SourceData } from '../../source-data';
import { asId, type Row } from '../../values';

/** Rows by one of their ids. Of two with one id, the first counts. */
export function indexBy(rows: readonly Row[], key = 'id'): Map<string | null, Row> {
  const index = new Map<string | null, Row>();
  for (const row of rows) {
    const id = asId(row[key]);
    if (id !== null && !index.has(id)) index.set(id, row);
  }
  return index;
}

/** Gives the function that finds the rows that refer to an id, in file order. */
export function referrersBy(rows: readonly Row[], key: string): (id: unknown) => Row[] {
  const lists = new Map<string | null, Row[]>();
  for (const row of rows) addToGroup(lists, asId(row[key]), row);
  lists.delete(null);
  return (id) => lists.get(asId(id)) ?? [];
}

/** The ids that the rows hold under a key. */
export function idsAt(rows: readonly Row[], key: string): string[] {
  return rows.map((row) => asId(row[key])).filter((id) => id !== null);
}

const isFilled = (value: unknown): boolean => typeof value === 'string' && value.trim() !== '';

/** How many of the rows have text under any of these keys. */
export function countFilled(rows: readonly Row[], ...keys: string[]): number {
  return rows.filter((row) => keys.some((key) => isFilled(row[key]))).length;
}

/** The id of one member's entry in a row that can name several. */
export function entryId(rowId: string | null, memberId: string | null): string | null {
  return rowId === null ? null : `${rowId}:${memberId}`;
}

const SHORTEST_UNIQUE_ID = 16;

/** Whether ids such as `1` or `m1` are among them, which another system's file would have too. */
export function hasShortIds(rows: readonly Row[], key = 'id'): boolean {
  return idsAt(rows, key).some((id) => id.length < SHORTEST_UNIQUE_ID);
}

/** Short ids last only within their system, and so not at all where the file names none. */
export function idScope(
  members: readonly Row[],
  system: string | null,
  key = 'id',
): Pick<SourceData, 'ids' | 'systemId'> {
  if (!hasShortIds(members, key)) return { ids: 'lasting', systemId: null };
  return { ids: system ? 'lasting' : 'file-only', systemId: system };
}
