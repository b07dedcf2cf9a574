import { and, asc, desc, gte, lt, type SQL, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Instant } from '@/types/model';
import type { Page } from '@/types/page';
import type { Place, PlaceKind } from '@/types/place';

import type { Context } from '../context';
import type { Session } from '../database/database';
import {
  chatMessages,
  frontEntries,
  HAS_WORDS,
  journalEntries,
  notes,
  polls,
} from '../database/schema';
import { rowidsAcross } from '../front/front-rows';
import { waitsFor } from '../together/note-waiting';
import { awaitsVoteOf } from '../together/poll.service';
import { previewOf } from '../together/preview';

export type CatchUpFilter = {
  since: Instant;
  /** Whose unread notes and missing votes are marked. */
  readerId: string | null;
  newestFirst: boolean;
  /** Leaves out fronts that have no status and no notes. */
  writtenOnly: boolean;
};

type Details = Pick<Place, 'memberId' | 'channelId' | 'title'> & {
  /** Of a journal entry, only the start. */
  body: string | null;
  toMemberId: string | null;
  /** An unread note, or a poll without the reader's vote. */
  isWaiting: boolean;
  endAt: Instant | null;
  isPrimary: boolean;
};
export type CatchUpItem = Place & Details;

/** The time, the stream's place in the list and the rowid, which together order all items. */
type Position = [at: Instant, stream: number, rowid: number];

type Stream = {
  kind: PlaceKind;
  table: SQLiteTable;
  time: SQL;
  where: SQL | undefined;
  details: { [Name in keyof Details]?: SQL };
};

const PAGE_SIZE = 40;
const NO_DETAILS: Details = {
  memberId: null,
  channelId: null,
  title: null,
  body: null,
  toMemberId: null,
  isWaiting: false,
  endAt: null,
  isPrimary: false,
};

/** Fronts come first, so that within one instant an arrival stands before what was written. */
function listStreams(filter: CatchUpFilter, runningRowids: unknown[]): Stream[] {
  const { since, readerId, writtenOnly } = filter;
  const [startAt, createdAt, updatedAt] = [sql`start_at`, sql`created_at`, sql`updated_at`];
  const isNew = { time: createdAt, where: gte(createdAt, since) };
  const isWanted = writtenOnly ? sql`(${sql.raw(HAS_WORDS)})` : undefined;
  const front = {
    kind: 'front',
    table: frontEntries,
    time: startAt,
    details: {
      memberId: sql`member_id`,
      title: sql`status`,
      body: sql`notes`,
      endAt: sql`end_at`,
      isPrimary: sql`is_primary`.mapWith(Boolean),
    },
  } as const;
  const journal = {
    kind: 'journal',
    table: journalEntries,
    details: { memberId: sql`member_id`, title: sql`title`, body: previewOf(sql`body`) },
  } as const;

  return [
    { ...front, where: and(sql`rowid IN ${runningRowids}`, isWanted) },
    { ...front, where: and(gte(startAt, since), isWanted) },
    {
      kind: 'note',
      table: notes,
      ...isNew,
      details: {
        memberId: sql`author_id`,
        toMemberId: sql`to_member_id`,
        body: sql`body`,
        isWaiting: sql`${waitsFor(readerId)}`.mapWith(Boolean),
      },
    },
    {
      kind: 'message',
      table: chatMessages,
      ...isNew,
      details: {
        memberId: sql`member_id`,
        channelId: sql`channel_id`,
        title: sql`(SELECT name FROM chat_channels WHERE chat_channels.id = channel_id)`,
        body: sql`body`,
      },
    },
    { ...journal, ...isNew },
    // An entry with an earlier date stands where it was written or changed.
    { ...journal, time: updatedAt, where: and(gte(updatedAt, since), lt(sql`+created_at`, since)) },
    {
      kind: 'poll',
      table: polls,
      ...isNew,
      details: { title: sql`question`, isWaiting: awaitsVoteOf(readerId).mapWith(Boolean) },
    },
  ];
}

/** Within one stream, the rows that come after the cursor. */
function isPast(cursor: Position, { time }: Stream, index: number, newestFirst: boolean): SQL {
  const [at, stream, rowid] = cursor;
  const tie = index === stream ? rowid : index > stream ? -1 : Number.MAX_SAFE_INTEGER;
  return sql`(${time}, rowid) ${sql.raw(newestFirst ? '<' : '>')} (${at}, ${tie})`;
}

async function readRunningRowids({ rows }: Session, at: Instant): Promise<unknown[]> {
  const across = rowidsAcross(at);
  return (await rows(across.sql, across.params)).flat();
}

/** Everything since a time, with the fronts that were running then, in order of time. */
export function listCatchUp(
  { db }: Context,
  filter: CatchUpFilter,
  cursor: Position | null,
): Promise<Page<CatchUpItem, Position>> {
  const { newestFirst } = filter;
  const direction = newestFirst ? desc : asc;
  return db.read(async (session) => {
    const streams = listStreams(filter, await readRunningRowids(session, filter.since));
    const found: { item: CatchUpItem; position: Position }[] = [];
    for (const [index, stream] of streams.entries()) {
      const { kind, table, time, where, details } = stream;
      const rows = await session.orm
        .select({ ...details, id: sql<string>`id`, at: time, rowid: sql<number>`rowid` })
        .from(table)
        .where(and(cursor ? isPast(cursor, stream, index, newestFirst) : undefined, where))
        .orderBy(direction(time), direction(sql`rowid`))
        .limit(PAGE_SIZE + 1);
      for (const { rowid, ...row } of rows) {
        const item = { ...NO_DETAILS, ...row, kind } as CatchUpItem;
        found.push({ item, position: [item.at, index, rowid] });
      }
    }
    found.sort(({ position: a }, { position: b }) => a[0] - b[0] || a[1] - b[1] || a[2] - b[2]);
    if (newestFirst) found.reverse();
    return {
      items: found.slice(0, PAGE_SIZE).map(({ item }) => item),
      next: found.length > PAGE_SIZE ? found[PAGE_SIZE - 1]!.position : null,
    };
  });
}
