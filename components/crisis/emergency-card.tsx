import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Stack } from '@/components/ui/stack';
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
