import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { Row, type RowProps } from './row';

type Props = Pick<RowProps, 'label' | 'detail' | 'icon' | 'leading' | 'disabled'> & {
  value: boolean;
  onChange: (value: boolean) => void;
};

/** The whole row is the switch, so it is easy to hit. */
export function ToggleRow({ value, onChange, ...row }: Props): ReactElement {
  const { colors } = useTheme();
  const track = value
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.inset, borderColor: colors.outline };
  const thumb = value
    ? ({ backgroundColor: colors.onPrimary, alignSelf: 'flex-end' } as const)
    : { backgroundColor: colors.outline };
  return (
    <Row
      {...row}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, track]}>
          <View style={[styles.thumb, thumb]} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderWidth: 2, borderRadius: RADIUS.pill },
  thumb: { width: 18, height: 18, borderRadius: RADIUS.pill },
});
