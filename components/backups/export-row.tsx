import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/controls/row';
import { useFormat } from '@/hooks/use-format';
import { useSettings } from '@/store/settings';

/** The way to an export, saying when the last one was. */
export function ExportRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const lastExportAt = useSettings((settings) => settings.lastExportAt);
  return (
    <Row
      icon="share-outline"
      label={t('backups.export')}
      detail={
        lastExportAt === null
          ? t('backups.noExport')
          : t('backups.lastExport', { when: format.dateTime(lastExportAt) })
      }
      onPress={() => navigation.navigate('Export')}
    />
  );
}
