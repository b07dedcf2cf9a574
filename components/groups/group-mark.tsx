import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/display/app-text';
import { ColorDot } from '@/components/ui/display/color-dot';
import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import type { Group } from '@/types/model';
import { withOpacity } from '@/utils/color';
import { firstEmoji } from '@/utils/text';

/** A group's emoji on its colour, or else a dot of that colour. */
export function GroupMark({ group }: { group: Pick<Group, 'color' | 'emoji'> }): ReactElement {
  const { colors } = useTheme();
  const emoji = firstEmoji(group.emoji);
  const backgroundColor = group.color ? withOpacity(group.color, 0.2) : colors.inset;
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor }]}>
      {emoji ? (
        <AppText size={18} maxScale={1}>
          {emoji}
        </AppText>
      ) : (
        <ColorDot color={group.color} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 32,
    height: 32,
    borderRadius: RADIUS.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
