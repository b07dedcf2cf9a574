import type { PlaceKind } from '@/types/place';
import { NOT_SURE_ID } from '@/utils/not-sure';

import { HAS_WORDS } from '../database/schema';

/** Where one kind of record is searched. The values are SQL over its table. */
export type Source = {
  table: string;
  /** The indexed column that results are ordered by. Without one, they are ordered by name. */
  time?: string;
  /** Leaves out rows that are not to be searched. */
  where?: string;
  memberId?: string;
  channelId?: string;
  title?: string;
  /** The columns that are searched. */
  texts: string[];
  /** Further texts, each a query that gives one JSON list. */
  lists?: string[];
  /** How many rows one read passes over, so that a tap never waits long for the database. */
  rowsPerRead: number;
};

export const PROFILE_KINDS: PlaceKind[] = ['member', 'group'];
export const WRITING_KINDS: PlaceKind[] = ['note', 'message', 'journal', 'poll', 'front'];

export const SOURCES: Record<PlaceKind, Source> = {
  member: {
    table: 'members',
    where: `id != '${NOT_SURE_ID}'`,
    memberId: 'id',
    title: 'name',
    texts: ['name', 'pronouns', 'helps', 'description'],
    lists: [
      'SELECT json_group_array(value) FROM json_each(roles)',
      `SELECT json_group_array((value->>'key') || ': ' || (value->>'value'))
       FROM json_each(custom_fields) WHERE value->>'value' <> ''`,
    ],
    rowsPerRead: 200,
  },
  group: { table: 'groups', title: 'name', texts: ['name', 'description'], rowsPerRead: 500 },
  note: {
    table: 'notes',
    time: 'created_at',
    memberId: 'author_id',
    texts: ['body'],
    rowsPerRead: 1000,
  },
  message: {
    table: 'chat_messages',
    time: 'created_at',
    memberId: 'member_id',
    channelId: 'channel_id',
    title: '(SELECT name FROM chat_channels WHERE chat_channels.id = channel_id)',
    texts: ['body'],
    rowsPerRead: 2000,
  },
  journal: {
    table: 'journal_entries',
    time: 'created_at',
    memberId: 'member_id',
    title: 'title',
    texts: ['title', 'body'],
    rowsPerRead: 200,
  },
  poll: {
    table: 'polls',
    time: 'created_at',
    title: 'question',
    texts: ['question', 'description'],
    lists: [
      'SELECT json_group_array(label) FROM poll_options WHERE poll_id = polls.id',
      'SELECT json_group_array(comment) FROM poll_votes WHERE poll_id = polls.id',
    ],
    rowsPerRead: 500,
  },
  front: {
    table: 'front_entries',
    time: 'start_at',
    where: HAS_WORDS,
    memberId: 'member_id',
    texts: ['status', 'notes'],
    rowsPerRead: 2000,
  },
};
