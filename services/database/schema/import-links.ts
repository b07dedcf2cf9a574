import { primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Remembers which of our records a record of another app became, without changing ours. */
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
