import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { listRecentFronterIds } from '@/services/front.service';

import { attempt } from './run-service';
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
    const subscription = AppState.addEventListener(
      'change',
      (state) => state === 'active' && read(),
    );
    return () => subscription.remove();
  }, [isActive]);
  return memberIds;
}
