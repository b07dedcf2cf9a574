import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { connect } from '@/hooks/start-app';
import { describeError } from '@/utils/app-error';

export function OpenFailedScreen({ error }: { error: unknown }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('navigation.crash.title')}>
      <Notice
        isError
        message={describeError(error)}
        action={{ label: t('common.tryAgain'), onPress: connect }}
      />
    </Screen>
  );
}
