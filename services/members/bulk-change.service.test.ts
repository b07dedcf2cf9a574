import { HOUR } from '@/constants/time';
import { createSystem, storedEntries } from '@/testing/front';

import { addSeveralMembers, readNameList, undoAddSeveral } from './add-several.service';
import { changeMembers, undoBulkChange } from './bulk-change.service';
import { listGroups, saveGroup, setGroupMembers } from './group.service';
import { listMembers } from './member-list.service';
import { getCurrentFront, switchFront, toggleCoFront } from '../front/front.service';

const ARCHIVE = { set: 'archived', to: true };

let context;
beforeEach(async () => {
  context = await createSystem();
});

const names = async (flag = 'id') =>
  (await listMembers(context)).filter((one) => one[flag]).map(({ name }) => name);
const fronters = async () => (await getCurrentFront(context)).map(({ memberId }) => memberId);

test.each(['archived', 'favorite'])('Undo of %s leaves those who were so already', async (set) => {
  await changeMembers(context, ['Ash'], { set, to: true });
  const change = await changeMembers(context, ['Ash', 'Bo', 'gone'], { set, to: true });
  expect(change.memberIds).toEqual(['Bo']);
  expect(await names(set)).toEqual(['Ash', 'Bo']);
  await undoBulkChange(context, change);
  expect(await names(set)).toEqual(['Ash']);
});

test.each([
  [true, ['Ash', 'Bo', 'Cy']],
  [false, ['Cy']],
])('joining a group (%s) is undone exactly', async (to, expected) => {
  const groupId = await saveGroup(context, null, { name: 'Day' });
  await setGroupMembers(context, groupId, ['Ash', 'Cy']);
  const inGroup = async () => (await listGroups(context))[0].memberIds.sort();
  const change = await changeMembers(context, ['Ash', 'Bo'], { set: 'group', groupId, to });
  expect(await inGroup()).toEqual(expected);
  await undoBulkChange(context, change);
  expect(await inGroup()).toEqual(['Ash', 'Cy']);
});

describe('archiving those who front', () => {
  beforeEach(async () => {
    await switchFront(context, 'Ash');
    await toggleCoFront(context, 'Bo');
    context.clock.time += HOUR;
  });

  test('ends their fronts, and Undo lets the very entries run on', async () => {
    const before = await storedEntries(context);
    const change = await changeMembers(context, ['Ash', 'Bo'], ARCHIVE);
    expect(await fronters()).toEqual([]);
    await undoBulkChange(context, change);
    expect(await storedEntries(context)).toEqual(before);
  });

  test('is undone without their fronts once someone else has come', async () => {
    const change = await changeMembers(context, ['Ash'], ARCHIVE);
    context.clock.time += HOUR;
    await switchFront(context, 'Cy');
    await undoBulkChange(context, change);
    expect(await names('archived')).toEqual([]);
    expect(await fronters()).toEqual(['Cy']);
  });
});

test.each([
  ['Dee\r\n\r\n  Eli, the elder \n', ['Dee', 'Eli, the elder']],
  ['Dee, Eli;Fen', ['Dee', 'Eli', 'Fen']],
  ['- Dee\n• Eli\n12. Fen\n*Star*\n2.0', ['Dee', 'Eli', 'Fen', '*Star*', '2.0']],
  ['Dee\tEli\ndee\nASH', ['Dee', 'Eli']],
  [' \n', []],
])('the list %j names %j', (text, expected) => {
  expect(readNameList(text, ['Ash']).added).toEqual(expected);
});

test('several are added once, and Undo spares one who has fronted since', async () => {
  const ids = await addSeveralMembers(context, 'Dee\nash\nEli');
  expect(await addSeveralMembers(context, 'Dee\nash\nEli')).toEqual([]);
  expect(await names()).toEqual(['Ash', 'Bo', 'Cy', 'Dee', 'Eli']);
  await switchFront(context, ids[1]);
  await undoAddSeveral(context, ids);
  expect(await names()).toEqual(['Ash', 'Bo', 'Cy', 'Eli']);
});

test.each([
  [`Dee\n${'x'.repeat(81)}`, 'memberList.several.tooLong'],
  [Array.from({ length: 1001 }, (_, n) => `N${n}`).join('\n'), 'memberList.several.tooMany'],
])('a list that cannot be added adds nobody (%#)', async (text, cause) => {
  await expect(addSeveralMembers(context, text)).rejects.toThrow(cause);
  expect(await names()).toEqual(['Ash', 'Bo', 'Cy']);
});
