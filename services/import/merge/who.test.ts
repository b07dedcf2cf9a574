/** Members who were deleted, matched wrongly or left out, and groups between two apps. */
import { deleteMember } from '@/services/members/member-removal.service';
import { contentOf } from '@/testing/arbitrary-lives';
import { addMember, createTestContext } from '@/testing/context';
import {
  add,
  addedInAll,
  hour,
  interval,
  richSource,
  runSql,
  source,
  stored,
} from '@/testing/import-sources';
import { addAll, entryList, historyOf, listed, previewOf, switchLog } from '@/testing/merge-files';

let context;
beforeEach(async () => {
  context = await createTestContext();
});

const idOf = async (name) =>
  (await stored(context)).members.find((member) => member.name === name).id;

describe('what was deleted here', () => {
  beforeEach(() => add(context, richSource()));

  it('stays deleted, with a member’s later history too, and is named', async () => {
    await deleteMember(context, await idOf('Ash'));
    await runSql(context, 'DELETE FROM chat_channels');
    const later = richSource({ exportedAt: hour(48) });
    later.intervals.push(interval('ash', 1, 2));
    const preview = await previewOf(context, later);
    expect(preview.deleted).toMatchObject([
      { type: 'members', label: 'Ash', recordsWithIt: 2 },
      { type: 'chatChannels', label: 'general', recordsWithIt: 1 },
    ]);
    expect(preview).toMatchObject({
      differences: [],
      counts: { frontEntries: { deletedHere: 2 } },
    });
    expect(addedInAll(await add(context, later))).toBe(0);
  });

  it('can be brought back, with history, authorship, votes and places in groups', async () => {
    const before = await contentOf(context);
    for (const name of ['Ash', 'Bo']) await deleteMember(context, await idOf(name));
    await add(context, richSource(), { deleted: 'restore' });
    expect(await contentOf(context)).toEqual(before);
    const { notes, chatMessages, nameOf } = await stored(context);
    const [{ authorId, toMemberId, readBy }] = notes;
    expect([authorId, toMemberId, ...readBy, chatMessages[0].memberId].map(nameOf)).toEqual([
      'Ash',
      'Bo',
      'Bo',
      'Bo',
    ]);
    expect((await previewOf(context, richSource())).deleted).toEqual([]);
  });

  it('comes back once, for every app that had them', async () => {
    const files = [richSource(), richSource({ format: 'prism' })];
    await add(context, files[1]);
    await deleteMember(context, await idOf('Ash'));
    for (const file of files) await add(context, file, { deleted: 'restore' });
    expect((await historyOf(context)).filter((line) => line.includes('Ash'))).toEqual(['Ash 8-10']);
    expect((await stored(context)).names.filter((name) => name === 'Ash')).toHaveLength(1);
  });

  it('comes back to the profile that was made anew by hand', async () => {
    await deleteMember(context, await idOf('Ash'));
    const id = await addMember(context, 'Ash');
    expect((await add(context, richSource(), { deleted: 'restore' })).added.members).toBe(0);
    expect((await stored(context)).journalEntries).toMatchObject([{ memberId: id }]);
  });

  it('can be brought back one by one', async () => {
    await runSql(context, 'DELETE FROM front_entries WHERE end_at');
    const { deleted } = await previewOf(context, richSource());
    expect(deleted).toMatchObject([{ label: 'Ash', at: hour(8) }, { at: hour(9) }]);
    await add(context, richSource(), { restoreAnswers: { [deleted[0].key]: true } });
    expect(await historyOf(context)).toEqual(['Ash 8-10', 'Bo 10-']);
  });
});

describe('a match that was wrong', () => {
  it.each(['someone here', 'someone new'])('moves what the file brought to %s', async (who) => {
    const wrong = await addMember(context, 'Bo');
    const right = who === 'someone here' ? await addMember(context, 'Rowan') : null;
    await runSql(context, "INSERT INTO front_entries VALUES ('mine', ?, ?, ?, 1, NULL, NULL)", [
      wrong,
      hour(1),
      hour(2),
    ]);
    await add(context, richSource());

    const choices = { memberTargets: { 1: right } };
    const { members } = await previewOf(context, richSource(), choices);
    expect(members[1].moves).toMatchObject({ from: { id: wrong }, frontEntries: 1, writing: 1 });
    await add(context, richSource(), choices);

    const all = await stored(context);
    const id = right ?? all.members.at(-1).id;
    expect(all.frontEntries.filter(({ memberId }) => memberId === wrong)).toMatchObject([
      { id: 'mine' },
    ]);
    expect(all.frontEntries.filter(({ memberId }) => memberId === id)).toMatchObject([
      { endAt: null },
    ]);
    expect(all).toMatchObject({
      groups: [{ memberIds: [id] }, {}],
      notes: [{ toMemberId: id, readBy: [id] }],
      chatMessages: [{ memberId: id }],
      polls: [{ votes: [{ memberId: id }] }],
    });
    expect((await add(context, richSource())).snapshotId).toBeNull();
  });

  it('gives the right person the time that the wrong one already had', async () => {
    const file = entryList([['Ash', 8, 12]]);
    await addAll(context, switchLog([[1, 'Ash'], [9]]), file);
    await add(context, file, { memberTargets: { 0: null } });
    expect(await historyOf(context)).toEqual(['Ash 1-9', '+Ash 8-9', 'Ash 9-12']);
  });

  it('moves only the time that the right person does not have', async () => {
    const file = entryList([
      ['Ash', 1, 6],
      ['Ash', 7, 8, { notes: 'Dentist' }],
    ]);
    await addAll(
      context,
      entryList(
        [
          ['Di', 3, 4],
          ['Di', 7, 9],
        ],
        { format: 'prism', members: ['Di'] },
      ),
      file,
    );
    await add(context, file, { memberTargets: { 0: await idOf('Di') } });
    expect(await historyOf(context)).toEqual(['Di 1-3', 'Di 3-4', 'Di 4-6', 'Di 7-9']);
    expect((await stored(context)).frontEntries.filter(({ notes }) => notes)).toHaveLength(1);
  });
});

