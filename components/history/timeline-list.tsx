import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FlashListRef } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/display/notice';
import { List } from '@/components/ui/screens/list';
import { Loaded } from '@/components/ui/screens/loaded';
import { RADIUS, SPACE } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { useTheme } from '@/hooks/use-theme';
import { useTimeline } from '@/hooks/use-timeline';
import type { ShownEntry } from '@/types/front';
import type { HistoryDay, HistoryFilter } from '@/types/history';
import type { Instant } from '@/types/model';
import { dayAround } from '@/utils/history-days';

import { DayHeading } from './day-heading';
import { EntryRow } from './entry-row';

/** A day's heading, or one of its entries. Each is its own item, since a day can have hundreds. */
type Line = { day: HistoryDay; entry?: ShownEntry };

function toLines(day: HistoryDay): Line[] {
  return [{ day }, ...day.entries.map((entry) => ({ day, entry }))];
}

type LineProps = Line & {
  now: Instant;
  isFiltered: boolean;
  isMarked: boolean;
  wholeNotes?: boolean;
};

/** One slice of the card that a day's lines make together. */
function TimelineLine({
  day,
  entry,
  now,
  isFiltered,
  isMarked,
  wholeNotes,
}: LineProps): ReactElement {
  const { colors, borderWidth } = useTheme();
  const box = {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderLeftWidth: borderWidth,
    borderRightWidth: borderWidth,
  };
  if (!entry) {
    return (
      <View style={[styles.slice, box, styles.first, { borderTopWidth: borderWidth }]}>
        <DayHeading day={day} now={now} isFiltered={isFiltered} />
      </View>
    );
  }
  const isLast = entry.id === day.entries.at(-1)?.id;
  return (
    <View style={[styles.slice, box, isLast && [styles.last, { borderBottomWidth: borderWidth }]]}>
      <View style={isMarked && { backgroundColor: colors.inset }}>
        {isMarked && <View style={[styles.mark, { backgroundColor: colors.primary }]} />}
        <EntryRow entry={entry} day={dayAround(day.to - 1)} now={now} wholeNotes={wholeNotes} />
      </View>
    </View>
  );
}

type Props = {
  filter: HistoryFilter;
  header?: ReactNode;
  /** Under the header, once the first days are there: whatever it reads must not hold them up. */
  offer?: ReactNode;
  empty: ReactNode;
  /** Entries that stand out. The list scrolls to the first. */
  marks?: (entry: ShownEntry) => boolean;
  wholeNotes?: boolean;
};

export function TimelineList({
  filter,
  header,
  offer,
  empty,
  marks,
  wholeNotes,
}: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const query = useTimeline(filter, now);
  const lines = query.data?.flatMap(toLines);
  const isFiltered = Boolean(filter.memberId || filter.groupId || filter.search);
  const list = useRef<FlashListRef<Line>>(null);
  const hasScrolled = useRef(false);
  const marked = (marks && lines?.findIndex(({ entry }) => entry && marks(entry))) ?? -1;
  useEffect(() => {
    if (marked < 0 || hasScrolled.current) return;
    hasScrolled.current = true;
    void list.current?.scrollToIndex({ index: marked, viewPosition: 0.3 });
  }, [marked]);

  const reached = query.isOutdated ? undefined : query.data?.[0]?.to;
  const missedJump =
    filter.from === undefined && filter.to && reached && reached < filter.to ? filter.to - 1 : null;
  return (
    <List
      ref={list}
      query={query}
      data={lines}
      keyExtractor={({ day, entry }) => `${day.to} ${entry?.id}`}
      getItemType={({ entry }) => (entry ? 'entry' : 'day')}
      renderItem={({ item }) => (
        <TimelineLine
          {...item}
          now={now}
          isFiltered={isFiltered}
          isMarked={Boolean(item.entry && marks?.(item.entry))}
          wholeNotes={wholeNotes}
        />
      )}
      ItemSeparatorComponent={null}
      keyboardDismissMode="on-drag"
      header={
        <>
          {header}
          {lines && offer}
          {missedJump !== null && (
            <Notice message={t('history.jump.nothingThatDay', { date: format.date(missedJump) })} />
          )}
        </>
      }
      empty={empty}
      ListFooterComponent={
        query.error && query.data?.length ? <Loaded query={query}>{() => null}</Loaded> : null
      }
    />
  );
}

const styles = StyleSheet.create({
  // Each reaches under the next, or a seam would show where a height is not whole pixels.
  slice: { paddingBottom: 1, marginBottom: -1 },
  mark: { position: 'absolute', top: 0, bottom: 0, width: SPACE.xs },
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: {
    marginBottom: SPACE.md,
    paddingBottom: SPACE.sm,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
});
