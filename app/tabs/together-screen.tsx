import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/screen';

export function TogetherScreen(): ReactElement {
  const { t } = useTranslation();
  return <Screen title={t('navigation.together')}>{null}</Screen>;
}
