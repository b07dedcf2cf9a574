import type { Session } from './database';
import type { SqlValue } from './driver';

/**
 * Each of `columns` as one list, over the rows of each source in turn. A few JSON arrays cross
 * from SQLite faster than a row for each record.
 */
export async function readColumns<Columns extends SqlValue[][]>(
  { rows }: Session,
  columns: string[],
  sources: string | string[],
  params?: SqlValue[],
): Promise<Columns> {
  const lists = columns.map((column) => `json_group_array(${column})`).join();
  const selects = [sources].flat().map((source) => `SELECT ${lists} FROM ${source}`);
  const parts = await rows<string[]>(selects.join(' UNION ALL '), params);
  return columns.map((_, column) =>
    parts
      .map((texts) => JSON.parse(texts[column]!) as SqlValue[])
      .reduce((all, more) => (all.length > 0 ? all.concat(more) : more)),
  ) as Columns;
}
