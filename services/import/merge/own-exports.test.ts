/** Our own exports with a changed match, or after an edit by hand. */
import { buffer } from 'node:stream/consumers';

import { HOUR } from '@/constants/time';
import { pluralPortZip } from '@/services/export/pluralport';
import { createTestContext } from '@/testing/context';
import { readContent } from '@/testing/import-files';
import { exported } from '@/testing/import-samples';
import { add, addedInAll, stored } from '@/testing/import-sources';
import { entryList, historyOf, previewOf, TAKE_ALL } from '@/testing/merge-files';

const theirFile = (end = 4, at = 10) =>
  entryList(
    [
      ['Ash', 1, end],
      ['Bo', 4, 6],
    ],
    { at, members: ['Ash', 'Bo'] },
  );
const fullExportOf = async (context) => readContent(await exported(context));

async function phoneWith(file) {
  const context = await createTestContext();
  await add(context, file);
  return context;
}

it('adds a second of someone from a PluralPort file of this very phone', async () => {
  const context = await phoneWith(theirFile());
  const file = await readContent(await buffer(pluralPortZip(context)));
  await add(context, file, { memberTargets: { 0: null } });
  expect((await stored(context)).names).toEqual(['Ash', 'Bo', 'Ash']);
  expect(await historyOf(context)).toEqual(['Ash 1-4', '+Ash 1-4', 'Bo 4-6']);
  expect(addedInAll(await add(context, file))).toBe(0);
});

it('remembers a changed match for a member whom the same file removes', async () => {
  const first = await phoneWith(theirFile());
  const second = await phoneWith(await fullExportOf(first));
  const ashIsBo = { memberTargets: { 0: (await stored(first)).members[1].id } };
  await add(second, theirFile(), ashIsBo);
  first.clock.time = second.clock.time += HOUR;
  const file = await fullExportOf(second);
  await add(first, file, { ...TAKE_ALL, ...ashIsBo });
  expect((await previewOf(first, file)).deleted).toEqual([]);

  first.clock.time = second.clock.time += HOUR;
  await add(first, await fullExportOf(second));
  expect((await stored(first)).names).toEqual(['Bo']);
});

it('keeps one of a link that the file has twice', async () => {
  const json = await exported(await phoneWith(theirFile()));
  const importLinks = [...json.importLinks, ...json.importLinks];
  const context = await phoneWith(await readContent({ ...json, importLinks }));
  await add(context, theirFile(3, 11), TAKE_ALL);
  expect(await historyOf(context)).toEqual(['Ash 1-3', 'Bo 4-6']);
  await add(context, theirFile(4, 12), TAKE_ALL);
  expect(await historyOf(context)).toEqual(['Ash 1-4', 'Bo 4-6']);
});
