import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/screen';

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  return <Screen title={t('navigation.history')}>{null}</Screen>;
}
