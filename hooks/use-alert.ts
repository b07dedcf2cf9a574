import { useContext, useEffect, useEffectEvent } from 'react';

import { announceAlert } from '@/services/device/screen-reader';

import { CoveredContext } from './use-back';

/** Has a phone's screen reader say a message as it appears, unless something covers it. */
export function useAlert(message: string | null | undefined): void {
  const isCovered = useContext(CoveredContext);
  const say = useEffectEvent((text: string) => isCovered || announceAlert(text));
  useEffect(() => {
    if (message) say(message);
  }, [message]);
}
