import { findingCounts, readContent, zipOf } from '@/testing/import-files';

const read = (parts) => readContent({ _meta: { app: 'Plural Star' }, ...parts });
const fronts = ({ intervals }) =>
  intervals.map(({ id, end, primary, notes }) => [id, end, primary, notes]);

it('is known by its manifest alone, also inside a folder', async () => {
  const data = await readContent(
    zipOf({
      'backup/manifest.json': { app: 'Plural Space', export_date: '2026-06-01T00:00:00Z' },
      'backup/data.json': {
        members: [{ id: 'a', avatar_media_path: 'media/a.png' }],
        system: null,
      },
      'backup/media/a.png': 'png',
    }),
  );
  expect(data).toMatchObject({ format: 'plural-star', exportedAt: Date.UTC(2026, 5) });
  expect(data.members[0].photo.sizeBytes).toBe(3);
});

it('reads the journal-only file, warns of locks and keeps no password', async () => {
  const entry = {
    id: 'j',
    body: 'To @[Kit [2]](member:k)',
    hashtags: ['#a', 'b'],
    password: 'hunter2',
  };
  const data = await readContent({ journal: [entry], exportedAt: '2026-06-01T00:00:00Z' });
  expect(data.journal[0].body).toBe('To @Kit [2]\n\n#a #b');
  expect(findingCounts(data)).toEqual({ privateWriting: 1 });
  expect(JSON.stringify(data)).not.toContain('hunter2');
});

const noon = new Date(1965, 2, 7, 12, 5).getTime();
it.each([
  ['date', noon, '1965-03-07'],
  ['monthYear', noon, '1965-03'],
  ['month', noon, 'March'],
  ['month', '2020-11', 'November'],
  ['year', noon, '1965'],
  ['year', 1998, '1998'],
  ['monthDay', '02-29', '02-29'],
  ['timestamp', noon, '1965-03-07 12:05'],
  ['date', 1e20, '100000000000000000000'],
  ['dateRange', JSON.stringify({ start: noon, end: null }), '1965-03-07 –'],
  ['dateRange', '2020-01-01|2020-02-02', '2020-01-01 – 2020-02-02'],
  ['dateRange', 'some summer', 'some summer'],
  ['toggle', false, 'No'],
  ['number', 0, '0'],
  ['image', 'file:///old/a.png', null],
])('writes a %s field holding %p as %p', async (type, value, text) => {
  const { members } = await read({
    customFieldDefs: [{ id: 'f', name: 'Field', type }],
    members: [{ id: 'a', customFields: [{ fieldId: 'f', value }] }],
  });
  expect(members[0].fields).toEqual([{ key: 'Field', value: text }]);
});

it('adds the text of edit rows to their own tier, once, and reports the rest', async () => {
  const row = { startTime: 10, memberIds: ['a'], coFrontIds: ['b', 'a'], mood: 'Calm' };
  const edit = { ...row, endTime: null, changeType: 'note' };
  const data = await read({
    frontHistory: [
      { ...edit, changeTime: 13, note: 'Second' },
      { ...edit, changeTime: 12, note: 'First' },
      { ...edit, changeTier: 'coFront', coFrontEnergy: 4 },
      { ...edit, startTime: 5, note: 'Lost' },
      { ...row, endTime: 20 },
    ],
  });
  expect(fronts(data)).toEqual([
    ['10:a', 20, true, 'Mood: Calm\nFirst\nSecond'],
    ['10:b', 20, false, 'Energy: 4/10'],
  ]);
  expect(findingCounts(data)).toEqual({ commentOfNothing: 1 });
});

it('takes an old flat live front as a row only when history lacks it', async () => {
  const front = { memberIds: ['a'], note: 'Live', startTime: 10 };
  const expected = [['10:a', 'next-start', true, 'Live']];
  expect(fronts(await read({ front }))).toEqual(expected);
  const frontHistory = [{ memberIds: ['a'], startTime: 10, endTime: null }];
  expect(fronts(await read({ front, frontHistory }))).toEqual(expected);
});

it('keeps two rows with one start apart, and hands on a row of nobody', async () => {
  const { intervals } = await read({
    frontHistory: [
      { memberIds: [], startTime: 30, endTime: null },
      { memberIds: ['a'], startTime: 10, endTime: 10 },
      { memberIds: ['a'], startTime: 10, endTime: 20 },
    ],
  });
  expect(intervals.map(({ id, start }) => [id, start])).toEqual([
    [null, 30],
    ['10:a', 10],
    ['10:a:20', 10],
  ]);
});

it('keeps a deleted member who only co-wrote a journal entry', async () => {
  const data = await read({
    members: [{ id: 'b', name: 'Bo', deleted: true }],
    journal: [{ id: 'j', body: 'Day', authorIds: ['a', 'b'] }],
  });
  expect(data.members[0]).toMatchObject({ archived: true, deleted: false });
  expect(data.journal[0].body).toBe('Day\n\nAlso written by: Bo');
});

it('counts what has no home', async () => {
  const data = await read({
    medical: { medications: [{}, {}], appointments: [], emergency: {} },
    planner: { appointments: [{}] },
    chatMessages: { c: [{ id: 'm', type: 'file', content: '/old', reactions: { x: ['a', 'b'] } }] },
  });
  expect(data.messages[0].body).toBe('[file]');
  expect(findingCounts(data)).toEqual({ medical: 2, planner: 1, attachments: 1, reactions: 2 });
});

it('keeps all of a row that still has its id from Simply Plural', async () => {
  const row = { memberIds: ['a'], startTime: 10, endTime: 20, note: 'At the dentist' };
  const data = await read({ frontHistory: [{ _id: '61d63100f2d3080b420004b9', ...row }] });
  expect(fronts(data)).toEqual([['10:a', 20, true, 'At the dentist']]);
});
