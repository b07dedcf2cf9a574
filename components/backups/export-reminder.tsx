import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/controls/button';
import { AppText } from '@/components/ui/display/app-text';
import { Card } from '@/components/ui/layout/card';
import { Stack } from '@/components/ui/layout/stack';
import { SPACE } from '@/constants/theme';
import { useData } from '@/hooks/use-data';
import { isExportOverdue } from '@/services/backups/export-reminder.service';
import { changeSettings } from '@/store/settings';

const dismiss = (): Promise<boolean> => changeSettings({ exportAdvisedAt: Date.now() });

/** Drawn only while a month of records is in no export. Dismissed, it waits another month. */
export function ExportReminder(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!useData(isExportOverdue).data) return null;
  return (
    <Card style={styles.card}>
      <AppText size={14} tone="muted">
        {t('backups.exportOverdue')}
      </AppText>
      <Stack wrap gap="sm">
        <Button
          small
          variant="secondary"
          label={t('backups.export')}
          onPress={() => navigation.navigate('Export')}
        />
        <Button small variant="quiet" label={t('backups.notNow')} onPress={dismiss} />
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACE.sm } });
