import type { ReactElement } from 'react';
import { QueryClientProvider } from '@tanstack/react-query';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { CrisisButton } from '@/components/crisis/crisis-button';
import { AwayCurtain } from '@/components/lock/away-curtain';
import { LockGate } from '@/components/lock/lock-gate';
import { Coverable } from '@/components/ui/overlays/coverable';
import { ToastHost } from '@/components/ui/overlays/toast-host';
import { ThemeRoot } from '@/components/ui/screens/theme-root';
import { useIsLocked } from '@/hooks/use-lock';
import { i18n } from '@/locales/i18n';
import { useCrisis } from '@/store/crisis';
import { queryClient } from '@/store/query-cache';

import { CrisisOverlay } from './crisis/crisis-overlay';
import { CrashGuard } from './startup/crash-guard';
import { Startup } from './startup/startup';

/** From the bottom up: the app, its lock, the crisis screen, toasts, and the crisis button. */
export function AppRoot(): ReactElement {
  const crisisPage = useCrisis((crisis) => crisis.page);
  const isLocked = useIsLocked();
  return (
    <GestureHandlerRootView role="main">
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nextProvider i18n={i18n}>
          <QueryClientProvider client={queryClient}>
            <ThemeRoot>
              <Coverable covered={crisisPage !== null}>
                <LockGate>
                  <CrashGuard>
                    <Startup />
                  </CrashGuard>
                </LockGate>
              </Coverable>
              {crisisPage && <CrisisOverlay page={crisisPage} />}
              {!isLocked && <ToastHost />}
              <AwayCurtain />
              <CrisisButton />
            </ThemeRoot>
          </QueryClientProvider>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
