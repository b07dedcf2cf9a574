import { and, asc, eq, getTableColumns, type SQL, sql } from 'drizzle-orm';

import type { ChatMessage } from '@/types/model';
import type { Page } from '@/types/page';

import type { Context } from '../context';
import { previewOf } from './preview';
import type { Session } from '../database/database';
import { chatMessages } from '../database/schema';
import { type Cursor, descendingBy, toPage } from '../records/paging';

/** The start of the message that a reply answers. */
export type Quote = Pick<ChatMessage, 'id' | 'memberId'> & { preview: string };
export type ShownMessage = ChatMessage & { quote: Quote | null };

/** A channel, opened at its newest message or at `messageId`. */
export type MessageFilter = { channelId: string; messageId?: string };

const PAGING = descendingBy(chatMessages.createdAt);
const POSITION = sql`(created_at, rowid)`;

function quoteOf(messageId: SQL | string): SQL<Quote | null> {
  return sql`(SELECT json_object('id', quoted.id, 'memberId', quoted.member_id,
      'preview', ${previewOf(sql`quoted.body`)})
    FROM chat_messages quoted WHERE quoted.id = ${messageId})`.mapWith(
    (json: string) => JSON.parse(json) as Quote,
  );
}

/** Null once the message is deleted. */
export async function getQuote({ db }: Context, messageId: string | null): Promise<Quote | null> {
  if (messageId === null) return null;
  const [row] = await db.read(({ orm }) =>
    orm.select({ quote: quoteOf(messageId) }).from(sql`(SELECT 1)`),
  );
  return row?.quote ?? null;
}

async function findPosition({ rows }: Session, filter: MessageFilter): Promise<Cursor | undefined> {
  if (filter.messageId === undefined) return undefined;
  const [position] = await rows<Cursor>(
    'SELECT created_at, rowid FROM chat_messages WHERE id = ? AND channel_id = ?',
    [filter.messageId, filter.channelId],
  );
  return position;
}

async function readPage(
  { orm }: Session,
  where: SQL | undefined,
  order: SQL[],
): Promise<Page<ShownMessage, Cursor>> {
  const item = { ...getTableColumns(chatMessages), quote: quoteOf(sql`chat_messages.reply_to_id`) };
  return toPage(
    await orm
      .select({ item, position: PAGING.position })
      .from(chatMessages)
      .where(where)
      .orderBy(...order)
      .limit(PAGING.limit),
  );
}

/** From where the channel was opened, that message included, back in time. */
export function listMessages(
  { db }: Context,
  filter: MessageFilter,
  cursor: Cursor | null,
): Promise<Page<ShownMessage, Cursor>> {
  return db.read(async (session) => {
    const opened = cursor ? undefined : await findPosition(session, filter);
    const isNext = opened ? sql`${POSITION} <= ${opened}` : PAGING.after(cursor);
    const where = and(eq(chatMessages.channelId, filter.channelId), isNext);
    return readPage(session, where, PAGING.order);
  });
}

/** From after where the channel was opened, forward in time. */
export function listLaterMessages(
  { db }: Context,
  filter: MessageFilter,
  cursor: Cursor | null,
): Promise<Page<ShownMessage, Cursor>> {
  return db.read(async (session) => {
    const after = cursor ?? (await findPosition(session, filter));
    if (!after) return { items: [], next: null };
    const where = and(eq(chatMessages.channelId, filter.channelId), sql`${POSITION} > ${after}`);
    return readPage(session, where, [asc(chatMessages.createdAt), sql`rowid`]);
  });
}
