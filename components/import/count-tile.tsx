import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/ui/controls/touchable';
import { AppText } from '@/components/ui/display/app-text';
import { Icon, type IconName } from '@/components/ui/display/icon';
import { IconTile } from '@/components/ui/display/icon-tile';
import { Stack } from '@/components/ui/layout/stack';
import { SPACE } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';

type Props = {
  icon: IconName;
  label: string;
  figure: string | undefined;
  /** What does not come over, a few words each. */
  asides: string[];
  onPress: (() => void) | undefined;
};

export function CountTile({ icon, label, figure, asides, onPress }: Props): ReactElement {
  const { isCramped } = useLayout();
  const style = [styles.tile, isCramped && styles.wide];
  const content = (
    <>
      {!isCramped && <IconTile name={icon} />}
      <Stack grow gap="none">
        <AppText variant="caption" tone="muted">
          {label}
        </AppText>
        {figure && <AppText variant="label">{figure}</AppText>}
        {asides.map((aside) => (
          <AppText key={aside} variant="caption">
            {aside}
          </AppText>
        ))}
      </Stack>
      {onPress && <Icon name="chevron-forward" size={16} tone="muted" />}
    </>
  );
  if (!onPress)
    return (
      <View accessible style={style}>
        {content}
      </View>
    );
  const spoken = [label, figure, ...asides].filter(Boolean).join(', ');
  return (
    <Touchable label={spoken} onPress={onPress} style={style}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: '50%',
    padding: SPACE.sm - 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
  },
  wide: { width: '100%' },
});
