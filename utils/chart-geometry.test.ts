import { DAY, HOUR, MINUTE } from '@/constants/time';

import { gridTimes } from './chart-geometry';

test.each([
  [30_000, []],
  [50 * MINUTE, [20 * MINUTE, 40 * MINUTE]],
  [24 * HOUR, [8 * HOUR, 16 * HOUR, 24 * HOUR]],
  [31 * DAY, [10 * DAY, 20 * DAY, 30 * DAY]],
  [1000 * DAY, [300 * DAY, 600 * DAY, 900 * DAY]],
])('columns up to %d ms get a few round grid lines', (highest, lines) => {
  expect(gridTimes(highest)).toEqual(lines);
});
