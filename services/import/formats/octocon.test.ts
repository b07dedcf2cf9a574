import { findingCounts, readContent } from '@/testing/import-files';

const read = (parts) => readContent({ user: { id: 'harbour' }, alters: [], ...parts });
const labels = (poll) => poll.options.map(({ label }) => label);

it('orders fields as the account does, and reports deleted and locked ones', async () => {
  const data = await read({
    user: {
      id: 'harbour',
      fields: [
        { id: 'a', name: 'Age' },
        { id: 'b', name: 'Hugs', locked: true },
      ],
    },
    alters: [
      {
        id: 1,
        fields: [
          { id: 'b', value: 'false' },
          { id: 'gone', value: 'left over' },
          { id: 'a', value: '0' },
        ],
        discord_proxies: [' m:text ', ' '],
      },
    ],
  });
  expect(data.members[0]).toMatchObject({
    fields: [
      { key: 'Age', value: '0' },
      { key: 'Hugs', value: 'false' },
    ],
    proxyTags: ['m:text'],
  });
  expect(findingCounts(data)).toEqual({ deletedField: 1, privateWriting: 1, notInOctoconFile: 1 });
  expect(data.systemId).toBe('harbour');
});

it('opens a front with no end, but not one whose end is unreadable', async () => {
  const fronts = [null, undefined, 'soon', '2026-01-01T01:00:00'].map((end) => ({ time_end: end }));
  const { intervals } = await read({ fronts });
  expect(intervals.map(({ end }) => end)).toEqual(['open', 'open', null, Date.UTC(2026, 0, 1, 1)]);
});

it('reads both kinds of poll from whatever the app stored', async () => {
  const responses = [{ alter_id: 1, choice_id: 'x', comment: 'Hot' }];
  const data = await read({
    polls: [
      { type: 'vote', data: null },
      { type: 'vote', data: { allow_veto: true } },
      { type: 'choice', data: { choice: [{ id: 'x', name: 'Soup' }], responses } },
    ],
  });
  expect(data.polls.map(labels)).toEqual([
    ['Yes', 'No', 'Abstain'],
    ['Yes', 'No', 'Abstain', 'Veto'],
    ['Soup'],
  ]);
  expect(data.polls[2].votes).toEqual([{ member: '1', option: 'x', comment: 'Hot' }]);
});

describe('the file made for PluralKit', () => {
  const file = { version: 2, switches: [], members: [{ id: '1', name: 'Marlow' }] };

  it('has no lasting ids, and points to the full file', async () => {
    const data = await readContent(file);
    expect(data).toMatchObject({ format: 'octocon', ids: 'file-only' });
    expect(findingCounts(data)).toEqual({ fullFileBringsMore: 1 });
  });

  it.each([
    { id: 'abcde' },
    { version: 1 },
    { members: [] },
    { members: [{ id: 'aaaaa' }] },
    { members: [{ id: '1', created: '2024-01-01T00:00:00Z' }] },
    { switches: [{}] },
  ])('is PluralKit’s own with %j', async (change) => {
    expect((await readContent({ ...file, ...change })).format).toBe('pluralkit');
  });
});
