import { DAY, HOUR, MINUTE } from '@/constants/time';

import { gridTimes } from './chart-geometry';

test.each([
  [30_000, []],
  [50 * MINUTE, [20 * MINUTE, 40 * MINUTE]],
  [24 * HOUR, [8 * HOUR, 16 * HOUR, 24 * HOUR]],
  [31 * DAY, [200 * HOUR, 400 * HOUR, 600 * HOUR]],
  [1000 * DAY, [7000 * HOUR, 14_000 * HOUR, 21_000 * HOUR]],
])('columns up to %d ms get a few round grid lines', (highest, lines) => {
  expect(gridTimes(highest)).toEqual(lines);
});
