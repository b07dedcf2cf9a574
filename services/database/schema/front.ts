import { sql } from 'drizzle-orm';
import { check, index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import { DAY } from '@/constants/time';

import { members } from './members';

/** A query must hold these very words for SQLite to use the index of long entries. */
export const IS_LONG_ENTRY = `end_at - start_at > ${DAY}`;

/** Likewise for the index of entries with a status or notes. */
export const HAS_WORDS = 'status IS NOT NULL OR notes IS NOT NULL';

export const frontEntries = sqliteTable(
  'front_entries',
  {
    id: text().primaryKey(),
    memberId: text()
      .notNull()
      .references(() => members.id, { onDelete: 'cascade' }),
    startAt: integer().notNull(),
    endAt: integer(),
    isPrimary: integer({ mode: 'boolean' }).notNull(),
    status: text(),
    notes: text(),
  },
  (table) => [
    index('front_entries_by_start').on(table.startAt),
    index('front_entries_by_member').on(table.memberId, table.startAt, table.endAt),
    // With this, what ran at an instant is found without reading all that began before it.
    index('front_entries_long').on(table.endAt, table.startAt).where(sql.raw(IS_LONG_ENTRY)),
    // Search reads only the entries that have words, and all that it shows of them, from here.
    index('front_entries_written')
      .on(table.startAt, table.status, table.notes, table.memberId, table.id)
      .where(sql.raw(HAS_WORDS)),
    // Finds the current front at once, and refuses a second open entry for one member.
    uniqueIndex('front_entries_open')
      .on(table.memberId)
      .where(sql`end_at IS NULL`),
    check('front_entries_have_length', sql`end_at IS NULL OR end_at > start_at`),
  ],
);
