/** After members, entries or groups have been made one, the files that brought them add nothing. */
import { createTestContext } from '@/testing/context';
import { exported, importContent } from '@/testing/import-samples';
import {
  add,
  addedInAll,
  hour,
  interval,
  plan,
  runSql,
  source,
  stored,
  switchTo,
} from '@/testing/import-sources';

import { mergeGroups } from './group-merge.service';
import { listGroups } from './group.service';
import { listMembers } from './member-list.service';
import { mergeMembers } from './member-removal.service';
import { joinOverlaps, listOverlaps } from './overlap.service';

const first = () =>
  source({
    exportedAt: hour(24),
    members: ['Ash'],
    groups: [{ id: 'kids', name: 'Kids', members: ['Ash'], description: 'Small' }],
    intervals: [interval('Ash', 8, 12, { status: 'At work' }), interval('Ash', 14, 16)],
  });
const second = () =>
  source({
    format: 'pluralkit',
    members: ['Ashe'],
    groups: [{ id: 'littles', name: 'Littles', members: ['Ashe'] }],
    switches: [switchTo(8.5, 'Ashe'), switchTo(13), switchTo(14.5, 'Ashe'), switchTo(15)],
  });

let context;
let ash;
let ashe;
beforeEach(async () => {
  context = await createTestContext();
  await add(context, first());
  await add(context, second());
  [ash, ashe] = (await listMembers(context)).map(({ id }) => id);
});

async function expectNothingNew() {
  const before = await stored(context);
  for (const file of [first, second]) {
    expect((await plan(context, file())).preview).toMatchObject({ differences: [], deleted: [] });
    expect(addedInAll(await add(context, file()))).toBe(0);
  }
  expect((await stored(context)).frontEntries).toEqual(before.frontEntries);
}

test('two members and their entries', async () => {
  const earlierExport = await exported(context);
  await mergeMembers(context, ashe, ash);
  expect((await stored(context)).history).toEqual(['Ash 8-12', '+Ash 12-13', 'Ash 14-16']);
  await expectNothingNew();
  expect(addedInAll(await importContent(context, earlierExport))).toBe(0);
});

test('entries that the first release doubled', async () => {
  await runSql(context, 'UPDATE front_entries SET member_id = ?', [ash]);
  await runSql(context, 'UPDATE import_links SET record_id = replace(record_id, ?, ?)', [
    ashe,
    ash,
  ]);
  await runSql(context, 'UPDATE group_members SET member_id = ?', [ash]);
  await runSql(context, 'DELETE FROM members WHERE id = ?', [ashe]);
  await joinOverlaps(
    context,
    (await listOverlaps(context)).map(({ key }) => key),
  );
  expect((await stored(context)).history).toEqual(['Ash 8-12', '+Ash 12-13', 'Ash 14-16']);
  await expectNothingNew();
});

test('two groups', async () => {
  await mergeGroups(context, [(await listGroups(context)).map(({ id }) => id)]);
  await expectNothingNew();
  expect(await listGroups(context)).toHaveLength(1);
});
