import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/screen';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  return <Screen title={t('navigation.home')}>{null}</Screen>;
}
