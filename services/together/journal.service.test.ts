import { DAY } from '@/constants/time';
import { addMember, createTestContext } from '@/testing/context';
import { allPages } from '@/testing/pages';
import { plainText } from '@/utils/markdown/plain-text';

import {
  deleteJournalEntry,
  getJournalEntry,
  listJournal,
  saveJournalEntry,
} from './journal.service';
import { getDrafts, saveDrafts } from '../drafts/draft.service';

const ALL = { authorId: null, day: null };
let context;
beforeEach(async () => {
  context = await createTestContext();
});

const save = (id, fields) =>
  saveJournalEntry(context, id, { title: '', body: '', memberId: null, createdAt: 1, ...fields });

test('pages by the chosen date, not by when it was written', async () => {
  for (let day = 0; day < 50; day++) await save(null, { title: 'Day', createdAt: (day * 7) % 50 });
  const dates = (await allPages(listJournal, context, ALL))
    .flat()
    .map(({ createdAt }) => createdAt);
  expect(dates).toEqual(Array.from({ length: 50 }, (_, index) => 49 - index));
});

test('keeps a long entry whole, and lists only its start', async () => {
  const body = '🌧'.repeat(50_000);
  const id = await save(null, { body });
  expect((await getJournalEntry(context, id)).body).toBe(body);
  expect((await listJournal(context, ALL, null)).items[0].excerpt).toBe('🌧'.repeat(400));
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

test('the start of an entry never uncovers a spoiler that it cuts through', async () => {
  await save(null, { body: `Today ||${'secret '.repeat(100)}|| ended.` });
  const [{ excerpt }] = (await listJournal(context, ALL, null)).items;
  expect(plainText(excerpt)).toBe('Today [Spoiler] ended.');
});

test('lists one author’s entries, and from the end of a day back', async () => {
  const ash = await addMember(context, 'Ash');
  const day = context.now() - 5 * DAY;
  await save(null, { title: 'Before', createdAt: day - DAY });
  await save(null, { title: 'On', createdAt: day + 1000, memberId: ash });
  await save(null, { title: 'After', createdAt: day + DAY, memberId: ash });
  const titles = async (filter) =>
    (await listJournal(context, { ...ALL, ...filter }, null)).items.map(({ title }) => title);
  expect(await titles({ authorId: ash })).toEqual(['After', 'On']);
  expect(await titles({ day })).toEqual(['On', 'Before']);
});

test('refuses a day that has not come, unless the entry already had it', async () => {
  const entry = { title: 'Rain', createdAt: context.now() };
  const id = await save(null, entry);
  context.clock.time -= 2 * DAY;
  await expect(save(null, entry)).rejects.toThrow('journal.errors.future');
  await save(id, { ...entry, title: 'Sun' });
  expect((await getJournalEntry(context, id)).title).toBe('Sun');
});
