import { useEffect, useState } from 'react';

import { SECOND } from '@/constants/time';
import { onPresenceChange } from '@/services/device/presence';
import type { Instant } from '@/types/model';

import { useScreenActive } from './use-screen-active';

/** The time, read again at each interval and whenever the screen or the app comes back. */
export function useNow(intervalMs = 15 * SECOND): Instant {
  const [now, setNow] = useState(Date.now);
  const isActive = useScreenActive();

  useEffect(() => {
    if (!isActive) return undefined;
    const tick = (): void => setNow(Date.now());
    const timer = setInterval(tick, intervalMs);
    const stopListening = onPresenceChange(tick);
    tick();
    return () => {
      clearInterval(timer);
      stopListening();
    };
  }, [isActive, intervalMs]);
  return now;
}
