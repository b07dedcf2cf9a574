import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/display/app-text';
import type { IconName } from '@/components/ui/display/icon';
import { IconTile } from '@/components/ui/display/icon-tile';
import { Card } from '@/components/ui/layout/card';
import { Stack } from '@/components/ui/layout/stack';
import { SPACE } from '@/constants/theme';
import { announce } from '@/services/device/screen-reader';

type Props = {
  icon: IconName;
  title: string;
  message?: string;
  children?: ReactNode;
};

/** Opens each step of an import: where things stand, and then what to do. */
export function StepCard({ icon, title, message, children }: Props): ReactElement {
  useEffect(() => announce(title), [title]);
  return (
    <Card style={styles.card}>
      <Stack gap="sm" style={styles.words}>
        <IconTile name={icon} size={56} />
        <AppText variant="heading" size={20} role="heading" aria-level={2} centered>
          {title}
        </AppText>
        {message ? (
          <AppText tone="muted" centered>
            {message}
          </AppText>
        ) : null}
      </Stack>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACE.xl, gap: SPACE.lg },
  words: { alignItems: 'center' },
});
