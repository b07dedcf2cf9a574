import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { getISODay } from 'date-fns/getISODay';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/controls/icon-button';
import { AppText } from '@/components/ui/display/app-text';
import { Card } from '@/components/ui/layout/card';
import { Stack } from '@/components/ui/layout/stack';
import { Loaded } from '@/components/ui/screens/loaded';
import { ScrollContent } from '@/components/ui/screens/scroll-content';
import { SPACE, TOUCH_SIZE } from '@/constants/theme';
import { MINUTE } from '@/constants/time';
import { useFormat } from '@/hooks/use-format';
import { useLayout } from '@/hooks/use-layout';
import { useMembers } from '@/hooks/use-members';
import { useNow } from '@/hooks/use-now';
import { useOpenOverlay } from '@/hooks/use-overlay';
import { useMonth } from '@/hooks/use-timeline';
import type { HistoryDay } from '@/types/history';
import type { Instant } from '@/types/model';
import { dayAround, monthAround } from '@/utils/history-days';

import { JumpSheet } from './jump-sheet';
import { MemberFilterChip } from './member-filter-chip';
import { COLUMN, MonthDay } from './month-day';
import { MonthKey } from './month-key';

/** Seven targets, the screen's gutters, and the card's own edges. */
const WIDTH_FOR_A_WEEK = 7 * TOUCH_SIZE + 2 * SPACE.lg + 2 * SPACE.sm;

/** A calendar with a small strip for each day. It fills a `ScreenFrame` and scrolls itself. */
export function MonthView(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const open = useOpenOverlay();
  const now = useNow(MINUTE);
  const { isCramped } = useLayout();
  const asRows = useWindowDimensions().width < WIDTH_FOR_A_WEEK || isCramped;
  const [shownAt, setShownAt] = useState(now);
  const [memberId, setMemberId] = useState<string | null>(null);
  const member = useMembers().byId.get(memberId ?? '');
  const month = monthAround(shownAt);
  const query = useMonth(month, now);

  function jump(day: Instant): void {
    const at = Math.min(day, Date.now());
    setShownAt(at);
    navigation.navigate('HistoryDay', { at: dayAround(at).from });
  }

  function calendar(everyones: HistoryDay[]): ReactElement {
    const days = everyones.map((day) => ({
      ...day,
      entries: day.entries.filter((entry) => !member || entry.memberId === member.id),
    }));
    const blanks = getISODay(days[0]!.from) - 1;
    const week = days.slice(7 - blanks, 14 - blanks);
    return (
      <>
        <View style={styles.grid}>
          {!asRows && (
            <>
              {week.map(({ from }) => (
                <AppText
                  key={from}
                  aria-hidden
                  variant="caption"
                  size={12}
                  maxScale={1.2}
                  tone="muted"
                  centered
                  style={styles.weekday}
                >
                  {format.parts(from, { weekday: 'short' })}
                </AppText>
              ))}
              <View style={{ width: `${COLUMN * blanks}%` }} />
            </>
          )}
          {days
            .filter(({ from }) => !asRows || from <= now)
            .map((day) => (
              <MonthDay key={day.from} day={day} now={now} asRow={asRows} />
            ))}
        </View>
        <Stack style={styles.foot}>
          <MonthKey days={days} now={now} />
          <AppText variant="caption" tone="muted">
            {t('history.calendar.explained')}
          </AppText>
        </Stack>
      </>
    );
  }

  return (
    <ScrollContent>
      <Stack wrap gap="sm" style={styles.apart}>
        <MemberFilterChip member={member} onChange={setMemberId} />
        <IconButton
          icon="calendar-outline"
          label={t('history.jump.title')}
          onPress={() => open(<JumpSheet initial={shownAt} onJump={jump} />)}
        />
      </Stack>
      <Card flush style={styles.card}>
        <Stack row gap="none">
          <IconButton
            variant="plain"
            icon="chevron-back"
            label={t('history.calendar.earlier')}
            onPress={() => setShownAt(month.from - 1)}
          />
          <AppText
            variant="heading"
            maxScale={1.2}
            role="heading"
            aria-level={2}
            aria-live="polite"
            centered
            style={styles.title}
          >
            {format.parts(month.from, { month: 'long', year: 'numeric' })}
          </AppText>
          <IconButton
            variant="plain"
            icon="chevron-forward"
            label={t('history.calendar.later')}
            disabled={month.to > now}
            onPress={() => setShownAt(month.to)}
          />
        </Stack>
        <Loaded query={query}>{calendar}</Loaded>
      </Card>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  apart: { justifyContent: 'space-between' },
  card: { padding: SPACE.xs, gap: SPACE.xs },
  title: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  weekday: { width: `${COLUMN}%`, paddingBottom: SPACE.xs },
  foot: { padding: SPACE.md },
});
