import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';

import { Touchable, type TouchableProps } from './touchable';
import { AppText } from '../display/app-text';
import { Icon, type IconName } from '../display/icon';
import { IconTile } from '../display/icon-tile';
import { Stack } from '../layout/stack';

export type RowProps = Pick<
  TouchableProps,
  'role' | 'aria-checked' | 'aria-expanded' | 'disabled'
> & {
  label: string;
  /** A second, smaller line. */
  detail?: string | null;
  /** The current choice, at the end of the row. */
  value?: string;
  icon?: IconName;
  /** In place of an icon: an avatar or a colour dot. */
  leading?: ReactNode;
  /** In place of the chevron. A control may go here only if the row has no `onPress`. */
  trailing?: ReactNode;
  danger?: boolean;
  onPress?: () => void;
};

export function Row({
  label,
  detail,
  value,
  icon,
  leading,
  trailing,
  danger,
  onPress,
  ...state
}: RowProps): ReactElement {
  const { isCramped } = useLayout();
  const shownValue = value ? (
    <AppText tone="muted" style={!isCramped && styles.value}>
      {value}
    </AppText>
  ) : null;
  const content = (
    <>
      {leading}
      {icon && !isCramped && <IconTile name={icon} tone={danger ? 'danger' : 'accent'} />}
      <Stack grow gap="none">
        <AppText variant="strong" tone={danger ? 'danger' : 'text'}>
          {label}
        </AppText>
        {detail ? (
          <AppText variant="caption" tone="muted">
            {detail}
          </AppText>
        ) : null}
        {isCramped && shownValue}
      </Stack>
      {!isCramped && shownValue}
      {trailing ??
        (onPress && !isCramped && <Icon name="chevron-forward" size={18} tone="muted" />)}
    </>
  );

  const style = [styles.row, isCramped && styles.tight];
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable
      label={[label, value, detail].filter(Boolean).join(', ')}
      onPress={onPress}
      style={style}
      {...state}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm + 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
  },
  tight: { paddingHorizontal: SPACE.sm + 2, gap: SPACE.xs + 2 },
  value: { maxWidth: '50%', textAlign: 'right' },
});
