import { addMember, createTestContext } from '@/testing/context';
import { allPages } from '@/testing/pages';
import { NOT_SURE_ID } from '@/utils/not-sure';
import { findWord } from '@/utils/search-words';

import { searchKind, searchKinds } from './search.service';
import { PROFILE_KINDS, WRITING_KINDS } from './sources';
import * as schema from '../database/schema';
import { switchFront } from '../front/front.service';

let context, ash;
const store = (table, ...rows) => context.db.write(({ orm }) => orm.insert(table).values(rows));
const searchEverything = (text) => searchKinds(context, [...PROFILE_KINDS, ...WRITING_KINDS], text);
const find = async (text) => (await searchEverything(text)).flatMap(({ hits }) => hits);
const note = (body) => store(schema.notes, { id: context.newId(), body, createdAt: 1 });

beforeEach(async () => {
  context = await createTestContext();
  ash = await addMember(context, 'Ash');
  await store(schema.chatChannels, { id: 'kitchen', name: 'Kitchen' });
});

test('finds a word in every kind of writing, whatever its case and accents', async () => {
  const customFields = [{ key: 'Drink', value: 'CAFÉ', order: 0 }];
  await addMember(context, 'Bo', { customFields });
  await addMember(context, 'Cy', { roles: ['Café owner'], archived: true });
  await addMember(context, 'Zafé Café');
  await store(schema.groups, { id: 'g', name: 'Day', description: 'ｃａｆｅ', order: 0 });
  await note('At the cafe\u0301');
  await store(schema.chatMessages, { id: 'm', channelId: 'kitchen', body: 'Cafe?', createdAt: 2 });
  await store(schema.journalEntries, {
    id: 'j',
    title: 'Café',
    body: 'Rain',
    createdAt: 3,
    updatedAt: 3,
  });
  await store(schema.polls, { id: 'p', question: 'Where?', createdAt: 4 });
  await store(schema.pollOptions, { id: 'o', pollId: 'p', label: 'The café', order: 0 });
  await store(schema.frontEntries, {
    id: 'f',
    memberId: ash,
    startAt: 5,
    isPrimary: true,
    notes: 'Car is by the café',
  });

  expect(await find(' cafÉ ')).toMatchObject([
    { kind: 'member', title: 'Zafé Café', excerpt: null },
    { kind: 'member', title: 'Bo', excerpt: 'Drink: CAFÉ' },
    { kind: 'member', title: 'Cy', excerpt: 'Café owner' },
    { kind: 'group', id: 'g' },
    { kind: 'note' },
    { kind: 'message', id: 'm', channelId: 'kitchen', title: 'Kitchen', excerpt: 'Cafe?' },
    { kind: 'journal', id: 'j' },
    { kind: 'poll', id: 'p', excerpt: 'The café' },
    { kind: 'front', id: 'f', at: 5, memberId: ash },
  ]);
  expect(await find('cafe car')).toMatchObject([{ id: 'f' }]);
  expect(await find(' ')).toEqual([]);
});

test('signs are searched as text, and the way that fields are stored is not', async () => {
  await addMember(context, 'Bo', { customFields: [{ key: 'Says', value: '"hi"', order: 0 }] });
  await note('100% it’s_done');
  for (const text of ['%', "it's_", '"hi"']) expect(await find(text)).toHaveLength(1);
  for (const text of ['order', '1_0', '[']) expect(await find(text)).toEqual([]);
});

test('a spoiler stays hidden, also when the word is inside it or the passage cuts it', async () => {
  await note(`Avoid ||${'loud '.repeat(50)}dentist ${'loud '.repeat(50)}|| today`);
  const customFields = ['a || b', '||loud dentist||'].map((value, order) => ({
    key: 'K',
    value,
    order,
  }));
  await addMember(context, 'Bo', { customFields });
  expect(await find('dentist')).toMatchObject([
    { excerpt: 'K: [Spoiler]' },
    { excerpt: 'Avoid [Spoiler] today' },
  ]);
  expect(await find('today')).toMatchObject([{ excerpt: 'Avoid [Spoiler] today' }]);
});

test('a status that an import cut inside its spoiler stays hidden too', async () => {
  const words = { status: 'after ||the ca', notes: 'after ||the call||' };
  await store(schema.frontEntries, {
    id: 'f',
    memberId: ash,
    startAt: 5,
    isPrimary: true,
    ...words,
  });
  for (const text of ['after', 'the'])
    expect(await find(text)).toMatchObject([{ excerpt: 'after [Spoiler]' }]);
});

test('shows the passage from deep in a long text', async () => {
  await note(`${'Größe '.repeat(20_000)}in der Straße dort`);
  expect((await find('strasse'))[0].excerpt).toBe('…Größe Größe Größe in der Straße dort');
  expect(findWord('Die Straße 🌙', 'strasse')).toEqual({ start: 4, end: 10 });
});

test('pages through a long channel, newest first, with none missed or repeated', async () => {
  await context.db.write(({ rows }) =>
    rows(`WITH RECURSIVE n(i) AS (SELECT 0 UNION ALL SELECT i + 1 FROM n WHERE i < 4999)
      INSERT INTO chat_messages (id, channel_id, created_at, body)
      SELECT 'm' || i, 'kitchen', i / 700, iif(i % 50 = 0, 'tea', 'café') FROM n`),
  );
  const hits = (await allPages(searchKind, context, { kind: 'message', text: 'tea' })).flat();
  expect(hits.map(({ id }) => id)).toEqual(
    Array.from({ length: 100 }, (_, i) => `m${4950 - 50 * i}`),
  );
  expect(await searchEverything('tea')).toMatchObject([{ hits: { length: 3 }, hasMore: true }]);
});

test('pages members by name', async () => {
  for (let number = 50; number > 0; number--) await addMember(context, `Sam ${number}`);
  const hits = (await allPages(searchKind, context, { kind: 'member', text: 'sam' })).flat();
  expect(hits.map(({ title }) => title)).toEqual(
    Array.from({ length: 50 }, (_, i) => `Sam ${i + 1}`),
  );
});

test('a search stops once no screen waits for it', async () => {
  const stopper = new AbortController();
  const search = searchKinds({ ...context, signal: stopper.signal }, ['member'], 'ash');
  stopper.abort();
  await expect(search).rejects.toThrow('cancelled');
});

test('a word with LIKE’s wildcards, or of any length, finds only itself', async () => {
  const long = 'x'.repeat(60_000);
  for (const body of ['100% sure', '1000 sure', 'a_b', 'axb', long])
    await context.db.write(({ rows }) =>
      rows('INSERT INTO notes (id, body, created_at) VALUES (?, ?, 1)', [body.slice(0, 9), body]),
    );
  const ids = async (word) => (await find(word)).map(({ id }) => id);
  expect([await ids('100%'), await ids('A_B'), await ids(long)]).toEqual([
    ['100% sure'],
    ['a_b'],
    ['xxxxxxxxx'],
  ]);
});

test('the built-in "Not sure who" is no profile to find', async () => {
  await switchFront(context, NOT_SURE_ID);
  await addMember(context, 'Sure thing', { isCustomFront: true });
  expect(await find('sure')).toMatchObject([{ kind: 'member', title: 'Sure thing' }]);
});
