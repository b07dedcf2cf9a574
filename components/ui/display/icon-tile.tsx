import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/use-theme';

import type { Tone } from './app-text';
import { Icon, type IconName } from './icon';

type Props = { name: IconName; size?: number; tone?: Tone };

export function IconTile({ name, size = 32, tone }: Props): ReactElement {
  const { colors } = useTheme();
  const box = {
    width: size,
    height: size,
    borderRadius: size * 0.32,
    backgroundColor: colors.inset,
  };
  return (
    <View style={[styles.tile, box]}>
      <Icon name={name} size={Math.round(size * 0.56)} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
