import type { ReactElement } from 'react';

import { OverlayHost } from '@/components/ui/overlay-host';
import { GoBackContext, useBackButton } from '@/hooks/use-back';
import { type CrisisPage, showCrisisPage } from '@/hooks/use-crisis';
import { useIsLocked } from '@/hooks/use-lock';

import { CrisisScreen } from './crisis-screen';

/** Outside navigation, so that it opens over first launch, the lock and error screens alike. */
export function CrisisOverlay({ page }: { page: CrisisPage }): ReactElement {
  const isLocked = useIsLocked();
  const goBack = (): void => showCrisisPage(page === 'lines' ? null : 'lines');
  useBackButton(goBack);

  // The key closes any sheet when the page changes or the lock falls.
  return (
    <GoBackContext value={goBack}>
      <OverlayHost key={`${page}${isLocked}`}>
        <CrisisScreen />
      </OverlayHost>
    </GoBackContext>
  );
}
