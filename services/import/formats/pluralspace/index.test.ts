import { findingCounts, readContent, zipOf } from '@/testing/import-files';

const exportOf = (parts) => ({ system: {}, members: [], fronts: [], ...parts });
const read = (parts) => readContent(exportOf(parts));
const members = [
  { id: 1, name: 'ash ' },
  { id: 2, name: 'Ash', role: 'Host, cook' },
  { id: 3, name: 'Ash' },
  { id: 4, name: '', display_name: 'Bee' },
];

it('matches a written name exactly, then in any case, then to a display name', async () => {
  const names = ['Ash', 'ASH', 'bee', 'Zed', null];
  const messages = names.map((member_name, id) => ({ id, member_name, content: 'Hi' }));
  const data = await read({ members, chat_channels: [{ id: 1, name: 'all', messages }] });
  expect(data.messages.map(({ member, body }) => [member, body])).toEqual([
    ['2', 'Hi'],
    ['1', 'Hi'],
    ['4', 'Hi'],
    ['?', 'Zed: Hi'],
    ['?', 'Hi'],
  ]);
  expect(data.members[1].roles).toEqual(['Host, cook']);
  expect(data.members[3]).toMatchObject({ name: 'Bee', displayName: null });
});

it('takes values from the definition only where no member has a row', async () => {
  const row = (field_name, value) => ({ field_name, value });
  const data = await read({
    members: [
      {
        id: 1,
        name: 'Ash',
        custom_field_values: [row('Own', 'z'), row('Likes', 'a'), row('Likes', 'b')],
      },
    ],
    custom_fields: [
      {
        id: 1,
        name: 'Age',
        values: [
          { member_name: 'Ash', value: 9 },
          { member_name: 'Zed', value: 1 },
        ],
      },
      { id: 2, name: 'Likes', values: [{ member_name: 'Ash', value: 'stale' }] },
    ],
  });
  expect(data.members[0].fields).toEqual([
    { key: 'Age', value: '9' },
    { key: 'Likes', value: 'a, b' },
    { key: 'Own', value: 'z' },
  ]);
  expect(findingCounts(data)).toEqual({ valueOfNobody: 1 });
});

it('tells live rows from rows with no end, and co-front types from the rest', async () => {
  const { intervals } = await read({
    members,
    fronts: [
      {
        id: 1,
        member_id: 1,
        type: 'front',
        type_name: 'Front',
        ended_at: '2026-05-01T10:00:00Z',
        is_live: true,
      },
      { id: 2, member_id: 2, type: 'co_con', type_name: 'Co-con', ended_at: null, comment: 'Near' },
      { id: 3, member_id: 9, member_name: 'Foggy', type: 'front', ended_at: 'soon' },
    ],
  });
  expect(intervals.map(({ end, primary, notes }) => [end, primary, notes])).toEqual([
    ['open', undefined, null],
    ['next-start', false, 'Near\nCo-con'],
    [null, undefined, 'Foggy'],
  ]);
});

it('names every member of a shared journal entry and closes a poll that is not open', async () => {
  const data = await read({
    members,
    journal_entries: [
      {
        id: 1,
        content: 'Day',
        members: [
          { id: 9, name: 'Zed' },
          { id: 2, name: 'Ash' },
        ],
      },
    ],
    polls: [
      {
        id: 1,
        title: 'Tea?',
        description: 'Now',
        status: 'ended',
        options: [{ text: 'Yes', vote_count: 2, votes: [{ member_name: 'Bee' }] }],
      },
    ],
    thoughts: [{ id: 1, body: 'Slowly' }],
  });
  expect(data.journal[0]).toMatchObject({ member: '2', body: 'Day\n\nWritten by: Zed, Ash' });
  expect(data.polls[0]).toMatchObject({
    question: 'Tea?',
    description: 'Now',
    closed: true,
    votes: [{ member: '4' }],
  });
  expect(data.notes[0].body).toBe('Slowly');
  expect(findingCounts(data)).toEqual({ voteWithoutVoter: 1 });
});

it('takes only the date from the manifest, and does without a broken one', async () => {
  const zipWith = (manifest) =>
    readContent(zipOf({ 'manifest.json': manifest, 'data.json': exportOf({}) }));
  const data = await zipWith({
    export_date: '2026-06-01T00:00:00+00:00',
    user_email: 'a@example.invalid',
  });
  expect(data.exportedAt).toBe(Date.UTC(2026, 5));
  expect(JSON.stringify(data)).not.toContain('@example');
  expect((await zipWith('{"cut')).format).toBe('pluralspace');
});
