import { useEffect, useState } from 'react';

import { onPresenceChange } from '@/services/device/presence';
import { listRecentFronterIds } from '@/services/front/front.service';
import { attempt } from '@/store/run-service';

import { useScreenActive } from './use-screen-active';

/**
 * Who fronted lately, as of arriving on the screen or returning to the app. It does not follow
 * each switch, which would move the row under the finger. Undefined until first read.
 */
export function useRecentFronters(): string[] | undefined {
  const [memberIds, setMemberIds] = useState<string[]>();
  const isActive = useScreenActive();

  useEffect(() => {
    if (!isActive) return undefined;
    const read = (): void =>
      void attempt(listRecentFronterIds).then((outcome) =>
        setMemberIds(outcome.ok ? outcome.value : []),
      );
    read();
    return onPresenceChange((isHere) => isHere && read());
  }, [isActive]);
  return memberIds;
}
