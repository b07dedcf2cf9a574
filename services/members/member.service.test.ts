import { addMember, createTestContext } from '@/testing/context';

import { saveGroup, setGroupMembers } from './group.service';
import { listMembers } from './member-list.service';
import { getMemberProfile, saveMember, setArchived } from './member.service';
import { storePhoto } from './photo.service';
import { groups } from '../database/schema';
import { getCurrentFront, switchFront, toggleCoFront } from '../front/front.service';

const input = (fields = {}) => ({
  name: 'Ash',
  pronouns: '',
  roles: [],
  color: '#8b5cf6',
  photoUri: null,
  description: '',
  helps: '',
  customFields: [],
  favorite: false,
  isCustomFront: false,
  ...fields,
});

test('every field is stored tidied, with custom fields in their order', async () => {
  const context = await createTestContext();
  await context.db.write(({ orm }) =>
    orm.insert(groups).values({ id: 'day', name: 'Day', order: 0 }),
  );
  const id = await saveMember(
    context,
    null,
    input({
      name: " Robert'); DROP TABLE members;-- ",
      pronouns: ' he/him ',
      roles: ['Host', ' ', ' Host', 'Cook'],
      color: '14B8A6',
      helps: 'Tea',
      customFields: [
        { key: 'Z ', value: '1', order: 0 },
        { key: 'A', value: ' 2', order: 1 },
        { key: ' ', value: '', order: 2 },
      ],
      emoji: ' 🌙 ',
      joinsGroups: ['day', 'deleted meanwhile'],
    }),
  );

  expect(await getMemberProfile(context, id)).toMatchObject({
    name: "Robert'); DROP TABLE members;--",
    pronouns: 'he/him',
    roles: ['Host', 'Cook'],
    color: '#14b8a6',
    description: null,
    emoji: '🌙',
    helps: 'Tea',
    customFields: [
      { key: 'Z', value: '1', order: 0 },
      { key: 'A', value: '2', order: 1 },
    ],
    groupIds: ['day'],
  });

  await saveMember(context, id, input({ leavesGroups: ['day'] }));
  expect(await getMemberProfile(context, id)).toMatchObject({ name: 'Ash', groupIds: [] });
});

test('a save leaves the groups and texts that it does not name', async () => {
  const context = await createTestContext();
  const [day, night] = [
    await saveGroup(context, null, { name: 'Day' }),
    await saveGroup(context, null, { name: 'Night' }),
  ];
  const id = await addMember(context, 'Ash', { helps: 'Tea', roles: ['Host, mostly'] });
  await setGroupMembers(context, night, [id]);

  await saveMember(context, id, { pronouns: 'xe', joinsGroups: [day] });

  const saved = await getMemberProfile(context, id);
  expect(saved).toMatchObject({ pronouns: 'xe', helps: 'Tea', roles: ['Host, mostly'] });
  expect(saved.groupIds.sort()).toEqual([day, night]);
});

test.each([
  [{ name: '  ' }, 'common.errors.required'],
  [{ name: 'a'.repeat(81) }, 'common.errors.tooLong'],
  [{ color: 'blue' }, 'common.errors.badColor'],
  [{ customFields: [{ key: '', value: 'kept?' }] }, 'common.errors.required'],
])('%j is refused with its cause', async (fields, cause) => {
  const context = await createTestContext();
  await expect(saveMember(context, null, input(fields))).rejects.toThrow(cause);
  expect(await listMembers(context)).toEqual([]);
});

test('a name of 80 emoji fits', async () => {
  const context = await createTestContext();
  await saveMember(context, null, input({ name: '🌙'.repeat(80) }));
  expect((await listMembers(context))[0].name).toBe('🌙'.repeat(80));
});

test('a replaced photo is removed from the device', async () => {
  const context = await createTestContext();
  const [first, second] = [
    await storePhoto(context, Uint8Array.of(1)),
    await storePhoto(context, Uint8Array.of(2)),
  ];
  const id = await saveMember(context, null, input({ photoUri: first }));
  await saveMember(context, id, input({ photoUri: second }));

  await expect(context.files.read(first)).rejects.toThrow();
  expect([...(await context.files.read(second))]).toEqual([2]);
});

test('archiving ends only that member’s front', async () => {
  const context = await createTestContext();
  const [ash, bo] = [await addMember(context, 'Ash'), await addMember(context, 'Bo')];
  await switchFront(context, ash);
  await toggleCoFront(context, bo);

  await setArchived(context, ash, true);

  expect((await getCurrentFront(context)).map(({ memberId }) => memberId)).toEqual([bo]);
  expect(await getMemberProfile(context, ash)).toMatchObject({ archived: true });
});

test('the list follows the alphabet, and namesakes show their pronouns', async () => {
  const context = await createTestContext();
  for (const [name, pronouns] of [
    ['Zoë', 'she'],
    ['élodie', null],
    ['Kai', 'he'],
    ['Finn', 'they'],
    ['kai', 'xe'],
  ]) {
    await addMember(context, name, { pronouns });
  }
  expect((await listMembers(context)).map(({ label }) => label)).toEqual([
    'élodie',
    'Finn',
    'kai (xe)',
    'Kai (he)',
    'Zoë',
  ]);
});
