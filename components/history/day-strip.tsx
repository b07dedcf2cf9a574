import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { setHours } from 'date-fns/setHours';

import { AppText } from '@/components/ui/display/app-text';
import { useFormat } from '@/hooks/use-format';
import { useLayout } from '@/hooks/use-layout';
import { useTheme } from '@/hooks/use-theme';
import type { HistoryDay } from '@/types/history';
import type { Instant } from '@/types/model';
import { findGaps } from '@/utils/gaps';

import { GapButtons } from './gap-buttons';
import { StripPicture } from './strip-picture';

const HEIGHT = 28;

type Props = { day: HistoryDay; now: Instant; offersGaps: boolean };

/** The day's strip over its hours. The rows under it say the same in words. */
export function DayStrip({ day, now, offersGaps }: Props): ReactElement {
  const { colors } = useTheme();
  const format = useFormat();
  const hours = useLayout().isCramped ? [0, 12] : [0, 6, 12, 18];
  // Placed by the clock, so that they stay true on a day of 23 or 25 hours.
  const marks = hours.map((hour) => setHours(day.from, hour).getTime());
  const gaps = offersGaps ? findGaps(day.entries, day, now) : [];

  return (
    <View>
      <StripPicture day={day} now={now} height={HEIGHT} />
      <View aria-hidden style={styles.marks}>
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
      {gaps.length > 0 && <GapButtons gaps={gaps} day={day} stripHeight={HEIGHT} />}
    </View>
  );
}

const styles = StyleSheet.create({
  marks: { marginTop: 3, flexDirection: 'row' },
  mark: { borderLeftWidth: 1, paddingLeft: 3 },
});
