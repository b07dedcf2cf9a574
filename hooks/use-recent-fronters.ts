import { useEffect } from 'react';

import { onPresenceChange } from '@/services/device/presence';
import { loadRecentFronters, useRecentFronterIds } from '@/store/recent-fronters';
import { attempt } from '@/store/run-service';

import { useScreenActive } from './use-screen-active';

/**
 * Who fronted lately, as of arriving on the screen or returning to the app. It does not follow
 * each switch, which would move the row under the finger.
 */
export function useRecentFronters(): string[] {
  const isActive = useScreenActive();

  useEffect(() => {
    if (!isActive) return undefined;
    const read = (): void => void attempt(loadRecentFronters);
    read();
    return onPresenceChange((isHere) => isHere && read());
  }, [isActive]);
  return useRecentFronterIds();
}
