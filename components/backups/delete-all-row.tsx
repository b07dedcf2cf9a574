import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/controls/row';

export function DeleteAllRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row
      danger
      icon="trash-outline"
      label={t('backups.deleteAll.title')}
      onPress={() => navigation.navigate('DeleteAll')}
    />
  );
}
