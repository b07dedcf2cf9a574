import { moveLinks } from '@/services/records/import-links.service';
import { addMember, createTestContext } from '@/testing/context';
import {
  add,
  addedInAll,
  hour,
  interval,
  photo,
  plan,
  richSource,
  runSql,
  source,
  stored,
} from '@/testing/import-sources';
import { readEverything } from '@/testing/stored-data';

let context;
beforeEach(async () => {
  context = await createTestContext();
});

const member = (id, name, rest) => ({ id, name, ...rest });
const targets = async (members, rest) =>
  (await plan(context, source({ members, ...rest }))).preview.members.map(
    ({ target }) => target?.id ?? null,
  );

describe('the preview', () => {
  it('counts what the import then does, and writes nothing', async () => {
    await addMember(context, 'ash');
    const file = richSource();
    file.intervals.push(interval('ash', 5, 5));
    file.members.push(member('z', 'Asleep', { isCustomFront: true }));
    file.findings.notBroughtOver('formatFindings.left.linkedImages', 2, 'photos');
    const before = await readEverything(context);

    const { preview } = await plan(context, file);
    expect(await readEverything(context)).toEqual(before);
    expect(preview.span).toEqual({ from: hour(1), to: hour(10) });
    expect(preview.counts).toMatchObject({
      members: { new: 2, alreadyHere: 1, skipped: 0 },
      customFronts: { new: 1 },
      photos: { new: 0, skipped: 1, notBroughtOver: 2 },
      frontEntries: { new: 3, skipped: 1 },
    });
    const { added } = await add(context, file);
    for (const [type, count] of Object.entries(preview.counts)) expect(added[type]).toBe(count.new);
  });
});

describe('by source and id', () => {
  it('finds records that were renamed and edited since, and leaves them so', async () => {
    await add(context, richSource());
    await runSql(context, "UPDATE members SET name = name || '!', pronouns = 'xe'");
    await runSql(context, `UPDATE "groups" SET name = name || '!', parent_id = NULL`);
    await runSql(context, 'UPDATE front_entries SET start_at = start_at - 9000000');
    await runSql(context, "UPDATE chat_messages SET body = 'edited'");
    await runSql(context, 'DELETE FROM group_members');
    await runSql(context, 'DELETE FROM poll_votes');
    const before = await readEverything(context);

    expect(addedInAll(await add(context, richSource()))).toBe(0);
    expect(await readEverything(context)).toEqual(before);
  });

  it('does not confuse equal ids of two systems or two apps', async () => {
    await add(context, source({ systemId: 'one', members: [member('1', 'Ash')] }));
    await add(context, source({ systemId: 'two', members: [member('1', 'Bo')] }));
    await add(context, source({ format: 'prism', systemId: 'one', members: [member('1', 'Cy')] }));
    expect((await stored(context)).names).toEqual(['Ash', 'Bo', 'Cy']);
  });

  it('without lasting ids goes by name and place, and by an entry’s start', async () => {
    const file = (first, second, end) =>
      source({
        ids: 'file-only',
        members: [member(first, 'Ash'), member(second, 'Ash')],
        intervals: [interval(second, 1, end)],
      });
    await add(context, file('1', '2', 2));
    await runSql(context, "UPDATE members SET name = 'Renamed'");
    await runSql(context, 'UPDATE front_entries SET start_at = 1');
    expect(addedInAll(await add(context, file('7', '1', 3)))).toBe(0);
  });

  it('gives the history of someone a later file has lost to who they are here', async () => {
    await add(context, source({ members: ['Ash'] }));
    await add(context, source({ intervals: [interval('Ash', 1, 2)] }));
    expect((await stored(context)).history).toEqual(['Ash 1-2']);
  });

  it('offers the profile of a member who is here only as a placeholder', async () => {
    await add(context, source({ intervals: [interval('Ash', 1, 2)] }));
    await add(context, source({ members: ['Ash'] }), { differences: 'all' });
    expect((await stored(context)).members).toMatchObject([{ name: 'Ash', archived: false }]);
  });

  it('follows two members who were merged into one', async () => {
    const file = (...intervals) => source({ members: ['A', 'B'], intervals, exportedAt: hour(9) });
    await add(context, file(interval('B', 1, 2)));
    const [kept, gone] = (await stored(context)).members.map(({ id }) => id);
    await context.db.write(async (session) => {
      await moveLinks(session, 'members', [[gone, kept]]);
      await session.rows('UPDATE front_entries SET member_id = ?', [kept]);
      await session.rows('DELETE FROM members WHERE id = ?', [gone]);
    });

    await add(
      context,
      file(interval('B', 1, 2), interval('A', 3, 'open'), interval('B', 4, 'open')),
    );
    expect((await stored(context)).history).toEqual(['A 1-2', 'A 3-']);
  });
});

