import fc from 'fast-check';

import { withSharePercents } from './stats-figures';

const percents = (times) =>
  withSharePercents(times.map((durationMs) => ({ durationMs }))).map((one) => one.sharePercent);

test.each([
  [
    [494, 333, 173],
    [50, 33, 17],
  ],
  [
    [4, 2],
    [67, 33],
  ],
  [
    [1, 1, 1],
    [34, 33, 33],
  ],
  [
    [0, 0],
    [0, 0],
  ],
])('times of %j read as %j', (times, expected) => {
  expect(percents(times)).toEqual(expected);
});

test('shares add up to 100, each within a point, and more time never reads as less', () => {
  const times = fc.array(fc.integer({ min: 1, max: 2e11 }), { minLength: 1, maxLength: 300 });
  fc.assert(
    fc.property(times, (list) => {
      const shown = percents(list.sort((a, b) => b - a));
      const whole = list.reduce((a, b) => a + b);
      expect(shown.reduce((a, b) => a + b)).toBe(100);
      expect(shown).toEqual([...shown].sort((a, b) => b - a));
      expect(shown.every((one, at) => Math.abs(one - (list[at] * 100) / whole) < 1)).toBe(true);
    }),
    { seed: 1 },
  );
});
