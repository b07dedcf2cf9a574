import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { SafetyPlan } from '@/types/safety-plan';

/** The id of the only row in a table that holds one record. */
export const ONLY_ROW = 1;

export const safetyPlan = sqliteTable('safety_plan', {
  id: integer().primaryKey(),
  sections: text({ mode: 'json' }).$type<SafetyPlan['sections']>().notNull(),
  updatedAt: integer().notNull(),
});

export const crisisMessage = sqliteTable('crisis_message', {
  id: integer().primaryKey(),
  body: text().notNull(),
  updatedAt: integer().notNull(),
});

export const reminders = sqliteTable('reminders', {
  id: text().primaryKey(),
  time: text().notNull(),
  weekdays: text({ mode: 'json' }).$type<number[]>().notNull(),
  enabled: integer({ mode: 'boolean' }).notNull(),
});

/** One row per changed setting; the value is JSON. */
export const settings = sqliteTable('settings', {
  key: text().primaryKey(),
  value: text().notNull(),
});

/** What this install remembers and no export carries, such as the last weather; the value is JSON. */
export const localState = sqliteTable('local_state', {
  key: text().primaryKey(),
  value: text().notNull(),
});

/** Text that was typed and not yet sent or saved; the value is JSON. */
export const drafts = sqliteTable('drafts', {
  key: text().primaryKey(),
  value: text().notNull(),
});
