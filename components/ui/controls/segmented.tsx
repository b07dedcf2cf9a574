import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { RADIUS, SPACE } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { useTheme } from '@/hooks/use-theme';

import { Touchable } from './touchable';
import { AppText } from '../display/app-text';

type Props<Value> = {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

/** Two or three views of one thing, with a marker that slides between them. */
export function Segmented<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const { colors, surface, borderWidth } = useTheme();
  const { isCramped } = useLayout();
  const [width, setWidth] = useState(0);
  const segmentWidth = width / options.length;
  const offset = segmentWidth * options.findIndex((option) => option.value === value);
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(offset, { duration: 200 }) }],
  }));
  const marked = { backgroundColor: colors.inset, borderColor: colors.outline, borderWidth };

  return (
    <View style={[styles.frame, surface]}>
      <View
        role="radiogroup"
        aria-label={label}
        style={!isCramped && styles.row}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {!isCramped && (
          <Animated.View style={[styles.marker, marked, { width: segmentWidth }, slide]} />
        )}
        {options.map((option) => (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={option.value === value}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isCramped ? option.value === value && marked : styles.shared]}
          >
            <AppText variant="label" tone={option.value === value ? 'text' : 'muted'} centered>
              {option.label}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { padding: 3, borderRadius: RADIUS.card + 6 },
  row: { flexDirection: 'row' },
  marker: { position: 'absolute', top: 0, bottom: 0, borderRadius: RADIUS.card + 2 },
  segment: {
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.card + 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  shared: { flex: 1 },
});
