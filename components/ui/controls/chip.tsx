import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACE } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { Touchable } from './touchable';
import { AppText } from '../display/app-text';
import { Icon, type IconName } from '../display/icon';

type Props = {
  label: string;
  spokenLabel?: string;
  onPress: () => void;
  selected?: boolean;
  /** `radio` and `checkbox` tell a screen reader whether it is selected. */
  role?: 'button' | 'radio' | 'checkbox';
  icon?: IconName;
  leading?: ReactNode;
  trailingIcon?: IconName;
};

/** A small pill for a filter or a choice. */
export function Chip({
  label,
  spokenLabel,
  onPress,
  selected = false,
  role = 'button',
  icon,
  leading,
  trailingIcon,
}: Props): ReactElement {
  const { colors, borderWidth } = useTheme();
  const tone = selected ? 'onPrimary' : 'accent';
  const box = {
    borderWidth,
    borderColor: selected ? colors.primary : colors.border,
    backgroundColor: selected ? colors.primary : colors.card,
  };
  return (
    <Touchable
      label={spokenLabel ?? label}
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={onPress}
      style={[styles.chip, box]}
    >
      {leading}
      {icon && <Icon name={icon} size={16} tone={tone} />}
      <AppText variant="label" tone={tone}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={16} tone={tone} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    paddingHorizontal: SPACE.md + 2,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.card + 2,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs + 2,
  },
});
