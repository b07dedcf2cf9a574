import type { ReactElement } from 'react';

import { OverlayHost } from '@/components/ui/overlays/overlay-host';
import { GoBackContext, useBackButton } from '@/hooks/use-back';
import { useIsLocked } from '@/hooks/use-lock';
import { type CrisisPage, showCrisisPage } from '@/store/crisis';

import { CrisisScreen } from './crisis-screen';
import { GroundingScreen } from '../grounding/grounding-screen';
import { SafetyPlanScreen } from '../safety-plan/safety-plan-screen';

const PAGES = { lines: CrisisScreen, grounding: GroundingScreen, safetyPlan: SafetyPlanScreen };

/** Outside navigation, so that it opens over first launch, the lock and error screens alike. */
export function CrisisOverlay({ page }: { page: CrisisPage }): ReactElement {
  const isLocked = useIsLocked();
  // The lock can fall while the safety plan is open.
  const shown = isLocked && page === 'safetyPlan' ? 'lines' : page;
  const Page = PAGES[shown];
  useBackButton(goBack);

  function goBack(): void {
    showCrisisPage(shown === 'lines' ? null : 'lines');
  }

  // The key closes any sheet when the page changes or the lock falls.
  return (
    <GoBackContext value={goBack}>
      <OverlayHost key={`${page}${isLocked}`}>
        <Page />
      </OverlayHost>
    </GoBackContext>
  );
}
