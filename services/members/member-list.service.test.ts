import { createSystem, storeEntry } from '@/testing/front';
import { groupMatcher, latestFirst, NO_GROUP, underLetters } from '@/utils/member-list';

import { listGroups, saveGroup, setGroupMembers } from './group.service';
import { getMemberTimes, listMembers } from './member-list.service';

test('by last fronted, whoever is fronting comes first and those who never did last', async () => {
  const context = await createSystem(['Ash', 'Bo', 'Cy', 'Dee', 'Eli']);
  await storeEntry(context, 'Dee', 1, null);
  await storeEntry(context, 'Bo', 10, 20);
  await storeEntry(context, 'Cy', 5, 30);
  const sorted = latestFirst(
    await listMembers(context),
    await getMemberTimes(context, 'lastFronted'),
  );
  expect(sorted.map(({ id }) => id)).toEqual(['Dee', 'Cy', 'Bo', 'Ash', 'Eli']);
});

test('a group’s filter takes in its subgroups, and “in no group” the rest', async () => {
  const context = await createSystem();
  const parentId = await saveGroup(context, null, { name: 'Top' });
  await setGroupMembers(context, await saveGroup(context, null, { name: 'Low', parentId }), ['Bo']);
  const tree = await listGroups(context);
  const within = (groupId) => ['Ash', 'Bo', 'Cy'].filter(groupMatcher(tree, groupId));
  expect([within(parentId), within(NO_GROUP)]).toEqual([['Bo'], ['Ash', 'Cy']]);
});

test('a name is under its first letter, whatever decorates it', async () => {
  const context = await createSystem(['Zed', '✨Eve✨', 'Élodie', 'ᴀꜱʜ', '7', '🌙', 'Юля']);
  const items = underLetters(await listMembers(context)).map(({ letter, name }) => letter ?? name);
  expect(items).toEqual([
    '#',
    '🌙',
    '7',
    'A',
    'ᴀꜱʜ',
    'E',
    '✨Eve✨',
    'Élodie',
    'Z',
    'Zed',
    'Ю',
    'Юля',
  ]);
});
