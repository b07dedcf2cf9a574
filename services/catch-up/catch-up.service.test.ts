import fc from 'fast-check';

import { HOUR } from '@/constants/time';
import { addMember, createTestContext } from '@/testing/context';
import { allPages } from '@/testing/pages';

import { countWaitingBefore, getAbsence, getReturningAbsence } from './absence.service';
import { listCatchUp } from './catch-up.service';
import * as schema from '../database/schema';

let context;
const store = (table, ...rows) => context.db.write(({ orm }) => orm.insert(table).values(rows));
const front = (memberId, from, to, fields = {}) =>
  store(schema.frontEntries, {
    id: `${memberId} ${from}`,
    memberId,
    startAt: from * HOUR,
    endAt: to === null ? null : to * HOUR,
    isPrimary: true,
    ...fields,
  });
const written = (id, hour, fields = {}) => ({
  ...{ id, body: id, title: id, question: id, channelId: 'kitchen' },
  ...{ createdAt: hour * HOUR, updatedAt: hour * HOUR, ...fields },
});
const catchUp = async (filter) =>
  (
    await allPages(listCatchUp, context, {
      readerId: 'bo',
      newestFirst: false,
      writtenOnly: false,
      ...filter,
    })
  ).flat();

beforeEach(async () => {
  context = await createTestContext();
  for (const id of ['ash', 'bo', 'cy', 'dee']) await addMember(context, id, { id });
  await addMember(context, 'Asleep', { id: 'asleep', isCustomFront: true });
  await store(schema.chatChannels, { id: 'kitchen', name: 'Kitchen' });
});

test('says when a returning member was last here, and who has been since', async () => {
  await front('dee', 0, 10);
  await front('bo', 1, 10);
  await front('cy', 9, 20);
  await front('asleep', 20, 30);
  await front('ash', 30, 54);
  // A mistaken tap on Dee, put right within a minute.
  await front('bo', 54, 54.5);
  await front('dee', 54.5, 54.515625);
  await front('bo', 54.515625, null);
  expect(await getReturningAbsence(context)).toEqual({
    memberId: 'bo',
    lastHereAt: 10 * HOUR,
    otherIds: ['ash', 'asleep', 'cy'],
  });
  expect(await getAbsence(context, 'ash')).toMatchObject({
    lastHereAt: 54 * HOUR,
    otherIds: ['bo', 'dee'],
  });
});

test('a first visit and a custom front have no absence', async () => {
  await front('asleep', 0, 1);
  await front('asleep', 5, null);
  await front('ash', 6, null, { isPrimary: false });
  expect(await getReturningAbsence(context)).toBeNull();
  expect(await getAbsence(context, 'bo')).toBeNull();
});

test('lists everything since then in order, and marks what waits for the reader', async () => {
  await front('bo', 1, 10, { notes: 'Before' });
  await front('cy', 9, 20);
  await front('ash', 20, null, { status: 'out', notes: 'Car on level 3' });
  await store(schema.notes, written('old note', 2), written('note', 20, { toMemberId: 'bo' }));
  await store(schema.chatMessages, written('old message', 3), written('dentist', 12));
  await store(
    schema.journalEntries,
    written('old entry', 4),
    written('entry', 13),
    written('backdated', 5, { updatedAt: 22 * HOUR }),
  );
  await store(
    schema.polls,
    written('old poll', 6),
    written('poll', 14),
    written('closed', 15, { closed: true }),
  );

  const since = 10 * HOUR;
  expect(await catchUp({ since })).toMatchObject([
    { kind: 'front', memberId: 'cy', endAt: 20 * HOUR },
    { kind: 'message', id: 'dentist', title: 'Kitchen', channelId: 'kitchen' },
    { kind: 'journal', id: 'entry' },
    { kind: 'poll', id: 'poll', isWaiting: true },
    { kind: 'poll', id: 'closed', isWaiting: false },
    { kind: 'front', memberId: 'ash', title: 'out', body: 'Car on level 3', isPrimary: true },
    { kind: 'note', toMemberId: 'bo', isWaiting: true },
    { kind: 'journal', id: 'backdated', at: 22 * HOUR },
  ]);
  expect(await catchUp({ since, writtenOnly: true })).toHaveLength(7);
  expect(await countWaitingBefore(context, 'bo', since)).toEqual({ notes: 1, polls: 1 });
  expect(await countWaitingBefore(context, null, since)).toEqual({ notes: 1, polls: 0 });
});

test('pages either way with nothing missed or repeated, however many share an instant', async () => {
  const tables = [schema.notes, schema.chatMessages, schema.journalEntries, schema.polls];
  const records = fc.sample(fc.tuple(fc.nat(3), fc.nat(5)), { seed: 14, numRuns: 400 });
  for (const [index, [kind, hour]] of records.entries())
    await store(tables[kind], written(`${index}`, hour));
  const expected = records
    .map(([kind, hour], index) => ({ kind, hour, index }))
    .filter(({ hour }) => hour >= 1)
    .sort((a, b) => a.hour - b.hour || a.kind - b.kind || a.index - b.index)
    .map(({ index }) => `${index}`);
  const ids = async (newestFirst) =>
    (await catchUp({ since: HOUR, newestFirst })).map(({ id }) => id);
  expect(await ids(false)).toEqual(expected);
  expect(await ids(true)).toEqual(expected.reverse());
});
