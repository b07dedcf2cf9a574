import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { setHours } from 'date-fns/setHours';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/components/ui/display/app-text';
import { SPACE } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useLayout } from '@/hooks/use-layout';
import { useTheme } from '@/hooks/use-theme';
import type { HistoryDay } from '@/types/front';
import type { Instant } from '@/types/model';
import { layOutStrip, type StripBlock } from '@/utils/day-strip';

const HEIGHT = 28;
// As fractions of the strip: so that no seam shows between blocks, and a minute's front does.
const BLEED = 0.0015;
const NARROWEST = 0.005;

/** One path per colour, however many entries the day has. */
function pathsByColor(blocks: StripBlock[]): [color: string, path: string][] {
  const paths = new Map<string, string>();
  for (const { color, left, top, width, height } of blocks) {
    const box = `M${left * 1000} ${top * HEIGHT}h${Math.max(width + BLEED, NARROWEST) * 1000}v${height * HEIGHT}H${left * 1000}z`;
    paths.set(color, (paths.get(color) ?? '') + box);
  }
  return [...paths];
}

/** The day from midnight to midnight. The rows under it say the same in words. */
export function DayStrip({ day, now }: { day: HistoryDay; now: Instant }): ReactElement {
  const { colors, isDark, highContrast } = useTheme();
  const format = useFormat();
  const hours = useLayout().isCramped ? [0, 12] : [0, 6, 12, 18];
  // Placed by the clock, so that they stay true on a day of 23 or 25 hours.
  const marks = hours.map((hour) => setHours(day.from, hour).getTime());
  const track = {
    // The dark theme's inset is a violet that could pass for someone's colour.
    backgroundColor: isDark ? colors.screen[1] : colors.inset,
    borderColor: colors.border,
    borderWidth: highContrast ? 1 : 0,
  };

  return (
    <View aria-hidden>
      <View style={[styles.track, track]}>
        <Svg width="100%" height={HEIGHT} viewBox={`0 0 1000 ${HEIGHT}`} preserveAspectRatio="none">
          {pathsByColor(layOutStrip(day.entries, day, now)).map(([color, path]) => (
            <Path key={color} d={path} fill={color} />
          ))}
        </Svg>
      </View>
      <View style={styles.marks}>
        {marks.map((at, index) => (
          <View
            key={at}
            style={[
              styles.mark,
              { flex: (marks[index + 1] ?? day.to) - at, borderColor: colors.border },
            ]}
          >
            <AppText variant="caption" size={11} maxScale={1.5} tone="muted" numberOfLines={1}>
              {format.time(at)}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: SPACE.sm, overflow: 'hidden' },
  marks: { marginTop: 3, flexDirection: 'row' },
  mark: { borderLeftWidth: 1, paddingLeft: 3 },
});
