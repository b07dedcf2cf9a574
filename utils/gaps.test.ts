import fc from 'fast-check';

import { DAY, HOUR, MINUTE, SECOND } from '@/constants/time';

import { findGaps, placeGapTargets } from './gaps';

const day = { from: 0, to: DAY };
const gapsAmong = (spans, now = 2 * DAY) =>
  findGaps(
    spans.map(([start, end]) => ({ startAt: start * HOUR, endAt: end && end * HOUR })),
    day,
    now,
  ).map(({ from, to }) => [from / HOUR, to / HOUR]);

test('a gap is where nobody is recorded, up to now', () => {
  expect(
    gapsAmong([
      [10, 12],
      [-3, 2],
      [9, 14],
    ]),
  ).toEqual([
    [2, 9],
    [14, 24],
  ]);
  expect(gapsAmong([[8, 9]], 11 * HOUR)).toEqual([
    [0, 8],
    [9, 11],
  ]);
  expect(
    gapsAmong([
      [8, null],
      [10, 11],
    ]),
  ).toEqual([[0, 8]]);
  expect(gapsAmong([], -HOUR)).toEqual([]);
});

test('seconds between two entries of one minute are no gap', () => {
  const entries = [
    { startAt: 0, endAt: HOUR + 5 * SECOND },
    { startAt: HOUR + 50 * SECOND, endAt: null },
  ];
  expect(findGaps(entries, day, DAY)).toEqual([]);
});

test('every gap lies under one target of a thumb’s width, and no two targets overlap', () => {
  const edges = fc.uniqueArray(fc.integer({ min: 0, max: 1440 }), { maxLength: 24 });
  fc.assert(
    fc.property(edges, (minutes) => {
      const times = minutes.sort((a, b) => a - b).map((minute) => minute * MINUTE);
      const gaps = times.flatMap((to, at) => (at % 2 ? [{ from: times[at - 1], to }] : []));
      const targets = placeGapTargets(gaps, day, 288, 44);
      expect(targets.flatMap((target) => target.gaps)).toEqual(gaps);
      targets.forEach(({ left, right, gaps: own }, at) => {
        const slack = 1e-6;
        expect(right - left).toBeGreaterThan(44 - slack);
        expect(left).toBeGreaterThanOrEqual(targets[at - 1]?.right ?? 0);
        expect(left).toBeLessThan((own[0].from / DAY) * 288 + slack);
        expect(right).toBeGreaterThan((own.at(-1).to / DAY) * 288 - slack);
        expect(right).toBeLessThan(288 + slack);
      });
    }),
    { seed: 1 },
  );
});
