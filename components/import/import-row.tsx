import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/controls/row';

export function ImportRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row
      icon="download-outline"
      label={t('importFlow.title')}
      detail={t('importFlow.settingsDetail')}
      onPress={() => navigation.navigate('Import')}
    />
  );
}
