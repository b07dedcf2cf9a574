import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/hooks/use-theme';
import type { HistoryDay } from '@/types/history';
import type { Instant } from '@/types/model';
import { layOutStrip, STRIP_SIDE, stripPaths } from '@/utils/day-strip';

type Props = { day: HistoryDay; now: Instant; height: number };

/** A day from midnight to midnight in its fronters' colours. Words nearby must say the same. */
export function StripPicture({ day, now, height }: Props): ReactElement {
  const { colors, isDark, highContrast } = useTheme();
  const track = {
    // The dark theme's inset is a violet that could pass for someone's colour.
    backgroundColor: isDark ? colors.screen[1] : colors.inset,
    borderColor: colors.border,
    borderWidth: highContrast ? 1 : 0,
    borderRadius: Math.min(height / 4, 6),
  };
  return (
    <View aria-hidden style={[styles.track, track]}>
      <Svg
        width="100%"
        height={height}
        viewBox={`0 0 ${STRIP_SIDE} ${STRIP_SIDE}`}
        preserveAspectRatio="none"
      >
        {stripPaths(layOutStrip(day.entries, day, now)).map(({ color, path }) => (
          <Path key={color} d={path} fill={color} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { overflow: 'hidden' },
});
