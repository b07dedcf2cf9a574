import { focusManager, useQuery } from '@tanstack/react-query';

import { onPresenceChange } from '@/services/device/presence';
import { keyFor } from '@/store/query-cache';

import type { Data } from './use-data';
import { useIsLocked } from './use-lock';
import { useScreenActive } from './use-screen-active';

focusManager.setEventListener(onPresenceChange);

/**
 * An answer from the phone, which announces no change. It is asked again whenever the screen or
 * the app comes back, and every `everyMs`, but not behind the lock. As with `useData`, `ask` is
 * a module-level function and its arguments are plain data.
 */
export function useDeviceQuery<Args extends unknown[], Result>(
  ask: (...args: Args) => Promise<Result>,
  args: Args,
  everyMs?: number,
): Data<Result> {
  const isActive = useScreenActive();
  const isLocked = useIsLocked();
  const query = useQuery({
    queryKey: keyFor(ask, args),
    queryFn: () => ask(...args),
    staleTime: 0,
    refetchInterval: everyMs,
    enabled: isActive && !isLocked,
  });
  return {
    data: query.data,
    isOutdated: query.isPlaceholderData,
    error: query.error,
    reload: () => void query.refetch(),
  };
}
