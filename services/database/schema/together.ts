import { sql } from 'drizzle-orm';
import {
  type AnySQLiteColumn,
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
} from 'drizzle-orm/sqlite-core';

import { members } from './members';

// What a member wrote outlives them, with no author.
const KEPT = { onDelete: 'set null' } as const;
const REMOVED = { onDelete: 'cascade' } as const;

export const notes = sqliteTable(
  'notes',
  {
    id: text().primaryKey(),
    authorId: text().references(() => members.id, KEPT),
    toMemberId: text().references(() => members.id, KEPT),
    body: text().notNull(),
    pinned: integer({ mode: 'boolean' }).notNull().default(false),
    createdAt: integer().notNull(),
    /** Its addressee had read it and was then deleted, so it waits for nobody. */
    settled: integer({ mode: 'boolean' }).notNull().default(false),
  },
  (table) => [index('notes_by_date').on(table.createdAt)],
);

export const noteReads = sqliteTable(
  'note_reads',
  {
    noteId: text()
      .notNull()
      .references(() => notes.id, REMOVED),
    memberId: text()
      .notNull()
      .references(() => members.id, REMOVED),
  },
  (table) => [primaryKey({ columns: [table.noteId, table.memberId] })],
);

export const chatChannels = sqliteTable('chat_channels', {
  id: text().primaryKey(),
  name: text().notNull(),
});

export const chatMessages = sqliteTable(
  'chat_messages',
  {
    id: text().primaryKey(),
    channelId: text()
      .notNull()
      .references(() => chatChannels.id, REMOVED),
    memberId: text().references(() => members.id, KEPT),
    createdAt: integer().notNull(),
    editedAt: integer(),
    body: text().notNull(),
    replyToId: text().references((): AnySQLiteColumn => chatMessages.id, KEPT),
  },
  (table) => [
    index('chat_messages_by_channel').on(table.channelId, table.createdAt),
    index('chat_messages_by_date').on(table.createdAt),
    // Without it, each deleted message would be looked for in all the others.
    index('chat_messages_replies')
      .on(table.replyToId)
      .where(sql`reply_to_id IS NOT NULL`),
  ],
);

export const journalEntries = sqliteTable(
  'journal_entries',
  {
    id: text().primaryKey(),
    memberId: text().references(() => members.id, KEPT),
    createdAt: integer().notNull(),
    updatedAt: integer().notNull(),
    title: text().notNull(),
    body: text().notNull(),
  },
  (table) => [index('journal_entries_by_date').on(table.createdAt)],
);

export const polls = sqliteTable('polls', {
  id: text().primaryKey(),
  question: text().notNull(),
  closed: integer({ mode: 'boolean' }).notNull().default(false),
  createdAt: integer().notNull(),
  description: text(),
});

export const pollOptions = sqliteTable(
  'poll_options',
  {
    id: text().primaryKey(),
    pollId: text()
      .notNull()
      .references(() => polls.id, REMOVED),
    label: text().notNull(),
    order: integer().notNull(),
  },
  (table) => [index('poll_options_by_poll').on(table.pollId)],
);

export const pollVotes = sqliteTable(
  'poll_votes',
  {
    pollId: text()
      .notNull()
      .references(() => polls.id, REMOVED),
    memberId: text()
      .notNull()
      .references(() => members.id, REMOVED),
    optionId: text()
      .notNull()
      .references(() => pollOptions.id, REMOVED),
    comment: text(),
  },
  (table) => [
    primaryKey({ columns: [table.pollId, table.memberId] }),
    index('poll_votes_by_option').on(table.optionId),
  ],
);
