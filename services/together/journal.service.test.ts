import { addMember, createTestContext } from '@/testing/context';
import { allPages } from '@/testing/pages';

import {
  deleteJournalEntry,
  getJournalEntry,
  listJournal,
  saveJournalEntry,
} from './journal.service';
import { getDrafts, saveDrafts } from '../drafts/draft.service';

let context;
beforeEach(async () => {
  context = await createTestContext();
});

const save = (id, fields) =>
  saveJournalEntry(context, id, { title: '', body: '', memberId: null, createdAt: 1, ...fields });

test('pages by the chosen date, not by when it was written', async () => {
  for (let day = 0; day < 50; day++) await save(null, { title: 'Day', createdAt: (day * 7) % 50 });
  const dates = (await allPages(listJournal, context)).flat().map(({ createdAt }) => createdAt);
  expect(dates).toEqual(Array.from({ length: 50 }, (_, index) => 49 - index));
});

test('keeps a long entry whole, and lists only its start', async () => {
  const body = '🌧'.repeat(50_000);
  const id = await save(null, { body });
  expect((await getJournalEntry(context, id)).body).toBe(body);
  expect((await listJournal(context, null, null)).items[0].excerpt).toBe('🌧'.repeat(400));
});

test('edits every field and notes when', async () => {
  const ash = await addMember(context, 'Ash');
  const id = await save(null, { title: 'Rain' });
  context.clock.time += 1000;
  const fields = { title: 'Sun', body: 'A walk.', memberId: ash, createdAt: 9 };
  await save(id, fields);
  expect(await getJournalEntry(context, id)).toEqual({ id, ...fields, updatedAt: context.now() });
});

test('refuses an empty entry, and does not bring back a deleted one or its draft', async () => {
  await expect(save(null, { title: ' ', body: '\n' })).rejects.toThrow('journal.errors.empty');
  const id = await save(null, { title: 'Rain' });
  await saveDrafts(context, { [`journal:${id}`]: { body: 'More' } });
  await deleteJournalEntry(context, id);
  await expect(save(id, { title: 'Rain' })).rejects.toThrow('common.errors.notFound');
  expect(await getDrafts(context)).toEqual({});
});
