import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Touchable } from '@/components/ui/controls/touchable';
import { AppText } from '@/components/ui/display/app-text';
import { RADIUS, SPACE } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useTheme } from '@/hooks/use-theme';
import type { HistoryDay } from '@/types/history';
import type { Instant } from '@/types/model';

import { StripPicture } from './strip-picture';

/** A day's width in percent: just under a seventh, so that rounding never wraps a week. */
export const COLUMN = 14.28;
const MOST_SPOKEN = 5;

type Props = {
  day: HistoryDay;
  now: Instant;
  /** A line of its own, where seven to a row would be too narrow for a thumb. */
  asRow: boolean;
};

/** One day of the month view, which opens it. */
export function MonthDay({ day, now, asRow }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat();
  const navigation = useNavigation();
  const isToday = day.from <= now && now < day.to;
  const date = (
    <View
      style={[!asRow && styles.number, styles.date, isToday && { backgroundColor: colors.primary }]}
    >
      <AppText
        variant={day.from > now ? 'caption' : 'label'}
        size={13}
        maxScale={asRow ? undefined : 1.3}
        tone={isToday ? 'onPrimary' : day.from > now ? 'muted' : 'text'}
      >
        {asRow
          ? format.parts(day.from, { weekday: 'short', day: 'numeric' })
          : new Date(day.from).getDate()}
      </AppText>
    </View>
  );
  if (day.from > now) {
    return (
      <View aria-hidden style={styles.cell}>
        {date}
      </View>
    );
  }

  const names = [...new Map(day.entries.map(({ member }) => [member.id, member.name])).values()];
  const more = names.length - MOST_SPOKEN;
  const who = [
    ...names.slice(0, MOST_SPOKEN),
    ...(more > 0 ? [t('history.calendar.more', { more })] : []),
  ];
  const value = who.join(', ') || t('history.calendar.nothing');
  return (
    <Touchable
      label={t('common.labelAndValue', { label: format.day(day.from, now), value })}
      onPress={() => navigation.navigate('HistoryDay', { at: day.from })}
      style={asRow ? styles.row : styles.cell}
    >
      {date}
      <StripPicture day={day} now={now} height={asRow ? 20 : 28} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { width: `${COLUMN}%`, paddingHorizontal: 2, paddingBottom: SPACE.md, gap: 2 },
  row: { width: '100%', paddingHorizontal: SPACE.sm, paddingVertical: SPACE.xs, gap: 2 },
  date: { alignSelf: 'flex-start', paddingHorizontal: 6, borderRadius: RADIUS.pill },
  number: { marginHorizontal: 'auto' },
});
