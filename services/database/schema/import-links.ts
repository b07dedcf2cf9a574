import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { LinkOutcome } from '@/types/import-link';

/**
 * Remembers which of our records a record of a file became, without changing ours.
 *
 * A link outlives its record, which is how the next import knows that it was deleted here. So
 * deleting needs to know nothing of links. A link holds ids, times and hashes, never a name or text.
 * The table is WITHOUT ROWID, which its migration says and Drizzle cannot.
 */
export const importLinks = sqliteTable(
  'import_links',
  {
    source: text().notNull(),
    recordType: text().notNull(),
    externalId: text().notNull(),
    /** Empty for a front entry of which nothing was stored. */
    recordId: text().notNull(),
    // Release 1 wrote none of the rest.
    origin: integer(),
    outcome: integer().$type<LinkOutcome>(),
    /** Hashes of what the file last said, so that only what it changes is offered again. */
    version: text(),
    /** Where a front that was running in the file was made to end. */
    guessedEnd: integer(),
  },
  (table) => [primaryKey({ columns: [table.source, table.recordType, table.externalId] })],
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
