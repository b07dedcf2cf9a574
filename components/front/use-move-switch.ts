import { HOUR, MINUTE } from '@/constants/time';
import { announceStored } from '@/store/front-actions';
import type { Outcome } from '@/store/run-service';
import type { Instant } from '@/types/model';

import { useCorrection } from './use-correction';

/** How long ago a switch can be put with one tap. */
export const QUICK_LENGTHS = [15 * MINUTE, HOUR];

/** Moves every start and end of the switch at `from`. */
export function useMoveSwitch(): (from: Instant, to: Instant) => Promise<Outcome<unknown>> {
  const correct = useCorrection();
  return async (from, to) => {
    const outcome = await correct({ kind: 'moved', from, to });
    announceStored(outcome);
    return outcome;
  };
}
