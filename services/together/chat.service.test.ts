import { addMember, createTestContext } from '@/testing/context';
import { allPages } from '@/testing/pages';

import {
  deleteChannel,
  deleteMessage,
  editMessage,
  listChannels,
  postMessage,
  saveChannel,
} from './chat.service';
import { getQuote, listLaterMessages, listMessages } from './message-list.service';
import { chatMessages } from '../database/schema';
import { getDrafts, saveDrafts } from '../drafts/draft.service';

let context, ash, general, lastStatement;
beforeEach(async () => {
  context = await createTestContext({ onStatement: (sql) => (lastStatement = sql) });
  ash = await addMember(context, 'Ash');
  general = await saveChannel(context, null, 'General');
});

const post = (body, channelId = general) =>
  postMessage(context, channelId, { memberId: ash, body, replyToId: null });
const edit = (id, body, changes = {}) =>
  editMessage(context, id, { memberId: ash, body, replyToId: null, ...changes });
const messages = async () => (await allPages(listMessages, context, { channelId: general })).flat();

test('lists channels by name, and a renamed one keeps its messages', async () => {
  await saveChannel(context, null, 'ideas');
  await post('Hello');
  await saveChannel(context, general, ' Kitchen ');
  expect(await listChannels(context)).toMatchObject([
    { name: 'ideas', messageCount: 0, lastMessageAt: null },
    { name: 'Kitchen', messageCount: 1, lastMessageAt: context.now() },
  ]);
});

test('pages from the newest, in the order posted even within one instant', async () => {
  await post('Elsewhere', await saveChannel(context, null, 'Other'));
  const ids = [];
  for (let index = 0; index < 80; index++) ids.unshift(await post(`Message ${index}`));
  const pages = await allPages(listMessages, context, { channelId: general });
  expect(pages.map((page) => page.length)).toEqual([40, 40]);
  expect(pages.flat().map(({ id }) => id)).toEqual(ids);
});

test('a page is read from the index, with no sort of the whole channel', async () => {
  await listMessages(context, { channelId: general }, [1, 1]);
  const query = `EXPLAIN QUERY PLAN ${lastStatement}`;
  const plan = await context.db.read(({ rows }) => rows(query, [general, 1, 1, 41]));
  expect(plan.map((step) => step[3]).filter((step) => !/quoted|SUBQUERY/.test(step))).toEqual([
    expect.stringMatching(/USING INDEX \w+ \(channel_id=\? AND .*created_at/),
  ]);
});

test('an edit is marked only when something changed', async () => {
  const id = await post('Helo');
  const createdAt = context.now();
  context.clock.time += 5000;
  await edit(id, 'Helo ');
  expect(await messages()).toMatchObject([{ editedAt: null }]);
  await edit(id, 'Hello');
  expect(await messages()).toMatchObject([
    { body: 'Hello', memberId: ash, createdAt, editedAt: context.now() },
  ]);
});

test('the limit counts characters, and a longer imported message stays editable', async () => {
  await post('🌙'.repeat(2000));
  await expect(post('x'.repeat(2001))).rejects.toThrow('common.errors.tooLong');
  await expect(post('  ')).rejects.toThrow('common.errors.required');
  await expect(post('Hi', 'gone')).rejects.toThrow('common.errors.notFound');
  const imported = { id: 'long', channelId: general, body: 'x'.repeat(3000), createdAt: 1 };
  await context.db.write(({ orm }) => orm.insert(chatMessages).values(imported));
  await edit('long', 'y'.repeat(3000));
  expect((await messages())[1].body).toBe('y'.repeat(3000));
});

test('deleting takes the drafts along, and leaves other channels alone', async () => {
  const other = await saveChannel(context, null, 'Other');
  const [first, second, kept] = [await post('1'), await post('2'), await post('3', other)];
  const keys = [first, second, kept].map((id) => `message:${id}`);
  await saveDrafts(
    context,
    Object.fromEntries([...keys, `chat:${general}`].map((key) => [key, 'text'])),
  );
  await deleteMessage(context, first);
  expect(await messages()).toMatchObject([{ id: second }]);
  expect(await getDrafts(context)).not.toHaveProperty([keys[0]]);
  await deleteChannel(context, general);
  expect(await getDrafts(context)).toEqual({ [keys[2]]: 'text' });
  expect(await listChannels(context)).toMatchObject([{ name: 'Other', messageCount: 1 }]);
  expect(await messages()).toEqual([]);
});

test('a message’s author can be corrected', async () => {
  const memberId = await addMember(context, 'Bo');
  await edit(await post('Mine'), 'Mine', { memberId });
  expect(await messages()).toMatchObject([{ memberId, editedAt: context.now() }]);
});

test('a reply quotes its message and outlives it, sent or not', async () => {
  const replyToId = await post('Tea?');
  const reply = () => postMessage(context, general, { memberId: null, body: 'Yes', replyToId });
  await reply();
  const quote = { id: replyToId, memberId: ash, preview: 'Tea?' };
  expect(await messages()).toMatchObject([{ quote }, { quote: null }]);
  expect(await getQuote(context, replyToId)).toEqual(quote);
  await deleteMessage(context, replyToId);
  await reply();
  expect(await messages()).toMatchObject([{ quote: null }, { quote: null }]);
  expect(await getQuote(context, replyToId)).toBeNull();
});

test('opened at one message, a channel pages both ways with none missed or repeated', async () => {
  const ids = [];
  for (let index = 0; index < 100; index++) ids.push(await post(`Message ${index}`));
  const read = async (service, messageId) =>
    (await allPages(service, context, { channelId: general, messageId }))
      .flat()
      .map(({ id }) => id);
  expect(await read(listMessages, ids[50])).toEqual(ids.slice(0, 51).reverse());
  expect(await read(listLaterMessages, ids[50])).toEqual(ids.slice(51));
  expect(await read(listMessages, 'deleted')).toHaveLength(100);
  expect(await read(listLaterMessages, 'deleted')).toEqual([]);
});
