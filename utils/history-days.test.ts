import { MINUTE, SECOND } from '@/constants/time';

import { shownLength } from './history-days';

test("an entry's length is the difference of the times shown beside it", () => {
  const length = (from, to) => shownLength({ startAt: from * SECOND, endAt: to * SECOND }, 0);
  expect(length(50, 610)).toBe(10 * MINUTE);
  expect(length(10, 650)).toBe(10 * MINUTE);
  expect(length(55, 65)).toBe(MINUTE);
  expect(length(5, 55)).toBe(1);
  expect(shownLength({ startAt: 50 * SECOND, endAt: null }, 610 * SECOND)).toBe(10 * MINUTE);
});
