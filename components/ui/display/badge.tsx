import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';

type Props = { label: string; icon?: IconName };

export function Badge({ label, icon }: Props): ReactElement {
  return (
    <View style={[styles.badge, { backgroundColor: useTheme().colors.inset }]}>
      {icon && <Icon name={icon} size={13} />}
      <AppText variant="label" size={12} tone="accent">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: SPACE.sm + 2,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.tile,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
  },
});
