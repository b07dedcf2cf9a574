import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable } from '@/components/ui/controls/touchable';
import { AppText } from '@/components/ui/display/app-text';
import { Icon, type IconName } from '@/components/ui/display/icon';
import { SPACE } from '@/constants/theme';

type Props = {
  icon: IconName;
  label: string;
  spokenLabel?: string;
  disabled: boolean;
  onPress: () => void;
};

/** Narrower than a button, so that three fit in a row in every language. */
export function PanelAction({ icon, label, spokenLabel, ...control }: Props): ReactElement {
  return (
    <Touchable label={spokenLabel ?? label} style={styles.action} {...control}>
      <Icon name={icon} size={17} />
      <AppText variant="label" size={13} tone="accent">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingHorizontal: SPACE.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs + 1,
  },
});