describe('members by name', () => {
  it('ignores case and Unicode form, changes nothing, and remembers the match', async () => {
    const id = await addMember(context, 'Zoë');
    const before = (await stored(context)).members;
    const file = source({
      members: [member('1', 'ZOE\u0308', { pronouns: 'she', photo: photo() })],
    });
    expect((await plan(context, file)).preview.members).toMatchObject([
      { matchedBy: 'name', target: { id } },
    ]);
    await add(context, file);
    expect((await stored(context)).members).toEqual(before);

    await runSql(context, "UPDATE members SET name = 'Other'");
    expect((await plan(context, file)).preview.members).toMatchObject([{ matchedBy: 'link' }]);
  });

  it('does not take someone whom a link has claimed', async () => {
    await add(context, source({ members: [member('1', 'Ash')] }));
    expect(await targets([member('2', 'Ash'), member('1', 'Bo')])).toEqual([
      null,
      expect.any(String),
    ]);
  });

  it('among namesakes matches only pairs that pronouns single out', async () => {
    const he = await addMember(context, 'Ash', { pronouns: 'He/him' });
    await addMember(context, 'Ash', { pronouns: 'they' });
    const members = ['they', 'he/him', 'they'].map((pronouns, i) =>
      member(`${i}`, 'Ash', { pronouns }),
    );
    expect((await plan(context, source({ members }))).preview.members).toMatchObject([
      { target: null, hasNamesake: true },
      { target: { id: he }, hasNamesake: false },
      { target: null, hasNamesake: true },
    ]);
  });

  it('never matches the nameless or placeholders, whatever language named them', async () => {
    for (const name of ['Unnamed', 'Unknown member', 'Sans nom']) await addMember(context, name);
    const found = await targets([member('1', ''), 'Sans nom'], {
      intervals: [interval('x', 1, 2)],
    });
    expect(found).toEqual([null, null, null]);
  });

  it('keeps custom fronts and members apart only where the format does', async () => {
    const id = await addMember(context, 'Asleep', { isCustomFront: true });
    expect(await targets(['Asleep'], { marksCustomFronts: true })).toEqual([null]);
    expect(await targets(['Asleep'], { marksCustomFronts: false })).toEqual([id]);
  });

  it('lets a match be undone, and anyone be pointed at someone here', async () => {
    await addMember(context, 'Ash');
    const rowan = await addMember(context, 'Rowan');
    const file = source({
      members: ['Ash', 'Ro', 'Wan'],
      groups: [{ id: 'g', name: 'Both', members: ['Ro', 'Wan'] }],
      intervals: [interval('Ro', 1, 2)],
    });
    await add(context, file, { memberTargets: { 0: null, 1: rowan, 2: rowan } });
    const all = await stored(context);
    expect(all.names).toEqual(['Ash', 'Rowan', 'Ash']);
    expect(all.history).toEqual(['Rowan 1-2']);
    expect(all.groups[0].memberIds).toEqual([rowan]);
    expect(addedInAll(await add(context, file))).toBe(0);
  });
});

describe('other records by likeness', () => {
  it('finds all of a file that another app also exported', async () => {
    await add(context, richSource({ intervals: [interval('ash', 8, 10)] }));
    const again = richSource({ format: 'prism', intervals: [interval('ash', 8, 10)] });
    again.channels[0].name = 'GENERAL';
    again.polls[0].options.reverse();
    expect(addedInAll(await add(context, again))).toBe(0);
  });

  it('adds writing whose author, time or text differs, and polls with other options', async () => {
    await add(context, richSource());
    const other = richSource({ format: 'prism' });
    other.notes[0].author = 'Bo';
    other.messages[0].createdAt += 1;
    other.journal[0].title = 'Night';
    other.polls[0].options[0].label = 'Maybe';
    const { added } = await add(context, other);
    expect(added).toMatchObject({ notes: 1, chatMessages: 1, journalEntries: 1, polls: 1 });
  });

  it('claims each record once', async () => {
    const note = (id) => ({ id, body: 'Same', createdAt: hour(1) });
    await add(context, source({ notes: [note('1')] }));
    const { added } = await add(
      context,
      source({ format: 'prism', notes: [note('1'), note('2')] }),
    );
    expect(added.notes).toBe(1);
  });

  it('matches groups by their whole path, and fills only what is new', async () => {
    const group = (name, parent, ...members) => ({
      id: `${parent}/${name}`,
      name,
      parent,
      members,
    });
    await add(
      context,
      source({ members: ['A'], groups: [group('Top'), group('In', 'undefined/Top')] }),
    );
    const { added } = await add(
      context,
      source({
        format: 'prism',
        members: ['A', 'B'],
        groups: [group('in', 'undefined/TOP', 'A', 'B'), group('TOP'), group('In', undefined, 'A')],
      }),
    );
    expect(added.groups).toBe(1);
    const { groups, nameOf } = await stored(context);
    expect(groups.map(({ order, memberIds }) => [order, ...memberIds.map(nameOf)])).toEqual([
      [0],
      [1, 'B'],
      [4, 'A'],
    ]);
  });
});
