import { sql } from 'drizzle-orm';
import {
  type AnySQLiteColumn,
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
} from 'drizzle-orm/sqlite-core';

import type { CustomField } from '@/types/model';

export const members = sqliteTable(
  'members',
  {
    id: text().primaryKey(),
    name: text().notNull(),
    pronouns: text(),
    color: text().notNull(),
    photoUri: text(),
    archived: integer({ mode: 'boolean' }).notNull().default(false),
    favorite: integer({ mode: 'boolean' }).notNull().default(false),
    isCustomFront: integer({ mode: 'boolean' }).notNull().default(false),
    createdAt: integer().notNull(),
    importSource: text(),
    externalId: text(),
    roles: text({ mode: 'json' }).$type<string[]>().notNull().default([]),
    customFields: text({ mode: 'json' }).$type<CustomField[]>().notNull().default([]),
    description: text(),
    helps: text(),
    emoji: text(),
  },
  (table) => [
    // All that a list shows, nearly in its order, so that a launch reads no profile.
    index('members_listed').on(
      sql`name COLLATE NOCASE`,
      table.id,
      table.pronouns,
      table.color,
      table.photoUri,
      table.archived,
      table.favorite,
      table.isCustomFront,
      table.emoji,
    ),
  ],
);

export const groups = sqliteTable(
  'groups',
  {
    id: text().primaryKey(),
    name: text().notNull(),
    description: text(),
    parentId: text().references((): AnySQLiteColumn => groups.id, { onDelete: 'set null' }),
    color: text(),
    order: integer().notNull(),
    emoji: text(),
  },
  (table) => [index('groups_by_parent').on(table.parentId)],
);

export const groupMembers = sqliteTable(
  'group_members',
  {
    groupId: text()
      .notNull()
      .references(() => groups.id, { onDelete: 'cascade' }),
    memberId: text()
      .notNull()
      .references(() => members.id, { onDelete: 'cascade' }),
  },
  (table) => [
    primaryKey({ columns: [table.groupId, table.memberId] }),
    index('group_members_by_member').on(table.memberId),
  ],
);

/** The system as a whole. It has one row, with the id `ONLY_ROW`, or none. */
export const systemProfile = sqliteTable('system_profile', {
  id: integer().primaryKey(),
  name: text(),
  description: text(),
  photoUri: text(),
});
