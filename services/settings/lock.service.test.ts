import { HOUR, MINUTE, SECOND } from '@/constants/time';

import { wasAwayTooLong } from './lock.service';

const left = { wall: 1_800_000_000_000, steady: 5000 };

test.each([
  ['a moment', SECOND, SECOND, false],
  ['just under a minute', MINUTE - 1, MINUTE - 1, false],
  ['exactly a minute', MINUTE, MINUTE, true],
  ['a clock nudged back by the network', 28 * SECOND, 30 * SECOND, false],
  ['a sleep, which stops the steady clock', HOUR, SECOND, true],
  ['a clock set back to the moment of leaving', 0, 2 * MINUTE, true],
  ['a sleep, then a clock set back to the moment of leaving', 0, 20 * SECOND, true],
  ['a clock set to the past', -HOUR, SECOND, true],
])('%s', (_name, wall, steady, locks) => {
  expect(wasAwayTooLong(left, { wall: left.wall + wall, steady: left.steady + steady })).toBe(
    locks,
  );
});
