import { MINUTE, SECOND } from '@/constants/time';

import type { ClockReading } from '../device/presence';

const LOCK_AFTER = MINUTE;
/** The network nudges a phone's clock by less than this. */
const CLOCK_DRIFT = 5 * SECOND;

/**
 * Whether the app must lock on coming back. Either clock can prove the minute, and a wall clock
 * that fell behind the steady one was set back, so that nothing can be proved.
 */
export function wasAwayTooLong(left: ClockReading, back: ClockReading): boolean {
  const wall = back.wall - left.wall;
  const steady = back.steady - left.steady;
  return Math.max(wall, steady) >= LOCK_AFTER || wall < steady - CLOCK_DRIFT;
}
