import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/screens/screen';

export function SearchScreen(): ReactElement {
  return <Screen title={useTranslation().t('common.search')}>{null}</Screen>;
}
