import type { Session } from '@/services/database/database';

/**
 * Fills a table, and if it held fewer rows than it gets builds its indexes anew, which is far quicker
 * than keeping them up row by row. Partial ones stay: they are small, and constraints rely on them.
 */
export async function withIndexesBuiltLast(
  { rows }: Session,
  table: string,
  newRows: number,
  fill: () => Promise<void>,
): Promise<void> {
  const indexes = await rows<[string, string]>(
    `SELECT list.name, sql FROM pragma_index_list(?) list JOIN sqlite_schema USING (name)
     WHERE NOT partial AND NOT "unique" AND (SELECT count(*) FROM "${table}") < ?`,
    [table, newRows],
  );
  for (const [name] of indexes) await rows(`DROP INDEX "${name}"`);
  await fill();
  for (const [, definition] of indexes) await rows(definition);
}
