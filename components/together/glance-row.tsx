import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable } from '@/components/ui/controls/touchable';
import { AppText } from '@/components/ui/display/app-text';
import { Icon, type IconName } from '@/components/ui/display/icon';
import { Stack } from '@/components/ui/layout/stack';
import { SPACE } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';

type Props = {
  icon: IconName;
  label: string;
  /** Said in place of `label`, where the icon carries part of the meaning. */
  spokenLabel?: string;
  detail?: string;
  onPress: () => void;
};

/** A low row for Home, where room is short. What does not fit is one tap away. */
export function GlanceRow({ icon, label, spokenLabel, detail, onPress }: Props): ReactElement {
  const { isCramped } = useLayout();
  return (
    <Touchable
      label={[spokenLabel ?? label, detail].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      {!isCramped && <Icon name={icon} size={18} />}
      <Stack grow gap="none">
        <AppText variant="label" numberOfLines={2}>
          {label}
        </AppText>
        {detail ? (
          <AppText variant="caption" tone="muted" numberOfLines={1}>
            {detail}
          </AppText>
        ) : null}
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs + 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
  },
});
