import { DAY, HOUR, MINUTE } from '@/constants/time';
import { addMember, at } from '@/testing/context';
import { storeEntry } from '@/testing/front';
import { given, hours } from '@/testing/stats';
import { setTimeZone } from '@/testing/time-zone';

import { getMemberFrontSummary } from './stats.service';
import { groupMembers, groups } from '../database/schema';
import { switchFront } from '../front/front.service';

beforeEach(() => setTimeZone('UTC'));

test('acceptance 7: two members who fronted 2 h each yesterday each show 2 h and 50%', async () => {
  const { totals } = await given([
    ['A', '08:00', '10:00'],
    ['B', '10:00', '12:00'],
  ]);
  const each = { durationMs: 2 * HOUR, share: 0.5, presence: 0.5 };
  expect(await totals()).toMatchObject({
    members: [
      { memberId: 'A', ...each },
      { memberId: 'B', ...each },
    ],
    switches: 2,
    trackedMs: 4 * HOUR,
    untrackedMs: 20 * HOUR,
  });
});

test('co-fronting divides the share and pushes presence past 100%', async () => {
  const { totals, patterns } = await given([
    ['A', '08:00', '12:00'],
    ['B', '10:00', '12:00'],
  ]);
  expect((await totals()).members).toMatchObject([
    { share: 2 / 3, presence: 1 },
    { share: 1 / 3, presence: 0.5 },
  ]);
  expect((await patterns()).pairs).toEqual([{ memberIds: ['A', 'B'], durationMs: 2 * HOUR }]);
});

test('of many pairs, the fifty longest are given and all are counted', async () => {
  const { patterns } = await given([
    ['Host', '00:00', '2026-12-01T00:00Z'],
    ...Array.from({ length: 55 }, (_, index) => {
      const start = at('2026-11-30T00:00Z') + index * 20 * MINUTE;
      const times = [start, start + (index + 1) * 10_000];
      return [`Guest ${index}`, ...times.map((time) => new Date(time).toISOString())];
    }),
  ]);
  const { pairs, pairCount } = await patterns('yesterday', { exact: true });
  expect([pairs.length, pairCount]).toEqual([50, 55]);
  expect([pairs[0], pairs[49]]).toEqual([
    { memberIds: ['Host', 'Guest 54'], durationMs: 550_000 },
    { memberIds: ['Host', 'Guest 5'], durationMs: 60_000 },
  ]);
});

test.each([
  [
    'three starting together',
    1,
    [
      ['A', '08:00', '09:00'],
      ['B', '08:00', '09:00'],
      ['C', '08:00', '10:00'],
    ],
  ],
  [
    'the same member tapped twice',
    1,
    [
      ['A', '08:00', '09:00'],
      ['A', '09:00', '10:00'],
    ],
  ],
  [
    'the same member after a gap',
    2,
    [
      ['A', '08:00', '09:00'],
      ['A', '09:01', '10:00'],
    ],
  ],
  ['an entry begun before the range', 0, [['A', '2026-11-01T08:00Z', '09:00']]],
  [
    'a tap again just as the range starts',
    0,
    [
      ['A', '2026-11-29T20:00Z', '00:00'],
      ['A', '00:00', '01:00'],
    ],
  ],
  ['a start just as the range starts', 1, [['A', '00:00', '01:00']]],
  ['a start just as the range ends', 0, [['A', '2026-12-01T00:00Z', null]]],
])('switches: %s', async (_, switches, entries) => {
  expect((await (await given(entries)).totals()).switches).toBe(switches);
});

test('own overlaps count once, and touching entries are one front', async () => {
  const { totals, patterns } = await given([
    ['A', '08:00', '12:00'],
    ['A', '09:00', '10:00'],
    ['A', '12:00', '13:00'],
    ['A', '23:00', '2026-12-01T05:00Z'],
  ]);
  expect(hours(await totals())).toEqual({ A: 6 });
  expect(await patterns()).toMatchObject({
    fronts: { A: { count: 2, averageMs: 3 * HOUR, longestMs: 5 * HOUR } },
    pairs: [],
  });
});

test('an open entry counts to now, and nothing counts past it', async () => {
  const { context, totals } = await given([
    ['A', '2026-11-20T12:00Z', null],
    ['B', '2026-12-01T11:00Z', '2026-12-01T15:00Z'],
    ['C', '2026-12-01T13:00Z', '2026-12-01T14:00Z'],
  ]);
  expect(hours(await totals('today'))).toEqual({ A: 12, B: 1 });
  expect(await totals('all')).toMatchObject({ switches: 2, trackedMs: 11 * DAY, untrackedMs: 0 });
  context.clock.time = at('2026-11-25T12:00Z');
  expect(hours(await totals('all'))).toEqual({ A: 5 * 24 });
});

test('a tap is a switch at once, before it has any time', async () => {
  const { context, totals } = await given([['A', '08:00', '09:00']]);
  await switchFront(context, 'A');
  expect(await totals('today')).toMatchObject({ switches: 1, trackedMs: 0, members: [] });
});

