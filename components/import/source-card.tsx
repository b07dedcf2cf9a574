import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { MemberAvatar } from '@/components/members/member-avatar';
import { Badge } from '@/components/ui/display/badge';
import { Stack } from '@/components/ui/layout/stack';
import { APP_NAMES } from '@/constants/import-apps';
import { RADIUS, SPACE } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useTheme } from '@/hooks/use-theme';
import type { ImportPreview } from '@/services/import/preview';

import { StepCard } from './step-card';

const MOST_FACES = 5;

/** Whose file this is, at a glance: its first few members, its app and the time that it covers. */
export function SourceCard(props: { preview: ImportPreview; fileName: string }): ReactElement {
  const { format, producer, span, members } = props.preview;
  const { t } = useTranslation();
  const { date } = useFormat();
  const { colors } = useTheme();
  const app = APP_NAMES[format];

  const faces = (
    <Stack row gap="none">
      {members.slice(0, MOST_FACES).map((member) => (
        <View key={member.index} style={[styles.face, { backgroundColor: colors.card }]}>
          <MemberAvatar member={{ ...member, photoUri: null }} size={48} />
        </View>
      ))}
    </Stack>
  );
  const dates = span && [...new Set([date(span.from), date(span.to)])].join(' – ');

  return (
    <StepCard
      icon={members.length > 0 ? faces : 'document-text-outline'}
      title={
        producer && producer !== app
          ? t('importFlow.preview.fromProducer', { app, producer })
          : t('importFlow.preview.from', { app })
      }
      message={props.fileName}
    >
      {dates ? (
        <View style={styles.dates}>
          <Badge icon="calendar-outline" label={dates} />
        </View>
      ) : null}
    </StepCard>
  );
}

const styles = StyleSheet.create({
  face: { padding: 3, marginHorizontal: -SPACE.sm + 2, borderRadius: RADIUS.pill },
  dates: { alignItems: 'center', marginTop: -SPACE.xs },
});
