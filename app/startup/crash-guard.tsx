import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/display/empty-state';
import { Screen } from '@/components/ui/screens/screen';

function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('navigation.crash.title')}>
      <EmptyState
        icon="refresh-outline"
        message={t('navigation.crash.message')}
        action={{ label: t('common.tryAgain'), onPress: () => resetErrorBoundary() }}
      />
    </Screen>
  );
}

/** A screen that fails to draw must not take the crisis button down with it. */
export function CrashGuard({ children }: { children: ReactNode }): ReactElement {
  return <ErrorBoundary FallbackComponent={CrashScreen}>{children}</ErrorBoundary>;
}
