import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { LinearGradient } from 'expo-linear-gradient';

import { RADIUS, SPACE, TOUCH_SIZE } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { useTheme } from '@/hooks/use-theme';

import { Touchable } from './touchable';
import { AppText } from '../display/app-text';
import { Icon, type IconName } from '../display/icon';

export type ButtonVariant = 'primary' | 'secondary' | 'quiet' | 'danger' | 'crisis';

type Props = {
  label: string;
  /** A fuller label for screen readers, where several buttons show the same word. */
  spokenLabel?: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  small?: boolean;
  /** Shares a wrapping row evenly with other buttons. */
  grow?: boolean;
  busy?: boolean;
  disabled?: boolean;
};

export function Button({
  label,
  spokenLabel,
  onPress,
  variant = 'primary',
  icon,
  small,
  grow,
  busy,
  disabled,
}: Props): ReactElement {
  const { colors, borderWidth } = useTheme();
  const { isCramped } = useLayout();
  const { ink, ...box } = {
    primary: { ink: colors.onPrimary, backgroundColor: colors.primary },
    secondary: {
      ink: colors.accent,
      backgroundColor: colors.inset,
      borderColor: colors.border,
      borderWidth,
    },
    quiet: { ink: colors.accent },
    danger: {
      ink: colors.danger,
      backgroundColor: colors.card,
      borderColor: colors.danger,
      borderWidth,
    },
    crisis: { ink: colors.onCrisis, backgroundColor: colors.crisis },
  }[variant];

  return (
    <Touchable
      label={spokenLabel ?? label}
      onPress={onPress}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.button, box, (small || isCramped) && styles.small, grow && styles.grow]}
    >
      {variant === 'primary' && (
        <LinearGradient colors={colors.primaryGradient} style={styles.gradient} />
      )}
      {busy && <ActivityIndicator aria-hidden color={ink} />}
      {icon && !busy && !isCramped && <Icon name={icon} size={small ? 18 : 20} color={ink} />}
      <AppText variant={small ? 'label' : 'strong'} color={ink} centered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    maxWidth: '100%',
    paddingHorizontal: SPACE.xl,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    overflow: 'hidden',
  },
  gradient: { position: 'absolute', inset: 0, zIndex: -1 },
  small: { minHeight: TOUCH_SIZE, paddingHorizontal: SPACE.md },
  grow: { flexGrow: 1 },
});
