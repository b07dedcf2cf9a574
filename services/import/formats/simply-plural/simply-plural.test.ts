import { applyWording } from '@/locales/i18n';
import { findingCounts, readContent, sampleBytes, zipOf } from '@/testing/import-files';
import { DEFAULT_SETTINGS } from '@/types/settings';

import { readColor } from './color';

const WREN = { _id: 'wren', name: 'Wren ' };
const read = (parts) => readContent({ users: [{ _id: 'us' }], members: [WREN], ...parts });

async function fieldsOf(info, parts) {
  const data = await read({ members: [{ ...WREN, info }], ...parts });
  return data.members[0].fields.map(({ key, value }) => `${key}=${value}`);
}

afterEach(() => applyWording(DEFAULT_SETTINGS));

it('does not claim a look-alike whose rows have no _id', async () => {
  const lookAlike = readContent({ members: [{ id: 'a' }], frontHistory: [] });
  await expect(lookAlike).rejects.toMatchObject({ key: 'formats.causes.unknownApp' });
});

it('carries nothing from the collections that hold secrets', async () => {
  const data = await readContent(sampleBytes('simply-plural/export-2026.json'));
  expect(JSON.stringify([data, data.findings.list()])).not.toMatch(/never-be-stored|203\.0\.113/);
  expect(findingCounts(data)).toEqual({
    chatCategories: 1,
    channelDescriptions: 1,
    deletedField: 1,
    friends: 1,
    linkedImages: 1,
    photosComeApart: 1,
    privacy: 1,
    reminders: 2,
  });
});

it.each([
  ['C77DBA', '#c77dba'],
  ['#0af', '#00aaff'],
  ['#3366ccff', '#3366cc'],
  ['#ff3366cc', '#3366cc'],
  ['#FF3366FF', '#3366ff'],
  ['803366cc', '#3366cc'],
  ['teal', null],
])('reads the colour %s', (written, color) => expect(readColor(written)).toBe(color));

it('names mentions, and dates a member by their id', async () => {
  const desc = '<###@wren###> and <###@gone-1###>';
  const { members } = await read({ members: [WREN, { _id: '6725f82023fc7ea0997933dc', desc }] });
  expect(members[1]).toMatchObject({
    description: '@Wren and @Unknown member',
    createdAt: 0x6725f820 * 1000,
  });
});

describe('custom fields', () => {
  it('are in rank order, then those that only the user row has', async () => {
    const fields = await fieldsOf(
      { only: 'e', b: 'b', oldB: 'stale', c: 'c', oldA: 'a', first: 'd', deleted: 'x' },
      {
        customFields: [
          { _id: 'c', name: 'C', order: '0|n55554:i' },
          { _id: 'b', name: 'B', order: '0|n55554:', oid: 'oldB' },
          { _id: 'a', name: 'A', order: '0|Zzzzzz:', oid: 'oldA' },
        ],
        users: [
          {
            _id: 'us',
            fields: {
              only: { name: 'E', order: 10 },
              oldA: { name: 'Old name', order: 0 },
              first: { name: 'D', order: '2' },
            },
          },
        ],
      },
    );
    expect(fields).toEqual(['A=a', 'B=b', 'C=c', 'D=d', 'E=e']);
  });

  it('fall back to the old key when the new one is blank', async () => {
    const customFields = [{ _id: 'a', name: 'A', oid: 'old' }];
    expect(await fieldsOf({ a: ' ', old: 'kept' }, { customFields })).toEqual(['A=kept']);
  });

  it.each([
    [0, '1998-03-14T23:30:00.000', '1998-03-14T23:30:00.000'],
    [1, '2E8B57', '#2e8b57'],
    [1, 'sea green', 'sea green'],
    [2, '1998-03-14T23:30:00.000-08:00', '1998-03-14'],
    [2, '1998-03-14 23:30, we think', '1998-03-14 23:30, we think'],
    [2, 'some spring', 'some spring'],
    [3, '1998-03-14 00:00:00.000', 'März'],
    [3, '1998-13-14T00:00:00.000', '1998-13-14T00:00:00.000'],
    ['4', '1998-03-14T00:00:00.000Z', '1998'],
    [5, '1998-03-01T00:00:00.000', '1998-03'],
    [5, '1998-03-14T00:00:00.000', '1998-03-14'],
    [6, '1998-03-14T23:30:59.000Z', '1998-03-14 23:30'],
    [7, '1998-03-14T00:00:00.000', '03-14'],
    [99, '1998-03-14T00:00:00.000', '1998-03-14T00:00:00.000'],
  ])('of type %j show %s as %s', async (type, stored, shown) => {
    applyWording({ ...DEFAULT_SETTINGS, language: 'de' });
    const customFields = [{ _id: 'f', name: 'F', type }];
    expect(await fieldsOf({ f: stored }, { customFields })).toEqual([`F=${shown}`]);
  });
});

