import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/display/app-text';
import { Card } from '@/components/ui/layout/card';
import { Stack } from '@/components/ui/layout/stack';
import { useTheme } from '@/hooks/use-theme';

import { ContactButtons } from './contact-buttons';

export function EmergencyCard({ number }: { number: string | null }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const name = t('common.labelAndValue', { label: t('crisis.emergency.number'), value: number });
  return (
    <Card style={{ borderColor: colors.crisis, borderWidth: 2 }}>
      <Stack wrap style={styles.row}>
        <Stack gap="none" style={styles.words}>
          <AppText variant="heading" role="heading" aria-level={2}>
            {t('crisis.emergency.title')}
          </AppText>
          <AppText tone="muted" selectable>
            {number ? name : t('crisis.emergency.unknown')}
          </AppText>
        </Stack>
        {number && <ContactButtons line={{ name, phone: number }} callVariant="crisis" />}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between' },
  words: { flexShrink: 1 },
});
