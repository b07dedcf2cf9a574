import { addMember, createTestContext } from '@/testing/context';

import { groupMembers, groups } from './database/schema';
import { listGroups, readGroupMemberIds } from './group.service';

test('lists the tree, and finds the members of a branch', async () => {
  const context = await createTestContext();
  const ash = await addMember(context, 'Ash');
  await context.db.write(async ({ orm }) => {
    await orm.insert(groups).values([
      { id: 'b', name: 'B', order: 1 },
      { id: 'a', name: 'A', order: 0 },
      { id: 'c', name: 'C', order: 2, parentId: 'a' },
    ]);
    await orm.insert(groupMembers).values({ groupId: 'c', memberId: ash });
  });
  expect(await listGroups(context)).toMatchObject([
    { path: ['A'], depth: 0, memberIds: [] },
    { path: ['A', 'C'], depth: 1, memberIds: [ash] },
    { path: ['B'], depth: 0, memberIds: [] },
  ]);
  expect(await context.db.read((session) => readGroupMemberIds(session, 'a'))).toEqual([ash]);
});
