import { createTestContext } from '@/testing/context';
import { add, addedInAll, hour, plan } from '@/testing/import-sources';
import { entryList, historyOf, listed, NAMES, TAKE_ALL } from '@/testing/merge-files';

const COUNT = 3500;
const startOf = (index) => index - 5000;
const entries = (count = COUNT) =>
  Array.from({ length: count }, (_, index) => [
    NAMES[index % 3],
    startOf(index),
    startOf(index + 1),
  ]);
const unchangedIn = ({ decisions }) =>
  decisions.lists.frontEntries.unchangedIds.filter(Boolean).length;

async function afterImport() {
  const context = await createTestContext();
  await add(context, entryList(entries(), { at: 1 }));
  return context;
}

it('matches what a later file repeats, and adds the rest once', async () => {
  const context = await afterImport();
  const later = entryList(entries(COUNT + 10), { at: 2 });
  expect(unchangedIn(await plan(context, later))).toBe(COUNT);
  expect(addedInAll(await add(context, later))).toBe(10);
  expect(addedInAll(await add(context, later))).toBe(0);
  expect(await historyOf(context)).toHaveLength(COUNT + 10);
});

it('sees one entry among thousands that was changed or removed there', async () => {
  const context = await afterImport();
  const list = entries();
  list[1500].push({ status: 'At work' });
  list.splice(3201, 1);
  const later = await plan(context, entryList(list, { at: 2 }));
  expect(unchangedIn(later)).toBe(2000);
  expect(listed(later.preview).map((line) => line.split(' ', 2).join(' '))).toEqual([
    'fill Ash',
    'removed Ash',
  ]);
});

it('sees one entry among thousands that was deleted here', async () => {
  const context = await afterImport();
  await context.db.write(({ rows }) =>
    rows('DELETE FROM front_entries WHERE start_at = ?', [hour(startOf(500))]),
  );
  const file = entryList(entries(), { at: 1 });
  expect((await plan(context, file)).preview.counts.frontEntries).toMatchObject({
    new: 0,
    alreadyHere: COUNT - 1,
    deletedHere: 1,
  });
  expect(addedInAll(await add(context, file, { deleted: 'restore' }))).toBe(1);
});

it('compares an entry that was edited here only when asked to', async () => {
  const context = await afterImport();
  const before = await historyOf(context);
  await context.db.write(({ rows }) =>
    rows('UPDATE front_entries SET end_at = end_at - 1800000 WHERE start_at = ?', [
      hour(startOf(500)),
    ]),
  );
  const file = entryList(entries(), { at: 1 });
  expect(listed((await plan(context, file)).preview)).toEqual([]);
  await add(context, file, { ...TAKE_ALL, comparesAgain: true });
  expect(await historyOf(context)).toEqual(before);
});

it('knows an entry again by an id that SQLite could not hold as it is', async () => {
  const context = await createTestContext();
  const withEnd = (end) => entryList([['Ash', 1, end, { id: 'a\0b\ud83d' }]], { at: end });
  await add(context, withEnd(2));
  expect(unchangedIn(await plan(context, withEnd(2)))).toBe(1);
  expect(listed((await plan(context, withEnd(3))).preview)).toEqual(['change Ash times']);
});