describe('fronts', () => {
  it('are open only when live', async () => {
    const frontHistory = [{ live: true, endTime: 5 }, { live: false }, { endTime: 7 }];
    const { intervals } = await read({ frontHistory });
    expect(intervals.map(({ end }) => end)).toEqual(['open', null, 7]);
  });

  it.each([
    [148, 1],
    [149, 0],
    [undefined, 0],
  ])('come from the old list of fronters in version %s: %i', async (latestVersion, count) => {
    const fronters = [{ _id: 'wren', startTime: 5 }];
    expect((await read({ private: [{ latestVersion }], fronters })).intervals).toHaveLength(count);
  });

  it('tell a custom front from a member with the same id', async () => {
    const { members, intervals } = await read({
      frontStatuses: [{ _id: 'wren', name: 'Asleep' }],
      frontHistory: [{ member: 'wren', custom: true }, { member: 'wren' }],
    });
    const nameOf = ({ member }) => members.find(({ id }) => id === member).name;
    expect(intervals.map(nameOf)).toEqual(['Asleep', 'Wren ']);
  });

  it('keep inline comments, also on a row with no id', async () => {
    const { intervals, comments } = await read({
      frontHistory: [{ comments: [{ text: 'Inline', time: { _seconds: 2, _nanoseconds: 0 } }] }],
      comments: [{ collection: 'notes', documentId: '#0', text: 'Elsewhere' }],
    });
    expect(comments).toMatchObject([
      { row: intervals[0].row, text: 'Inline', time: 2000 },
      { row: null, text: 'Elsewhere' },
    ]);
  });
});

describe('chat', () => {
  const withIv = (...texts) => texts.map((message) => ({ message, iv: 'aXY=' }));
  const bodies = (data) => data.messages.map(({ body }) => body);

  it.each([[['okay', 'Nice']], [['8sTJnGAbkXzNm6GDtlxYL2q8dGQ=', 'That was my key.']]])(
    'is plain although it has iv: %j',
    async (texts) => {
      expect(bodies(await read({ chatMessages: withIv(...texts) }))).toEqual(texts);
    },
  );

  it('is encrypted as a whole, apart from messages without iv', async () => {
    const chatMessages = [...withIv('okay', '/Hy9'), { message: 'From 2022' }];
    const data = await read({ chatMessages, channels: [{ _id: 'c', name: 'Kitchen' }] });
    expect(bodies(data)).toEqual(['From 2022']);
    expect(data.channels).toHaveLength(1);
    expect(findingCounts(data)).toEqual({ encryptedMessages: 2, encryptedChat: 1 });
  });

  it('is not the server’s announcements', async () => {
    expect(bodies(await read({ messages: [{ _id: 'm', message: 'We are closing' }] }))).toEqual([]);
  });
});

describe('polls', () => {
  const pollOf = async (poll) => (await read({ polls: [poll] })).polls[0];

  it('offer Abstain and Veto when allowed or voted for', async () => {
    const { options, votes } = await pollOf({ votes: [{ id: 'wren', vote: 'Veto' }], yes: ['x'] });
    expect(options.map(({ label }) => label)).toEqual(['Yes', 'No', 'Veto']);
    expect(votes).toMatchObject([{ member: 'wren', option: 'veto' }]);
  });

  it('read the old shapes of votes, each voter once', async () => {
    const { votes } = await pollOf({ votes: { a: { vote: 'no' } }, no: ['a'], yes: [{ id: 'b' }] });
    expect(votes).toMatchObject([
      { member: 'a', option: 'no' },
      { member: 'b', option: 'yes' },
    ]);
  });
});

describe('photos', () => {
  const ID = '6725f82023fc7ea0997933dc';
  const owners = (data) => data.photoStep.map(({ member }) => member);

  it('are found by base name in a folder that was zipped again', async () => {
    const zip = zipOf({ [`Avatars/${ID}.png`]: 'a', [`__MACOSX/Avatars/._${ID}.png`]: 'b' });
    expect(owners(await readContent(zip))).toEqual([ID]);
  });

  it('are known by the short ids of an old account', async () => {
    expect(owners(await readContent(zipOf({ 'aB3dE9xQ.png': 'a' })))).toEqual(['aB3dE9xQ']);
  });

  it('come with the data when one zip holds both', async () => {
    const json = { users: [], members: [WREN] };
    const data = await readContent(zipOf({ 'export.json': json, 'avatars/wren.png': 'a' }));
    expect([data.members.length, owners(data)]).toEqual([1, ['wren']]);
  });

  it.each([
    [[]],
    [['beach.jpg', 'sunset.jpg', 'IMG-2041.jpg']],
    [['beach.png', 'hotel.png', 'night.png']],
    [['Screenshot20260101.png', 'DSC00012.png', 'MyHoliday.png']],
  ])('are not what a zip of %j holds', async (names) => {
    const zip = zipOf(Object.fromEntries(names.map((name) => [name, 'a'])));
    await expect(readContent(zip)).rejects.toThrow('unknownApp');
  });

  it('include the system’s own, with the data file or without', async () => {
    const account = 'f'.repeat(64);
    const photos = { [`${ID}.png`]: 'a', [`${account}.png`]: 'ours' };
    const json = { users: [{ _id: account }] };
    for (const files of [photos, { ...photos, 'export.json': json }]) {
      const data = await readContent(zipOf(files));
      expect([owners(data), data.system.photo.sizeBytes]).toEqual([[ID], 4]);
    }
  });
});