it('matches a custom front with the member that an app without them brought', async () => {
  const asleep = { id: 'z', name: 'Asleep', isCustomFront: true };
  await add(context, switchLog([[1, 'Asleep'], [8]], { members: ['Asleep'] }));
  const file = entryList([['z', 1, 8]], { members: [asleep], marksCustomFronts: true });
  expect(listed(await previewOf(context, file))).toEqual(['change Asleep isCustomFront']);
  expect(addedInAll(await add(context, file))).toBe(0);
});

it('says when a match is archived', async () => {
  await addMember(context, 'Ash', { archived: true });
  expect((await previewOf(context, entryList([]))).members[0].target.archived).toBe(true);
});

it('gives two members who are pointed at one profile one history', async () => {
  const id = await addMember(context, 'Rowan');
  await add(
    context,
    entryList([
      ['Ash', 1, 3],
      ['Bo', 2, 4],
      ['Ash', 5],
      ['Bo', 6],
    ]),
    { memberTargets: { 0: id, 1: id } },
  );
  expect(await historyOf(context)).toEqual(['Rowan 1-3', '+Rowan 3-4', 'Rowan 5-']);
});

describe('a file without lasting ids', () => {
  const file = (members, ...intervals) => source({ ids: 'file-only', members, intervals });
  const ash = (id, pronouns) => ({ id, name: 'Ash', pronouns });

  it('does not give a deleted namesake’s place to the other', async () => {
    await add(
      context,
      file([ash('1', 'he'), ash('2', 'she')], interval('1', 1, 2), interval('2', 3, 4)),
    );
    const later = file([ash('1', 'she')], interval('1', 3, 4), interval('1', 5, 6));
    expect((await previewOf(context, later)).members).toMatchObject([
      { target: { pronouns: 'she' }, needsChecking: 'namesakesChanged' },
    ]);
    await add(context, later);
    const { members, frontEntries } = await stored(context);
    expect(
      frontEntries.map(({ memberId }) => members.find(({ id }) => id === memberId).pronouns),
    ).toEqual(['he', 'she', 'she']);
    expect(addedInAll(await add(context, later))).toBe(0);
  });

  it('has its matches listed for checking, since another system may have an Ash too', async () => {
    await add(context, file(['Ash', 'Bo', 'Cy'], interval('Ash', 1, 2)));
    const another = file(['Ash', 'Di'], interval('Ash', 3, 4));
    const preview = await previewOf(context, another);
    expect(preview.members).toMatchObject([
      { needsChecking: 'noLastingId' },
      { needsChecking: null },
    ]);
    expect(listed(preview)).toEqual([]);
  });
});

it.each([
  ['nested first', (nested, flat) => [nested, flat]],
  ['flat first', (nested, flat) => [flat, nested]],
])('matches nested groups with an app’s that has no nesting, %s', async (_, inOrder) => {
  const groups = (parent) => [
    { id: 'l', name: 'Littles' },
    { id: 'p', name: 'Protectors', parent },
  ];
  await addAll(
    context,
    ...inOrder(entryList([], { groups: groups('l') }), switchLog([], { groups: groups(null) })),
  );
  expect((await stored(context)).groups).toHaveLength(2);
});

describe('leaving out', () => {
  it.each([
    ['a member', { leftOutMembers: [1] }],
    ['a group', { leftOutGroups: [0] }],
  ])('%s keeps out their history and writing, until a later import', async (_, choices) => {
    const { counts, groups } = await previewOf(context, richSource(), choices);
    expect(groups).toMatchObject([
      { name: 'Inner', members: 1 },
      { name: 'Outer', members: 2 },
    ]);
    expect(counts).toMatchObject({
      members: { leftOut: 1 },
      frontEntries: { leftOut: 1 },
      chatMessages: { leftOut: 1 },
    });
    await add(context, richSource(), choices);
    expect(await stored(context)).toMatchObject({
      notes: [],
      chatMessages: [],
      polls: [{ votes: [] }],
    });

    await add(context, richSource(), { differences: 'fill' });
    const whole = await createTestContext();
    await add(whole, richSource());
    expect(await contentOf(context)).toEqual(await contentOf(whole));
  });

  it('whole types keeps out those alone', async () => {
    const { added } = await add(context, richSource(), {
      leftOutTypes: ['frontEntries', 'chatChannels', 'photos'],
    });
    expect(added).toMatchObject({
      members: 3,
      notes: 1,
      frontEntries: 0,
      chatChannels: 0,
      chatMessages: 0,
      photos: 0,
    });
    expect((await add(context, richSource())).added).toMatchObject({
      members: 0,
      frontEntries: 3,
      chatMessages: 1,
    });
  });
});
