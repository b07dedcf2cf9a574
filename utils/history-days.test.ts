import { MINUTE, SECOND } from '@/constants/time';

import { shownLength } from './history-days';

test("an ended entry's length is the difference of the times shown beside it", () => {
  const length = (from, to) => shownLength({ startAt: from * SECOND, endAt: to * SECOND }, 0);
  expect(length(50, 610)).toBe(10 * MINUTE);
  expect(length(10, 650)).toBe(10 * MINUTE);
  expect(length(55, 65)).toBe(10 * SECOND);
  expect(shownLength({ startAt: 50 * SECOND, endAt: null }, 610 * SECOND)).toBe(560 * SECOND);
});
