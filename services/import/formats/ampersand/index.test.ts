import { encode } from '@msgpack/msgpack';
import { gzipSync } from 'fflate';

import { findingCounts, readContent } from '@/testing/import-files';

const read = (tables) => readContent({ database: { members: [], frontingEntries: [], ...tables } });
const withHeader = (magic, ...values) =>
  new Uint8Array(Buffer.concat([Buffer.from(magic, 'latin1'), ...values.map((v) => encode(v))]));
const ampar = (...records) => withHeader('AMPAR\0\0\x09\0\0', ...records);
const members = [
  { uuid: 'a', name: 'Ash' },
  { uuid: 'b', name: 'Bo' },
];

describe('archives', () => {
  const image = { _meta: { type: 'file' }, value: '\x89PNG\u01ff' };
  const dump = { config: { password: 'hash' }, database: { members: [{ uuid: 'a', image }] } };

  it.each([
    ['gzip', gzipSync(encode(dump))],
    ['a header', withHeader('AMPDB\0\0\x02\0\0', dump)],
  ])('reads an .ampdb with %s', async (_, bytes) => {
    const data = await readContent(bytes);
    expect([...data.members[0].photo.read()]).toEqual([0x89, 0x50, 0x4e, 0x47, 0xff]);
    expect(JSON.stringify(data)).not.toContain('hash');
  });

  it('tries a newer version, and counts tables that it does not know', async () => {
    const data = await readContent(
      ampar(
        { table: '__new', data: 1 },
        { table: 'dreams', data: {} },
        { table: 'members', data: members[0] },
      ),
    );
    expect([data.members.length, findingCounts(data)]).toEqual([1, { other: 1 }]);
  });

  it.each([
    ['cutShort', ampar({ table: 'members', data: members[0] }).slice(0, -2)],
    ['cutShort', ampar()],
    ['damaged', ampar('not a record')],
    ['damaged', Uint8Array.of(...ampar(), 0xdd, 0x7f, 0xff, 0xff, 0xff)],
    ['ampersandTooOld', gzipSync(encode({ $types: {}, database: {} }))],
    ['unknownApp', gzipSync(Buffer.from('{"some":"json"}'))],
  ])('refuses a file as %s', async (cause, bytes) => {
    await expect(readContent(bytes)).rejects.toThrow(cause);
  });
});

it('writes mentions as names', async () => {
  const gone = '00000000-0000-0000-0000-000000000000';
  const description = `@<m:a> @<m:Kit> @<t:t> @<j:j> @<m:${gone}> @<s:${gone}>`;
  const data = await read({
    members: [members[0], { uuid: 'c', description }],
    tags: [{ uuid: 't', name: 'Calm', type: 'journal' }],
    journalPosts: [{ uuid: 'j', title: 'Monday' }],
  });
  expect(data.members[1].description).toBe(`@Ash @Kit @Calm @Monday @Unknown member @<s:${gone}>`);
  expect(data.groups).toEqual([]);
});

it('keeps a reason with its vote, and writes further votes into the note', async () => {
  const entries = [
    { choice: 'Tea', votes: [{ member: 'a' }, { member: 'b', reason: 'warm' }] },
    { choice: 'Juice', votes: [{ member: 'a' }, { member: 'gone' }] },
  ];
  const post = { uuid: 'p', title: 'Drink?', body: 'Pick', members: ['a', 'b'], isArchived: true };
  const { notes, polls } = await read({ members, boardMessages: [{ ...post, poll: { entries } }] });
  expect(polls[0].votes).toContainEqual({ member: 'b', option: '0', comment: 'warm' });
  expect(notes[0]).toMatchObject({
    author: 'a',
    body: 'Drink?\n\nPick\n\nAsh: Juice\n\nAlso written by: Bo',
  });
  expect(polls[0].closed).toBe(true);
  expect(polls[0].votes.map(({ member }) => member)).toEqual(['a', 'b', 'gone']);
});

it('keeps every part of a private journal post, and says that it will be open', async () => {
  const post = { uuid: 'j', member: 'b', subtitle: 'Sub', body: 'Body', contentWarning: 'food' };
  const comments = [{ member: 'a', comment: 'Nice' }];
  const data = await read({
    members,
    tags: [{ uuid: 't', name: 'Calm', type: 'journal' }],
    journalPosts: [{ ...post, comments, tags: ['t', 'gone'], isPrivate: true }],
  });
  expect(data.journal[0]).toMatchObject({
    member: 'b',
    body: 'Content warning: food\n\nSub\n\nBody\n\nAsh: Nice\n\nTags: Calm',
  });
  expect(findingCounts(data)).toEqual({ privateWriting: 1 });
});

it('lists presence by time, and keeps both statuses of a half-migrated entry', async () => {
  const hour = (h) => new Date(2026, 0, 2, h).toISOString();
  const entry = { uuid: 'f', member: 'a', influencing: 'b', customStatus: 'old' };
  const { intervals } = await read({
    members,
    frontingEntries: [
      {
        ...entry,
        summary: '---\ncustom-status: new\n---',
        presence: { [hour(9)]: 0, [hour(8)]: 7 },
      },
    ],
  });
  expect(intervals[0]).toMatchObject({
    status: 'new',
    primary: false,
    end: 'open',
    notes:
      'old\nInfluencing: Bo\nPresence 7/10 (2026-01-02 08:00)\nPresence 0/10 (2026-01-02 09:00)',
  });
});
