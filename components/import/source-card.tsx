import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { MemberAvatar } from '@/components/members/member-avatar';
import { AppText } from '@/components/ui/display/app-text';
import { Card } from '@/components/ui/layout/card';
import { Stack } from '@/components/ui/layout/stack';
import { APP_NAMES } from '@/constants/import-apps';
import { RADIUS, SPACE } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useLayout } from '@/hooks/use-layout';
import { useTheme } from '@/hooks/use-theme';
import { announce } from '@/services/device/screen-reader';
import type { ImportPreview } from '@/services/import/preview';

const MOST_FACES = 3;

/** Whose file this is, at a glance: its app, the time that it covers and its first few members. */
export function SourceCard(props: { preview: ImportPreview; fileName: string }): ReactElement {
  const { format, producer, span, members } = props.preview;
  const { t } = useTranslation();
  const { date } = useFormat();
  const { colors } = useTheme();
  const { isCramped } = useLayout();
  const app = APP_NAMES[format];
  const title =
    producer && producer !== app
      ? t('importPreview.fromProducer', { app, producer })
      : t('importPreview.from', { app });
  useEffect(() => announce(title), [title]);
  const dates = span && [...new Set([date(span.from), date(span.to)])].join(' – ');

  return (
    <Card>
      <Stack row>
        <Stack grow gap="none">
          <AppText variant="heading" role="heading" aria-level={2}>
            {title}
          </AppText>
          <AppText variant="caption" tone="muted">
            {[props.fileName, dates].filter(Boolean).join('\n')}
          </AppText>
        </Stack>
        <Stack row gap="none">
          {members.slice(0, isCramped ? 0 : MOST_FACES).map((member) => (
            <View key={member.index} style={[styles.face, { backgroundColor: colors.card }]}>
              <MemberAvatar member={{ ...member, photoUri: null }} size={36} />
            </View>
          ))}
        </Stack>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  face: { padding: 2, marginLeft: -SPACE.sm, borderRadius: RADIUS.pill },
});
