import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

type Props = {
  /** What a screen reader says in place of the picture. */
  summary: string;
  height: number;
  /** Where a finger was lifted, from the left. Buttons beside the chart must do the same job. */
  onTouch?: (x: number, width: number) => void;
  children: (width: number) => ReactNode;
};

/** A picture as wide as its card. It has its height at once, so nothing moves when it is drawn. */
export function ChartFrame({ summary, height, onTouch, children }: Props): ReactElement {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      style={{ height }}
      // A covered screen is laid out with no width.
      onLayout={({ nativeEvent }) =>
        nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)
      }
      onStartShouldSetResponder={() => onTouch !== undefined}
      onResponderRelease={({ nativeEvent }) => onTouch?.(nativeEvent.locationX, width)}
    >
      <View aria-hidden style={styles.picture}>
        {width > 0 && children(width)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
