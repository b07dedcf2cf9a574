import type { Session } from './database';
import type { SqlValue } from './driver';

/**
 * Each of `columns` as one list, over the rows of `source`. A few JSON arrays cross from SQLite
 * faster than a row for each record.
 */
export async function readColumns<Columns extends SqlValue[][]>(
  { rows }: Session,
  columns: string[],
  source: string,
  params?: SqlValue[],
): Promise<Columns> {
  const lists = columns.map((column) => `json_group_array(${column})`);
  const [texts = []] = await rows<string[]>(`SELECT ${lists.join()} FROM ${source}`, params);
  return texts.map((text) => JSON.parse(text) as SqlValue[]) as Columns;
}
