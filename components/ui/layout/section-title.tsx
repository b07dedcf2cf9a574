import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '@/constants/theme';

import { AppText } from '../display/app-text';

export function SectionTitle({ title }: { title: string }): ReactElement {
  return (
    <AppText variant="eyebrow" tone="muted" role="heading" aria-level={2} style={styles.title}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: SPACE.xs },
});
