import { PALETTE } from '@/constants/palette';
import { createTestContext } from '@/testing/context';
import { add, hour, interval, reasons, source, stored } from '@/testing/import-sources';

async function imported(parts) {
  const context = await createTestContext();
  const result = await add(context, source(parts));
  return Object.assign(await stored(context), { found: reasons(result) });
}
const fieldsOf = (member) => member.customFields.map(({ key, value }) => `${key}: ${value}`);

describe('members', () => {
  it('trims names, names the nameless, keeps namesakes and fills in colours', async () => {
    const { names, members, found } = await imported({
      members: [
        { id: '1', name: '  Ash ', color: '#123456' },
        { id: '2', name: 'Ash' },
        { id: '3', name: ' \n' },
        { id: '4', name: '\0' },
      ],
    });
    expect(names).toEqual(['Ash', 'Ash', 'Unnamed', 'Unnamed']);
    expect(members[0].color).toBe('#123456');
    expect(Object.values(PALETTE)).toContain(members[1].color);
    expect(found).toEqual({ unnamed: 2 });
  });

  it('cuts a long name between characters and keeps it whole as a field', async () => {
    const name = `${'a'.repeat(78)}👩‍👩‍👧`;
    const { members } = await imported({ members: [{ id: '1', name }] });
    expect(members[0].name).toBe('a'.repeat(78));
    expect(fieldsOf(members[0])).toEqual([`Full name: ${name}`]);
  });

  it('keeps some of a name that is one endless character', async () => {
    const { names } = await imported({ members: [{ id: '1', name: `e${'\u0301'.repeat(200)}` }] });
    expect(names[0]).toHaveLength(80);
  });

  it('orders fields as the source does, then ours, leaving out empty ones and repeats', async () => {
    const { members } = await imported({
      members: [
        {
          id: '1',
          name: 'Ash',
          fields: [
            { key: 'Zodiac', value: '0' },
            { key: 'Empty', value: ' ' },
            { key: 'Age', value: '7' },
          ],
          proxyTags: ['a:text', '[text]'],
          tags: ['x', 'y'],
          age: '7',
          birthday: '03-14',
          displayName: 'Ash ✨',
          lastFields: [{ key: 'Archived reason', value: 'Resting' }],
        },
      ],
    });
    expect(fieldsOf(members[0])).toEqual([
      ...['Zodiac: 0', 'Age: 7', 'Display name: Ash ✨', 'Birthday: 03-14', 'Tags: x, y'],
      ...['Proxy tags: a:text, [text]', 'Archived reason: Resting'],
    ]);
    expect(members[0].customFields.map(({ order }) => order)).toEqual([0, 1, 2, 3, 4, 5, 6]);
  });

  it('stores text whole around a NUL and half a surrogate pair', async () => {
    const { members } = await imported({
      members: [{ id: '1', name: 'A\0sh', description: 'a\0b \ud83d c 🌙 \'"; --' }],
    });
    expect(members[0]).toMatchObject({ name: 'Ash', description: 'ab \ufffd c 🌙 \'"; --' });
  });

  it('puts the system’s id in keys where ids are unique only within it', async () => {
    const { members } = await imported({ systemId: 'abcde', members: ['Ash'] });
    expect(members[0]).toMatchObject({ importSource: 'sheaf', externalId: 'abcde/Ash' });
  });

  it('skips a row that is there twice, and keeps different rows that share an id', async () => {
    const { names, found } = await imported({ members: ['Ash', 'Ash', { id: 'Ash', name: 'Bo' }] });
    expect(names).toEqual(['Ash', 'Bo']);
    expect(found).toEqual({ repeated: 1 });
  });

  it('brings a deleted member over, archived, only if something names them', async () => {
    const { members, groups, found } = await imported({
      members: ['Ash', 'Bo'].map((name) => ({ id: name, name, deleted: true })),
      groups: [{ id: 'g', name: 'All', members: ['Ash', 'Bo'] }],
      intervals: [interval('Bo', 1, 2)],
    });
    expect(members).toMatchObject([{ name: 'Bo', archived: true }]);
    expect(groups[0].memberIds).toEqual([members[0].id]);
    expect(found.deleted).toBe(1);
  });

  it('gives each missing id one placeholder, for history and chat and nothing else', async () => {
    const all = await imported({
      intervals: [interval('x', 1, 2), interval('y', 2, 3), interval('skipped', 3, 3)],
      channels: [{ id: 'c', name: 'general' }],
      messages: [{ id: 'm', channel: 'c', member: 'x', body: 'Hi', createdAt: hour(1) }],
      groups: [{ id: 'g', name: 'All', members: ['x'] }],
      journal: [{ id: 'j', member: 'x', body: 'Rain', createdAt: hour(1) }],
      polls: [
        {
          id: 'p',
          question: 'Tea?',
          options: [{ id: 'a', label: 'Yes' }],
          votes: [{ member: 'x', option: 'a' }],
        },
      ],
    });
    expect(all.members).toMatchObject([
      { name: 'Unknown member', archived: true, externalId: 'x' },
      { name: 'Unknown member', archived: true, externalId: 'y' },
    ]);
    expect(all.chatMessages[0].memberId).toBe(all.members[0].id);
    expect(all.groups[0].memberIds).toEqual([]);
    expect(all.journalEntries[0].memberId).toBeNull();
    expect(all.polls[0].votes).toEqual([]);
    expect(all.found).toEqual({ placeholder: 2, noLength: 1, deadGroupMember: 1, voteOfNobody: 1 });
  });
});

