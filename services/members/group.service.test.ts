import fc from 'fast-check';

import { addMember, createTestContext } from '@/testing/context';
import { branchOf, membersOfBranch, unfoldedPart } from '@/utils/group-tree';

import { changeMembers } from './bulk-change.service';
import {
  deleteGroup,
  listGroups,
  readGroupMemberIds,
  saveGroup,
  setGroupMembers,
} from './group.service';
import { getDrafts, saveDrafts } from '../drafts/draft.service';

let context;
beforeEach(async () => {
  context = await createTestContext();
});

const save = (id, name, parentId = null) =>
  saveGroup(context, id, { name, parentId, description: null, color: null });
const paths = async () => (await listGroups(context)).map(({ path }) => path.join('/'));

test('lists each group before its subgroups, siblings in the order made', async () => {
  const work = await save(null, 'Work');
  const home = await save(null, 'Home');
  await save(null, 'Nights', await save(null, 'Shifts', work));
  await save(null, 'Garden', home);
  expect(await paths()).toEqual([
    'Work',
    'Work/Shifts',
    'Work/Shifts/Nights',
    'Home',
    'Home/Garden',
  ]);
  expect((await listGroups(context)).map(({ depth }) => depth)).toEqual([0, 1, 2, 0, 1]);
});

test('an edit keeps the place, members and subgroups; a move takes the subgroups along', async () => {
  const ash = await addMember(context, 'Ash');
  const a = await save(null, 'A');
  const b = await save(null, 'B');
  await save(null, 'Inner', a);
  await setGroupMembers(context, a, [ash]);
  await saveGroup(context, a, { name: ' Z ', description: 'Hi', color: '#14b8a6', parentId: null });
  expect((await listGroups(context))[0]).toMatchObject({
    name: 'Z',
    description: 'Hi',
    color: '#14b8a6',
    memberIds: [ash],
  });
  await save(a, 'Z', b);
  expect(await paths()).toEqual(['B', 'B/Z', 'B/Z/Inner']);
});

test('refuses a cycle, a deleted group and a bad name', async () => {
  const top = await save(null, 'Top');
  const low = await save(null, 'Low', await save(null, 'Mid', top));
  await expect(save(top, 'Top', top)).rejects.toThrow('groups.errors.cycle');
  await expect(save(top, 'Top', low)).rejects.toThrow('groups.errors.cycle');
  await expect(save('gone', 'Old')).rejects.toThrow('common.errors.notFound');
  await expect(save(null, ' ')).rejects.toThrow('common.errors.required');
  await expect(save(null, 'x'.repeat(81))).rejects.toThrow('common.errors.tooLong');
  expect(await paths()).toEqual(['Top', 'Top/Mid', 'Top/Mid/Low']);
});

test('a group whose parent has been deleted is saved at the top, as the form shows it', async () => {
  await save(null, 'New', 'gone');
  expect(await paths()).toEqual(['New']);
});

test('a change leaves what it does not name', async () => {
  const id = await saveGroup(context, null, { name: 'Low', emoji: ' 🌙 ', description: 'Hi' });
  await saveGroup(context, id, { parentId: await save(null, 'Top') });
  await saveGroup(context, id, { name: 'Lower' });
  expect((await listGroups(context))[1]).toMatchObject({
    path: ['Top', 'Lower'],
    emoji: '🌙',
    description: 'Hi',
  });
});

test('siblings may not come to share a name, but imported ones that do stay editable', async () => {
  const top = await save(null, 'Littles');
  const inner = await save(null, 'Littles', top);
  const other = await save(null, 'Other');
  await expect(save(null, ' littles ')).rejects.toThrow('groups.errors.nameTaken');
  await expect(save(other, 'Littles')).rejects.toThrow('groups.errors.nameTaken');
  await expect(save(inner, 'Littles')).rejects.toThrow('groups.errors.nameTaken');

  await context.db.write(({ rows }) => rows("UPDATE groups SET name = 'Littles'"));
  await expect(saveGroup(context, other, { description: 'Hi' })).resolves.toBe(other);
});

test('a folded group hides its whole branch', async () => {
  const top = await save(null, 'Top');
  const mid = await save(null, 'Mid', top);
  await save(null, 'Low', mid);
  await save(null, 'Side', top);
  await save(null, 'Last');
  const tree = await listGroups(context);
  const without = (closed) => unfoldedPart(tree, (id) => id !== closed).map(({ name }) => name);
  expect(without(mid)).toEqual(['Top', 'Mid', 'Side', 'Last']);
  expect(without(top)).toEqual(['Top', 'Last']);
});

test('deleting lifts the subgroups one level, keeps the members and drops the draft', async () => {
  const ash = await addMember(context, 'Ash');
  const mid = await save(null, 'Mid', await save(null, 'Top'));
  await save(null, 'Low', mid);
  await setGroupMembers(context, mid, [ash]);
  await saveDrafts(context, { [`group:${mid}`]: { name: 'M' } });
  await deleteGroup(context, mid);
  expect(await paths()).toEqual(['Top', 'Top/Low']);
  expect(await context.db.read(({ rows }) => rows('SELECT id FROM members'))).toEqual([[ash]]);
  expect(await getDrafts(context)).toEqual({});
});

test('a branch holds the members of its subgroups, each once', async () => {
  const [ash, bo, cy] = await Promise.all(['Ash', 'Bo', 'Cy'].map((n) => addMember(context, n)));
  const top = await save(null, 'Top');
  const low = await save(null, 'Low', top);
  await setGroupMembers(context, await save(null, 'Other'), [cy]);
  await setGroupMembers(context, top, [ash, ash, 'gone']);
  await setGroupMembers(context, low, [ash, bo, cy]);
  await changeMembers(context, [cy], { set: 'group', groupId: low, to: false });
  const stored = await context.db.read((session) => readGroupMemberIds(session, top));
  expect(stored.sort()).toEqual([ash, bo]);
  expect(membersOfBranch(await listGroups(context), top)).toEqual(new Set([ash, bo]));
});

test('a loop stored by an edited file still lists, and can be undone', async () => {
  const a = await save(null, 'A');
  const b = await save(null, 'B', a);
  await context.db.write(({ rows }) =>
    rows('UPDATE groups SET parent_id = ? WHERE id = ?', [b, a]),
  );
  expect(await paths()).toEqual(['A', 'A/B']);
  expect(await context.db.read((session) => readGroupMemberIds(session, a))).toEqual([]);
  await save(b, 'B');
  expect(await paths()).toEqual(['B', 'B/A']);
});

test('a move is refused exactly when the new parent is inside the group', async () => {
  const ids = await Promise.all([...'ABCDEF'].map((name) => save(null, name)));
  const pick = fc.constantFrom(...ids);
  const move = fc.asyncProperty(pick, fc.option(pick), async (id, parentId) => {
    const inside = branchOf(await listGroups(context), id).some((group) => group.id === parentId);
    const refusal = await save(id, id, parentId).catch((error) => error.key);
    expect(refusal).toBe(inside ? 'groups.errors.cycle' : id);
  });
  await fc.assert(move, { seed: 5, numRuns: 150 });
});
