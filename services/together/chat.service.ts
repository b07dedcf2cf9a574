import { eq, getTableColumns, type SQL, sql } from 'drizzle-orm';

import { MAX_LENGTH } from '@/constants/limits';
import type { ChatChannel, ChatMessage, Instant } from '@/types/model';
import { requireText } from '@/utils/length-rules';
import { compareText } from '@/utils/text';

import type { Context } from '../context';
import type { Session } from '../database/database';
import { chatChannels, chatMessages, drafts } from '../database/schema';
import { forgetDraftsOf } from '../drafts/draft.service';
import { found, memberOrNobody } from '../records/queries';

export type ChannelSummary = ChatChannel & { messageCount: number; lastMessageAt: Instant | null };
export type MessageInput = Pick<ChatMessage, 'memberId' | 'body' | 'replyToId'>;

const IN_CHANNEL = sql`FROM chat_messages WHERE channel_id = chat_channels.id`;

/** By name, so that a channel stays where it was last seen. */
export async function listChannels({ db }: Context): Promise<ChannelSummary[]> {
  const channels = await db.read(({ orm }) =>
    orm
      .select({
        ...getTableColumns(chatChannels),
        messageCount: sql<number>`(SELECT count(*) ${IN_CHANNEL})`,
        lastMessageAt: sql<Instant | null>`(SELECT max(created_at) ${IN_CHANNEL})`,
      })
      .from(chatChannels),
  );
  return channels.sort((a, b) => compareText(a.name, b.name));
}

async function readChannel({ orm }: Session, id: string): Promise<ChatChannel> {
  return found(await orm.select().from(chatChannels).where(eq(chatChannels.id, id)));
}

export function getChannel({ db }: Context, id: string): Promise<ChatChannel> {
  return db.read((session) => readChannel(session, id));
}

/** Creates the channel when `channelId` is null. */
export function saveChannel(
  { db, newId }: Context,
  channelId: string | null,
  typedName: string,
): Promise<string> {
  return db.write(async (session) => {
    const before = channelId ? await readChannel(session, channelId) : null;
    const id = channelId ?? newId();
    const name = requireText(typedName, MAX_LENGTH.name, before?.name);
    await session.orm
      .insert(chatChannels)
      .values({ id, name })
      .onConflictDoUpdate({ target: chatChannels.id, set: { name } });
    return id;
  });
}

/** Its messages go with it, and so do unsaved edits of them. */
export function deleteChannel({ db }: Context, id: string): Promise<void> {
  return db.write(async (session) => {
    await session.orm
      .delete(drafts)
      .where(
        sql`substr(key, instr(key, ':') + 1) IN (SELECT id FROM chat_messages WHERE channel_id = ${id})`,
      );
    await session.orm.delete(chatChannels).where(eq(chatChannels.id, id));
    await forgetDraftsOf(session, id);
  });
}

/** An unsent reply can outlive the message that it answers. */
function messageOrNone(messageId: string | null): SQL {
  return sql`(SELECT id FROM chat_messages WHERE id = ${messageId})`;
}

export function postMessage(
  { db, newId, now }: Context,
  channelId: string,
  input: MessageInput,
): Promise<string> {
  return db.write(async (session) => {
    await readChannel(session, channelId);
    const id = newId();
    await session.orm.insert(chatMessages).values({
      id,
      channelId,
      memberId: memberOrNobody(input.memberId),
      body: requireText(input.body, MAX_LENGTH.chatMessage),
      replyToId: messageOrNone(input.replyToId),
      createdAt: now(),
    });
    return id;
  });
}

/** Saving it as it was does not mark it as edited. */
export function editMessage({ db, now }: Context, id: string, input: MessageInput): Promise<void> {
  return db.write(async ({ orm }) => {
    const before = found(await orm.select().from(chatMessages).where(eq(chatMessages.id, id)));
    const body = requireText(input.body, MAX_LENGTH.chatMessage, before.body);
    const { memberId, replyToId } = input;
    if (
      body === before.body.trim() &&
      memberId === before.memberId &&
      replyToId === before.replyToId
    )
      return;
    await orm
      .update(chatMessages)
      .set({
        body,
        memberId: memberOrNobody(memberId),
        replyToId: messageOrNone(replyToId),
        editedAt: now(),
      })
      .where(eq(chatMessages.id, id));
  });
}

export function deleteMessage({ db }: Context, id: string): Promise<void> {
  return db.write(async (session) => {
    await session.orm.delete(chatMessages).where(eq(chatMessages.id, id));
    await forgetDraftsOf(session, id);
  });
}
