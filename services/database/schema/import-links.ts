import { primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/**
 * Remembers which of our records a record of a file became, without changing ours.
 *
 * A link counts only while its record exists, and every reader checks that. So deleting needs to
 * know nothing of links, and undoing a deletion brings the link back with the record. A key holds
 * ids, times and hashes, never a name or text, so one that outlives its record tells nothing.
 */
export const importLinks = sqliteTable(
  'import_links',
  {
    source: text().notNull(),
    recordType: text().notNull(),
    externalId: text().notNull(),
    recordId: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.source, table.recordType, table.externalId] })],
);
