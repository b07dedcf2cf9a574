import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable, type TouchableProps } from '@/components/ui/controls/touchable';
import { AppText } from '@/components/ui/display/app-text';
import { Icon, type IconName } from '@/components/ui/display/icon';
import { SPACE } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';

type Props = Pick<TouchableProps, 'disabled' | 'onPress' | 'onLongPress'> & {
  icon: IconName;
  label: string;
  spokenLabel?: string;
};

/** An icon over its word, so that four fit in a row in every language. Large text gets rows. */
export function PanelAction({ icon, label, spokenLabel, ...control }: Props): ReactElement {
  const { isCramped } = useLayout();
  return (
    <Touchable
      label={spokenLabel ?? label}
      style={[styles.action, isCramped && styles.inRow]}
      {...control}
    >
      <Icon name={icon} size={20} />
      <AppText variant="label" size={12} tone="accent">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingHorizontal: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  inRow: { flexDirection: 'row', gap: SPACE.xs + 1 },
});
