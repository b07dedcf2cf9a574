import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { AppText } from './app-text';
import type { IconName } from './icon';
import { IconTile } from './icon-tile';
import { Button } from '../controls/button';

type Props = {
  icon: IconName;
  message: string;
  action?: { label: string; onPress: () => void };
  /** Further, quieter ways on. */
  children?: ReactNode;
};

export function EmptyState({ icon, message, action, children }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.card, { borderColor: colors.outline, backgroundColor: colors.card }]}>
      <IconTile name={icon} size={56} />
      <AppText tone="muted" centered>
        {message}
      </AppText>
      {action && <Button {...action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingVertical: SPACE.xxl,
    paddingHorizontal: SPACE.xl,
    borderRadius: RADIUS.card,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    alignItems: 'center',
    gap: SPACE.lg,
  },
});
