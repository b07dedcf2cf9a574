import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/controls/row';
import { useFormat } from '@/hooks/use-format';
import { useSettings } from '@/store/settings';

export function BackupsRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const lastBackupAt = useSettings((settings) => settings.lastBackupAt);
  return (
    <Row
      icon="archive-outline"
      label={t('backups.title')}
      detail={
        lastBackupAt === null
          ? t('backups.noBackup')
          : t('backups.lastBackup', { when: format.date(lastBackupAt) })
      }
      onPress={() => navigation.navigate('Backups')}
    />
  );
}
