import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/**
 * Remembers which of our records a record of a file became, without changing ours.
 *
 * A link outlives its record, which is how the next import knows that it was deleted here. So
 * deleting needs to know nothing of links. A link holds ids, times and hashes, never a name or text.
 *
 * Links are only ever wanted a whole list at a time, so a row is a block of them, as in the full
 * export: a JSON list for each part of an `ImportLink`, with a link's parts at the same place.
 */
export const importLinks = sqliteTable(
  'import_links',
  {
    id: integer().primaryKey(),
    source: text().notNull(),
    recordType: text().notNull(),
    externalId: text().notNull(),
    recordId: text().notNull(),
    origin: text(),
    outcome: text(),
    version: text(),
    guessedEnd: text(),
  },
  (table) => [index('import_links_by_list').on(table.source, table.recordType)],
);

/** The files that were imported, so that a later one can be told from an older one or the same. */
export const importFiles = sqliteTable(
  'import_files',
  {
    source: text().notNull(),
    fingerprint: integer().notNull(),
    /** Shared by the files and links of one system in one app: its first file's fingerprint. */
    origin: integer().notNull(),
    fileTime: integer().notNull(),
    /** As a link's `version`, for the system's own profile. */
    profileVersion: text(),
  },
  (table) => [primaryKey({ columns: [table.source, table.fingerprint] })],
);
