import { createTestContext } from '@/testing/context';
import { SAFETY_SECTIONS } from '@/types/safety-plan';

import {
  addSafetyItem,
  deleteSafetyItem,
  editSafetyItem,
  getSafetySections,
} from './safety-plan.service';

let context;
beforeEach(async () => {
  context = await createTestContext();
});

const lists = async () => (await getSafetySections(context)).map(({ items }) => items);

test('starts with the five sections, empty', async () => {
  expect(await getSafetySections(context)).toEqual(
    SAFETY_SECTIONS.map((key) => ({ key, items: [] })),
  );
});

test('adds, edits and deletes within one section', async () => {
  await Promise.all(
    ['Tea', ' Walk ', 'Music'].map((t) => addSafetyItem(context, 'copingSteps', t)),
  );
  await addSafetyItem(context, 'reasons', 'The cat');
  await editSafetyItem(context, { section: 'copingSteps', index: 1, text: 'Walk' }, 'Walk outside');
  await deleteSafetyItem(context, { section: 'copingSteps', index: 0, text: 'Tea' });
  expect(await lists()).toEqual([[], ['Walk outside', 'Music'], [], ['The cat'], []]);
});

test('refuses blank text, and a repeated delete spares the next item', async () => {
  await addSafetyItem(context, 'warningSigns', 'No sleep');
  await addSafetyItem(context, 'warningSigns', 'Skipping meals');
  const first = { section: 'warningSigns', index: 0, text: 'No sleep' } as const;
  await expect(editSafetyItem(context, first, ' ')).rejects.toThrow('common.errors.required');
  await deleteSafetyItem(context, first);
  await expect(deleteSafetyItem(context, first)).rejects.toThrow('common.errors.notFound');
  expect((await lists())[0]).toEqual(['Skipping meals']);
});
