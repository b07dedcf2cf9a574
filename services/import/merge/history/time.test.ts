import { HOUR } from '@/constants/time';
import { getFrontTotals } from '@/services/stats/stats.service';
import { createTestContext } from '@/testing/context';
import { add, hour, interval, runSql, source, stored } from '@/testing/import-sources';
import {
  addAll,
  entryList,
  historyOf,
  listed,
  previewOf,
  switchLog,
  TAKE_ALL,
} from '@/testing/merge-files';

const MINUTE = 1 / 60;
const SECOND = 1 / 3600;

let context;
beforeEach(async () => {
  context = await createTestContext();
});

const fromAnotherApp = (...entries) => entryList(entries, { format: 'prism' });

it.each([
  ['is 15 minutes later at both ends', ['Ash', 4.25, 5.25], []],
  ['runs 15 minutes past what is here', ['Ash', 1.5, 3.25], []],
  ['runs a second more past it', ['Ash', 1.5, 3.25 + SECOND], [`Ash 3-${3.25 + SECOND}`]],
  ['lies within entries that touch', ['Ash', 1.5, 3], []],
  ['spans a gap', ['Ash', 2.5, 4.5], ['Ash 3-4']],
  ['is a minute long and meets nothing', ['Ash', 3.5, 3.5 + MINUTE], [`Ash 3.5-${3.5 + MINUTE}`]],
  ['is another member’s, while one is primary', ['Bo', 1, 2], ['+Bo 1-2']],
  ['is another member’s, from 15 minutes before the primary ends', ['Bo', 2.75, 4], ['Bo 2.75-4']],
])('brings what is missing of an entry that %s', async (_, entry, added) => {
  await add(context, fromAnotherApp(['Ash', 1, 2], ['Ash', 2, 3], ['Ash', 4, 5]));
  const before = await historyOf(context);
  await add(context, entryList([entry]));
  expect((await historyOf(context)).filter((line) => !before.includes(line))).toEqual(added);
});

it('gives time that the same source brought no allowance', async () => {
  await addAll(context, switchLog([[8, 'Ash'], [9]]), switchLog([[7.9, 'Ash'], [9], [10]]));
  expect(await historyOf(context)).toEqual(['Ash 7.9-8', 'Ash 8-9']);
});

it('pairs the nearest first, and each entry here once', async () => {
  await addAll(
    context,
    fromAnotherApp(['Ash', 1, 1.05]),
    entryList([
      ['Ash', 0.8, 0.85],
      ['Ash', 1.1, 1.15],
    ]),
  );
  expect(await historyOf(context)).toEqual(['Ash 0.8-0.85', 'Ash 1-1.05']);
});

it('closes the spoiler of a cut status that joins another entry’s notes', async () => {
  await add(context, fromAnotherApp(['Ash', 1, 2, { status: 'Calm' }]));
  await add(context, entryList([['Ash', 1, 2, { status: 'after ||the ca' }]]), TAKE_ALL);
  expect((await stored(context)).frontEntries[0].notes).toMatch(/^after \|\|the ca.?\|\|$/);
});

it('matches a crowd of entries that share one start', async () => {
  const crowd = (format) =>
    source({
      format,
      members: ['A'],
      intervals: Array.from({ length: 50 }, (_, id) => interval('A', 1, 2, { id: `${id}` })),
    });
  await add(context, crowd('prism'));
  expect((await add(context, crowd('sheaf'))).added.frontEntries).toBe(0);
});

it('invents no co-fronting from one log kept minutes apart in two apps', async () => {
  const names = ['Ash', 'Bo', 'Cy', 'Ash', 'Cy', 'Bo'];
  await add(context, entryList(names.map((name, time) => [name, time, time + 1])));
  const later = switchLog(
    [...names, undefined].map((name, time) => [
      time + (2 + (time % 4)) * MINUTE,
      ...(name ? [name] : []),
    ]),
  );
  expect((await previewOf(context, later)).disagreeingMs).toBe(0);
  await add(context, later);
  const { members } = await getFrontTotals(context, { from: hour(0), to: hour(9) });
  expect(members.map(({ durationMs }) => durationMs)).toEqual([2 * HOUR, 2 * HOUR, 2 * HOUR]);
});