describe('groups', () => {
  it('puts at the top one whose parent is missing or whose link closes a cycle', async () => {
    const parents = { a: 'b', b: 'c', c: 'a', self: 'self', orphan: 'gone', child: 'a' };
    const { groups, found } = await imported({
      groups: Object.entries(parents).map(([id, parent]) => ({ id, name: id, parent })),
    });
    const parentOf = ({ parentId }) => groups.find(({ id }) => id === parentId)?.name ?? null;
    expect(groups.map(parentOf)).toEqual(['b', 'c', null, null, null, 'a']);
    expect(found).toEqual({ groupAtTop: 3 });
  });

  it('stores a very deep chain whose children come first', async () => {
    const chain = Array.from({ length: 5000 }, (_, i) => ({
      id: `${i}`,
      name: 'Level',
      parent: i < 4999 ? `${i + 1}` : null,
    }));
    const context = await createTestContext();
    expect((await add(context, source({ groups: chain }))).added.groups).toBe(5000);
    expect((await add(context, source({ format: 'prism', groups: chain }))).added.groups).toBe(0);
  });

  it('joins what groups and members say of each other', async () => {
    const { groups, nameOf } = await imported({
      members: ['Ash', { id: 'b', name: 'Bo', groups: ['g', 'gone'] }],
      groups: [{ id: 'g', name: 'All', description: 'Everyone', members: ['Ash', 'Ash', 'b'] }],
    });
    expect(groups[0].description).toBe('Everyone');
    expect(groups[0].memberIds.map(nameOf)).toEqual(['Ash', 'Bo']);
  });
});

describe('writing', () => {
  it('keeps long text whole, and reports what it cannot keep', async () => {
    const body = 'word '.repeat(3000);
    const { notes, chatMessages, found } = await imported({
      exportedAt: hour(5),
      notes: [
        { id: '1', body, to: 'gone' },
        { id: '2', body: ' ' },
      ],
      channels: [{ id: 'c', name: 'general' }],
      messages: ['c', 'gone'].map((id) => ({ id, channel: id, member: null, body, createdAt: 5 })),
    });
    expect(notes).toMatchObject([
      { body, toMemberId: null, createdAt: new Date(hour(5)).toJSON() },
    ]);
    expect(chatMessages).toMatchObject([{ body, memberId: null }]);
    expect(found).toEqual({ noText: 1, lostRecipient: 1, noDate: 1, noChannel: 1 });
  });

  it('keeps a poll of any size, with each member’s first vote', async () => {
    const options = Array.from({ length: 14 }, (_, i) => ({ id: `${i}`, label: `Option ${i}` }));
    const votes = ['gone', '13', '2'].map((option) => ({ member: 'Ash', option }));
    const { polls, found } = await imported({
      members: ['Ash'],
      polls: [{ id: 'p', question: 'Which?', options, votes, closesAt: hour(1) }],
    });
    expect(polls[0].options.map(({ label }) => label)).toEqual(options.map(({ label }) => label));
    expect(polls[0]).toMatchObject({
      closed: true,
      votes: [{ optionId: polls[0].options[13].id }],
    });
    expect(found).toEqual({ voteForNothing: 1, extraVote: 1 });
  });

  it('puts no name or text in the keys of records without lasting ids', async () => {
    const { importLinks, members } = await imported({
      ids: 'file-only',
      members: [{ id: '1', name: 'Secretname' }],
      intervals: [interval('1', 1, 2)],
      journal: [{ id: '1', member: '1', body: 'Secretwords', createdAt: hour(1) }],
    });
    expect(importLinks).toHaveLength(3);
    expect(JSON.stringify([importLinks, members[0].externalId])).not.toMatch(/secret/i);
  });
});
