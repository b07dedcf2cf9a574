import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

// More than the few lines that a list shows.
const PREVIEW_LENGTH = 400;

/** Enough of a text for `plainText`. One with a spoiler comes whole, since a cut could uncover it. */
export function previewOf(column: SQLWrapper): SQL<string> {
  const start = sql`substr(${column}, 1, ${sql.raw(String(PREVIEW_LENGTH))})`;
  return sql`CASE WHEN instr(${start}, '||') THEN ${column} ELSE ${start} END`;
}
