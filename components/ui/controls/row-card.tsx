import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { SPACE } from '@/constants/theme';

import { Row, type RowProps } from './row';
import { Card } from '../layout/card';
import { Stack } from '../layout/stack';

type Props = RowProps & {
  /** Icon buttons at the end, beside the row and not inside it. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

/** A list's card: a row that opens something, with buttons of its own. */
export function RowCard({ children, style, ...row }: Props): ReactElement {
  return (
    <Card flush style={[styles.card, Boolean(children) && styles.roomForButtons, style]}>
      <Stack grow>
        <Row {...row} trailing={children ? false : row.trailing} />
      </Stack>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  roomForButtons: { paddingRight: SPACE.xs },
});
