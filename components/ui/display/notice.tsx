import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '@/constants/theme';
import { useAlert } from '@/hooks/use-alert';
import { useLayout } from '@/hooks/use-layout';
import { useTheme } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Button } from '../controls/button';
import { Stack } from '../layout/stack';

type Props = {
  message: string;
  icon?: IconName;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
};

/** A tinted banner: something to know, or something that went wrong. */
export function Notice({ message, icon, isError, action }: Props): ReactElement {
  const { colors, borderWidth } = useTheme();
  const { isCramped } = useLayout();
  useAlert(isError ? message : null);
  const box = {
    backgroundColor: colors.inset,
    borderColor: isError ? colors.danger : colors.border,
    borderWidth,
  };
  const usualIcon = isError ? 'alert-circle-outline' : 'information-circle-outline';
  return (
    <View role={isError ? 'alert' : undefined} style={[styles.notice, box]}>
      {!isCramped && <Icon name={icon ?? usualIcon} tone={isError ? 'danger' : 'accent'} />}
      <Stack grow gap="xs" style={styles.words}>
        <AppText size={14} tone={isError ? 'danger' : 'text'}>
          {message}
        </AppText>
        {action && <Button small variant="secondary" {...action} />}
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    padding: SPACE.md,
    borderRadius: RADIUS.iconButton,
    flexDirection: 'row',
    gap: SPACE.sm + 2,
  },
  words: { alignItems: 'flex-start' },
});