test('an empty history gives zeros for every range', async () => {
  const { totals, patterns } = await given([]);
  expect(await totals('all')).toMatchObject({ switches: 0, untrackedMs: 0, members: [] });
  expect(await totals('yesterday')).toMatchObject({ untrackedMs: DAY });
  expect(await patterns('year')).toMatchObject({ fronts: {}, series: [], pairCount: 0 });
});

test('a group includes its subgroups, and custom fronts can be left out', async () => {
  const { context, totals, patterns } = await given([
    ['Asleep', '00:00', '08:00'],
    ['A', '08:00', '09:00'],
    ['B', '09:00', '12:00'],
    ['C', '12:00', '13:00'],
  ]);
  await context.db.write(async ({ orm }) => {
    await orm.insert(groups).values([
      { id: 'top', name: 'Top', order: 0 },
      { id: 'sub', name: 'Sub', order: 1, parentId: 'top' },
    ]);
    await orm.insert(groupMembers).values([
      { groupId: 'top', memberId: 'A' },
      { groupId: 'top', memberId: 'Asleep' },
      { groupId: 'sub', memberId: 'B' },
    ]);
  });
  expect(hours(await totals('week'))).toEqual({ Asleep: 8, A: 1, B: 3, C: 1 });
  expect(hours(await totals('week', { withoutCustomFronts: true }))).toEqual({ A: 1, B: 3, C: 1 });
  expect(await totals('week', { groupId: 'top', withoutCustomFronts: true })).toMatchObject({
    switches: 2,
    trackedMs: 4 * HOUR,
    members: [
      { memberId: 'B', share: 0.75 },
      { memberId: 'A', share: 0.25 },
    ],
  });

  await storeEntry(context, 'A', '2026-11-30T11:00Z', '2026-11-30T12:30Z');
  const groupHours = async (more) =>
    (await patterns('week', more)).groupTimes.map((time) => [time.groupId, time.durationMs / HOUR]);
  // The hour in which A and B both fronted counts once.
  expect(await groupHours()).toEqual([
    ['top', 12.5],
    ['sub', 3],
  ]);
  expect(await groupHours({ groupId: 'sub' })).toEqual([['sub', 3]]);
});

describe('the days of the phone', () => {
  const always = [['A', '2026-01-01T00:00Z', null]];

  test.each([
    ['Europe/Berlin', '2026-03-30T10:00Z', 23, 2, 0],
    ['Europe/Berlin', '2026-10-26T10:00Z', 25, 2, 2],
    ['America/Santiago', '2026-09-07T15:00Z', 23, 0, 0],
    ['Australia/Lord_Howe', '2026-10-05T02:00Z', 23.5, 2, 0.5],
  ])('yesterday in %s at %s has %d hours', async (zone, now, length, hour, timeInHour) => {
    setTimeZone(zone);
    const { totals, patterns } = await given(always, { now });
    expect(hours(await totals())).toEqual({ A: length });
    expect((await patterns()).series[0].byHour[hour]).toBe(timeInHour * HOUR);
    const days = (await patterns('week')).series[0].byPeriod.map((time) => time / HOUR);
    expect(days.slice(0, 6)).toEqual([24, 24, 24, 24, 24, length]);
  });

  test('after a journey the same entries fall on the days and hours of the new zone', async () => {
    const { totals, patterns } = await given([['A', '18:00', '20:00']]);
    expect(hours(await totals())).toEqual({ A: 2 });
    setTimeZone('Asia/Kolkata');
    expect(hours(await totals())).toEqual({ A: 0.5 });
    expect(hours(await totals('today'))).toEqual({ A: 1.5 });
    const { byHour } = (await patterns('week')).series[0];
    expect([byHour[23], byHour[0], byHour[1]]).toEqual([30 * MINUTE, HOUR, 30 * MINUTE]);
  });

  test.each([
    ['month', 'day', 30],
    [{ firstDay: at('2026-09-01'), lastDay: at('2027-01-31') }, 'week', 14],
    ['year', 'month', 13],
    [{ firstDay: at('2015-06-01'), lastDay: at('2026-11-30') }, 'year', 12],
  ])('%j is charted by %s', async (choice, unit, length) => {
    const patterns = await (await given(always)).patterns(choice);
    expect([patterns.unit, patterns.periods.length]).toEqual([unit, length]);
  });
});

test("a member's summary has when they last fronted and their whole time", async () => {
  const { context } = await given([
    ['A', '2025-01-01T08:00Z', '2025-01-01T11:00Z'],
    ['A', '08:00', '10:00'],
    ['A', '08:30', '09:00'],
    ['B', '2026-12-01T11:00Z', null],
  ]);
  expect(await getMemberFrontSummary(context, 'A')).toEqual({
    isFronting: false,
    lastFrontedAt: at('2026-11-30T10:00Z'),
    totalMs: 5 * HOUR,
  });
  expect(await getMemberFrontSummary(context, 'B')).toMatchObject({
    isFronting: true,
    totalMs: HOUR,
  });
  expect(await getMemberFrontSummary(context, await addMember(context, 'C'))).toEqual({
    isFronting: false,
    lastFrontedAt: null,
    totalMs: 0,
  });
});