it('draws what is here, what is new, and where the two name different people', async () => {
  await add(context, entryList([['Ash', 0, 24]]));
  const { history, disagreeingMs } = await previewOf(
    context,
    switchLog([[0, 'Ash'], [12, 'Bo'], [48]]),
  );
  const hoursOf = (part) => history.map((bucket) => bucket[part] / HOUR).join('');
  expect(disagreeingMs).toBe(12 * HOUR);
  expect(hoursOf('alreadyHereMs')).toBe('1'.repeat(12).padEnd(48, '0'));
  expect(hoursOf('disagreeingMs')).toBe(('0'.repeat(12) + '1'.repeat(12)).padEnd(48, '0'));
  expect(hoursOf('newMs')).toBe('1'.repeat(24).padStart(48, '0'));
});

describe('a later file of the same source', () => {
  it('changes every piece of an entry that came over in two', async () => {
    await addAll(context, fromAnotherApp(['Ash', 4, 5]), entryList([['Ash', 2, 8]], { at: 10 }));
    await add(context, entryList([['Bo', 2, 7, { id: 'Ash@2' }]], { at: 11 }), TAKE_ALL);
    expect(await historyOf(context)).toEqual(['Bo 2-7', 'Ash 4-5']);
  });

  it('keeps what was written here on an entry whose switch was moved', async () => {
    await add(context, switchLog([[8, 'Ash'], [12]]));
    await runSql(context, "UPDATE front_entries SET notes = 'Dentist'");
    await add(context, switchLog([[9, 'Ash'], [12]]), TAKE_ALL);
    expect((await stored(context)).frontEntries).toMatchObject([{ notes: 'Dentist' }]);
    expect(await historyOf(context)).toEqual(['Ash 9-12']);
  });

  it('hands what was written here to whoever the switch was changed to', async () => {
    await add(context, switchLog([[5, 'Bo'], [8]]));
    await runSql(context, "UPDATE front_entries SET notes = 'Dentist'");
    await add(context, switchLog([[5, 'Cy'], [8]]), TAKE_ALL);
    expect((await stored(context)).frontEntries).toMatchObject([{ notes: 'Bo: Dentist' }]);
    expect(await historyOf(context)).toEqual(['Cy 5-8']);
  });

  it('removes nothing of a type that the user chose not to export', async () => {
    await add(context, entryList([['Ash', 1, 2]], { format: 'plural-star', at: 3 }));
    expect(
      listed(await previewOf(context, entryList([], { format: 'plural-star', at: 4 }))),
    ).toEqual([]);
  });

  it('does not undo a correction made here, nor mind an end recorded here minutes apart', async () => {
    await add(
      context,
      entryList(
        [
          ['Ash', 1, 5],
          ['Bo', 5],
        ],
        { at: 6 },
      ),
    );
    await runSql(context, 'UPDATE front_entries SET end_at = iif(end_at, ?, ?)', [
      hour(3),
      hour(7.1),
    ]);
    const later = entryList(
      [
        ['Ash', 1, 5, { status: 'Calm' }],
        ['Bo', 5, 7],
      ],
      { at: 8 },
    );
    expect(listed(await previewOf(context, later))).toEqual(['fill Ash status']);
    await add(context, later, TAKE_ALL);
    expect(await historyOf(context)).toEqual(['Ash 1-3', 'Bo 5-7.1']);
  });

  it('is told from an older one, which takes nothing away', async () => {
    const log = [
      [1, 'Ash'],
      [2, 'Bo'],
      [3, 'Cy'],
      [4, 'Ash'],
    ];
    await add(context, switchLog(log));
    expect(listed(await previewOf(context, switchLog(log.slice(0, 2))))).toEqual([]);
  });

  it('is told from another system’s', async () => {
    await add(context, switchLog([[1, 'Ash'], [2]]));
    const another = switchLog([[3, 'Di'], [4]], { systemId: 'other', members: ['Di'] });
    expect(listed(await previewOf(context, another))).toEqual([]);
    await add(context, another);
    expect(listed(await previewOf(context, switchLog([[1, 'Ash'], [2], [5]])))).toEqual([]);
  });
});
