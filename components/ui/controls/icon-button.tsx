import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { Touchable } from './touchable';
import { Icon, type IconName } from '../display/icon';

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** `raised` for headers, `plain` inside cards and rows. */
  variant?: 'raised' | 'plain' | 'primary';
  disabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'raised',
  disabled,
}: Props): ReactElement {
  const { colors, surface } = useTheme();
  const box = { raised: surface, plain: null, primary: { backgroundColor: colors.primary } }[
    variant
  ];
  return (
    <Touchable label={label} onPress={onPress} disabled={disabled} style={[styles.button, box]}>
      <Icon name={icon} size={22} tone={variant === 'primary' ? 'onPrimary' : 'accent'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADIUS.iconButton, alignItems: 'center', justifyContent: 'center' },
});
