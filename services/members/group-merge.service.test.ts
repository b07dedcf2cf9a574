import { createSystem } from '@/testing/front';
import { findDoubledGroups } from '@/utils/group-tree';

import { mergeGroups } from './group-merge.service';
import { listGroups, setGroupMembers } from './group.service';
import { groups } from '../database/schema';

let context;
beforeEach(async () => {
  context = await createSystem();
});

/** Stores a group as an import would, whatever its siblings are called. */
async function store(id, name, parentId = null, memberIds = [], fields = {}) {
  await context.db.write(({ orm }) =>
    orm.insert(groups).values({ id, name, parentId, order: 0, ...fields }),
  );
  await setGroupMembers(context, id, memberIds);
}
const tree = async () =>
  (await listGroups(context)).map(({ path, memberIds }) => `${path.join('/')}:${memberIds.sort()}`);

test('the group that stays gains members, subgroups and words, and namesake subgroups join', async () => {
  await store('a', 'Kids', null, ['Ash', 'Bo'], {
    description: 'Small',
    emoji: '🧸',
    color: '#111111',
  });
  await store('a1', 'Quiet', 'a', ['Ash']);
  await store('a2', 'Loud', 'a');
  await store('b', 'Littles', null, ['Bo', 'Cy'], { description: 'Young', color: '#222222' });
  await store('b1', 'quiet', 'b', ['Cy']);

  await mergeGroups(context, [['a', 'b']]);

  expect(await tree()).toEqual(['Littles:Ash,Bo,Cy', 'Littles/Loud:', 'Littles/quiet:Ash,Cy']);
  expect((await listGroups(context))[0]).toMatchObject({
    description: 'Young\n\nSmall\n\nOther name: Kids',
    emoji: '🧸',
    color: '#222222',
  });
});

test.each([
  ['b', 'd', ['A:', 'A/D:Ash', 'A/D/C:']],
  ['d', 'b', ['A:', 'A/B:Ash', 'A/B/C:']],
  ['b', 'a', ['A:Ash', 'A/C:', 'A/C/D:']],
])('merging %s into %s of the same branch makes no loop', async (from, into, expected) => {
  await store('a', 'A');
  await store('b', 'B', 'a', ['Ash']);
  await store('c', 'C', 'b');
  await store('d', 'D', 'c');
  await mergeGroups(context, [[from, into]]);
  expect(await tree()).toEqual(expected);
});

test('doubled groups are found and merged at once, and unclear ones are left', async () => {
  await store('a', 'Littles');
  await store('a1', 'Protectors', 'a', ['Ash']);
  await store('a2', 'Night', 'a');
  await store('b', 'littles');
  await store('b1', 'Night', 'b', ['Bo']);
  await store('b2', 'Night', 'b', ['Cy']);
  await store('flat', 'Protectors', null, ['Bo']);
  await store('unclear', 'Night');

  const doubled = findDoubledGroups(await listGroups(context));
  await mergeGroups(
    context,
    doubled.map(({ from, into }) => [from.id, into.id]),
  );

  expect(await tree()).toEqual([
    'Littles:',
    'Littles/Protectors:Ash,Bo',
    'Littles/Night:Bo,Cy',
    'Night:',
  ]);
});

test('a merge that cannot be finished changes nothing', async () => {
  await store('a', 'A');
  await store('b', 'B');
  await expect(mergeGroups(context, [['a', 'a']])).rejects.toThrow('groups.merge.same');
  await expect(
    mergeGroups(context, [
      ['a', 'b'],
      ['gone', 'b'],
    ]),
  ).rejects.toThrow('notFound');
  expect(await tree()).toEqual(['A:', 'B:']);
});
