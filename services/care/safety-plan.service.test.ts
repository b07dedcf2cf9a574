import { createTestContext } from '@/testing/context';
import { SAFETY_SECTIONS, safetySectionsSchema } from '@/types/safety-plan';

import {
  deleteSafetyItem,
  getSafetySections,
  listTrustedPeople,
  moveSafetyItem,
  saveSafetyItem,
} from './safety-plan.service';

let context;
beforeEach(async () => {
  context = await createTestContext();
});

const item = (text, phone = '') => ({ text, phone });
const add = (key, ...texts) =>
  Promise.all(texts.map((text) => saveSafetyItem(context, key, item(text))));
const lists = async () =>
  (await getSafetySections(context)).map(({ items }) => items.map(({ text }) => text));

test('starts with the five sections, empty', async () => {
  expect(await getSafetySections(context)).toEqual(
    SAFETY_SECTIONS.map((key) => ({ key, items: [] })),
  );
});

test('adds, edits and deletes within one section, and refuses blank text', async () => {
  await add('copingSteps', 'Tea', ' Walk ', 'Music');
  await add('reasons', 'The cat');
  await saveSafetyItem(context, 'copingSteps', item('Walk outside'), item('Walk'));
  await deleteSafetyItem(context, 'copingSteps', item('Tea'));
  await expect(add('reasons', ' ')).rejects.toThrow('common.errors.required');
  expect(await lists()).toEqual([[], ['Walk outside', 'Music'], [], ['The cat'], []]);
});

test('with the plan open twice, nothing is saved twice, lost or deleted in place of another', async () => {
  await add('warningSigns', 'No sleep', 'No meals', 'No calls', 'No calls');
  await moveSafetyItem(context, 'warningSigns', item('No sleep'), 1);
  for (let tries = 0; tries < 2; tries++) {
    await deleteSafetyItem(context, 'warningSigns', item('No sleep'));
    await saveSafetyItem(context, 'warningSigns', item('No lunch'), item('No meals'));
  }
  await saveSafetyItem(context, 'warningSigns', item('No dinner'), item('No meals'));
  expect((await lists())[0]).toEqual(['No lunch', 'No calls', 'No dinner']);
});

test('an item moves one place, and not past either end', async () => {
  await add('warningSigns', 'A', 'B', 'C');
  await moveSafetyItem(context, 'warningSigns', item('A'), -1);
  await moveSafetyItem(context, 'warningSigns', item('C'), 1);
  await moveSafetyItem(context, 'warningSigns', item('C'), -1);
  expect((await lists())[0]).toEqual(['A', 'C', 'B']);
});

test('a plan from release 1 takes a number, which moves with its person and stays beside plain items', async () => {
  const old = JSON.stringify([{ key: 'peopleAndPlaces', items: ['The library', 'Jo'] }]);
  await context.db.write(({ rows }) => rows('INSERT INTO safety_plan VALUES (1, ?, 0)', [old]));
  const jo = item('Jo', '+44 7700 900123');

  await saveSafetyItem(context, 'peopleAndPlaces', jo, item('Jo'));
  await moveSafetyItem(context, 'peopleAndPlaces', jo, -1);

  expect(await listTrustedPeople(context)).toEqual([jo]);
  const [[stored]] = await context.db.read(({ rows }) => rows('SELECT sections FROM safety_plan'));
  expect(safetySectionsSchema.parse(JSON.parse(stored))[2]).toEqual({
    key: 'peopleAndPlaces',
    items: ['Jo', 'The library'],
    phones: [jo.phone, ''],
  });
});
