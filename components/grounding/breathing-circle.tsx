import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { AppText } from '@/components/ui/display/app-text';
import { Icon } from '@/components/ui/display/icon';
import { SECOND } from '@/constants/time';
import { useTheme } from '@/hooks/use-theme';
import type { Breath } from '@/utils/breathing';

const SIZE = 200;
const RESTING_SCALE = 0.55;

/** Grows on the breath in and shrinks on the breath out. Under Reduce Motion only the count moves. */
export function BreathingCircle({ breath }: { breath: Breath | null }): ReactElement {
  const { colors, borderWidth } = useTheme();
  const isStill = useReducedMotion();
  const scale = useSharedValue(RESTING_SCALE);
  const target = breath && breath.phase !== 'out' ? 1 : RESTING_SCALE;
  const duration = (breath?.seconds ?? 1) * SECOND;

  useEffect(() => {
    scale.set(withTiming(target, { duration, easing: Easing.inOut(Easing.sin) }));
  }, [scale, target, duration]);
  const growth = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        styles.ring,
        { backgroundColor: colors.inset, borderColor: colors.outline, borderWidth },
      ]}
    >
      <Animated.View
        testID="breathing-circle"
        style={[
          styles.circle,
          styles.breath,
          { backgroundColor: colors.primary },
          !isStill && growth,
        ]}
      />
      {breath ? (
        <AppText variant="display" tone="onPrimary">
          {breath.count}
        </AppText>
      ) : (
        <Icon name="leaf-outline" size={40} tone="onPrimary" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { width: SIZE, height: SIZE, borderRadius: SIZE / 2 },
  ring: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  breath: { position: 'absolute' },
});
