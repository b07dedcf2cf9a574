import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/display/app-text';

/** The room that a line of labels takes at their largest. */
export const AXIS_HEIGHT = 22;

type Props = {
  text: string;
  left: number;
  top: number;
  width: number;
  align?: 'left' | 'center' | 'right';
};

/** Text inside a chart. It grows only a little, since the same figures stand in full beside it. */
export function AxisLabel({ text, align = 'center', ...box }: Props): ReactElement {
  return (
    <AppText
      tone="muted"
      size={11}
      maxScale={1.2}
      numberOfLines={1}
      style={[styles.label, box, { textAlign: align }]}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute' },
});
