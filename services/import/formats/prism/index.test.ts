import { findingCounts, readContent } from '@/testing/import-files';

const headmates = [
  { id: 'a', name: 'Ash', pluralkitId: 'aaaaa' },
  { id: 'b', name: 'Bo', pluralkitId: 'bbbbb' },
];
const read = (parts) => readContent({ appName: 'Prism Plurality', headmates, ...parts });

async function fieldsOf(customFields, values) {
  const customFieldValues = Object.entries(values).map(([customFieldId, value]) => ({
    customFieldId,
    memberId: 'a',
    value,
  }));
  const { members } = await read({ customFields, customFieldValues });
  return members[0].fields;
}

const stamp = '1999-03-04T23:30:00.000';
it.each([
  [{ fieldType: 2 }, stamp, '1999-03-04'],
  [{ fieldTypeId: 'date', datePrecision: 2 }, stamp, '03-04'],
  [{ fieldTypeId: 'date', datePrecision: 3 }, stamp, 'March'],
  [{ fieldTypeId: 'date', datePrecision: 4 }, stamp, '1999'],
  [{ fieldTypeId: 'date', datePrecision: 5 }, stamp, '1999-03-04 23:30'],
  [{ fieldTypeId: 'slider', fieldType: 2 }, '0', '0'],
  [{ fieldTypeId: 'scale', typeConfigJson: '{"steps":7}' }, '4', '4/7'],
  [{ fieldTypeId: 'scale', typeConfigJson: '{broken' }, '4', '4/5'],
  [{ fieldTypeId: 'member' }, '{"memberIds":["b","a"]}', 'Bo, Ash'],
  [{ fieldTypeId: 'choice' }, 'once plain text', 'once plain text'],
  [{ fieldTypeId: 'text' }, 'Ask @[b] or @[x]', 'Ask @Bo or @[x]'],
])('writes a field %j holding %p as %p', async (type, value, text) => {
  const [field] = await fieldsOf([{ id: 'f', name: 'Field', ...type }], { f: value });
  expect(field.value).toBe(text);
});

it('puts children in the place of their heading, and loses none in a cycle', async () => {
  const field = (id, displayOrder, parentFieldId) => ({
    id,
    name: id,
    displayOrder,
    parentFieldId,
  });
  const fields = await fieldsOf(
    [
      field('loop', 0, 'loop'),
      field('last', 3),
      field('second', 9, 'head'),
      field('head', 2),
      field('first', 0, 'head'),
      field('orphan', 1, 'gone'),
    ],
    { loop: 'x', last: 'x', second: 'x', first: 'x', orphan: 'x' },
  );
  expect(fields.map(({ key }) => key)).toEqual(['orphan', 'first', 'second', 'last', 'loop']);
});

it('spreads an old row over its members, with sleep after all front rows', async () => {
  const data = await read({
    frontSessions: [
      { id: 's', sessionType: 1, headmateId: 'a', quality: 4 },
      {
        id: 'f',
        memberId: 'a',
        coFronterIds: '["a"]',
        pkMemberIdsJson: '["bbbbb","zzzzz"]',
        confidence: 0,
      },
    ],
    frontSessionComments: [{ id: 'c', targetTime: '2026-01-01T00:00:00Z', body: 'Beta' }],
  });
  expect(
    data.intervals.map(({ member, row, primary, notes }) => [member, row, primary, notes]),
  ).toEqual([
    ['a', 'f', undefined, 'Confidence: unsure'],
    ['b', undefined, false, undefined],
    ['prism:asleep', 's', undefined, 'Sleep quality: good'],
  ]);
  expect(data.timedComments).toMatchObject([{ text: 'Beta', reach: 'first-running' }]);
  expect(findingCounts(data)).toEqual({ unmatchedPluralKitId: 1 });
});

it('makes no "Asleep" for a file without sleep, and drops a birthday’s stand-in year', async () => {
  const member = {
    id: 'a',
    birthday: '0004-02-29',
    customColorHex: '80FF8800',
    customColorEnabled: true,
  };
  const { members } = await read({ headmates: [member] });
  expect(members).toMatchObject([{ birthday: '02-29', color: '#ff8800' }]);
});

it('keeps the earliest vote first, written answers, and closes what had expired', async () => {
  const vote = (day, responseText) => [
    { memberId: 'a', votedAt: `2026-01-0${day}T00:00:00Z`, responseText },
  ];
  const data = await read({
    exportDate: '2026-02-01T00:00:00Z',
    polls: [
      { id: 'p', question: 'Where?', expiresAt: '2026-01-31T00:00:00Z', isAnonymous: true },
      { id: 'q', question: 'When?', expiresAt: '2026-02-02T00:00:00Z' },
    ],
    pollOptions: [
      { pollId: 'p', text: 'Other', sortOrder: 1, votes: vote(1, 'the sea') },
      { pollId: 'p', text: 'Home', sortOrder: 0, votes: vote(2) },
    ],
  });
  expect(data.polls.map(({ closed }) => closed)).toEqual([true, false]);
  expect(data.polls[0].options.map(({ label }) => label)).toEqual(['Home', 'Other: the sea']);
  expect(data.polls[0].votes.map(({ option }) => option)).toEqual(['1', '0']);
  expect(findingCounts(data)).toEqual({ privateWriting: 1 });
});
