import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACE } from '@/constants/theme';

type Props = ViewProps & {
  /** Side by side and centred, instead of one under another. */
  row?: boolean;
  /** A row that continues on the next line when it runs out of room. */
  wrap?: boolean;
  /** Takes the room that its neighbours leave. */
  grow?: boolean;
  gap?: keyof typeof SPACE | 'none';
};

export function Stack({ row, wrap, grow, gap = 'md', style, ...props }: Props): ReactElement {
  const spacing = { gap: gap === 'none' ? 0 : SPACE[gap] };
  return (
    <View
      style={[
        spacing,
        (row || wrap) && styles.row,
        wrap && styles.wrap,
        grow && styles.grow,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1 },
});
