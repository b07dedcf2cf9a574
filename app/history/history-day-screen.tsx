import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { setHours } from 'date-fns/setHours';
import { useTranslation } from 'react-i18next';

import { NewEntrySheet } from '@/components/front/new-entry-sheet';
import { TimelineList } from '@/components/history/timeline-list';
import { Chip } from '@/components/ui/controls/chip';
import { IconButton } from '@/components/ui/controls/icon-button';
import { EmptyState } from '@/components/ui/display/empty-state';
import { Stack } from '@/components/ui/layout/stack';
import { ScreenFrame } from '@/components/ui/screens/screen-frame';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { useOpenOverlay } from '@/hooks/use-overlay';
import type { ShownEntry } from '@/types/front';
import type { Instant } from '@/types/model';
import type { ScreenProps } from '@/types/navigation';
import { dayAround } from '@/utils/history-days';

/** One day with its notes in full, as the month view and search results open it. */
export function HistoryDayScreen({ route, navigation }: ScreenProps<'HistoryDay'>): ReactElement {
  const { at, entryId } = route.params;
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOpenOverlay();
  const now = useNow();
  const day = dayAround(at);
  const add = {
    label: t('front.entry.add'),
    onPress: () => open(<NewEntrySheet startAt={setHours(day.from, 12).getTime()} />),
  };
  const turnTo = (other: Instant): void =>
    navigation.setParams({ at: dayAround(other).from, entryId: undefined });
  const marks = ({ id, startAt, endAt }: ShownEntry): boolean =>
    entryId ? id === entryId : at > day.from && startAt <= at && at < (endAt ?? Infinity);

  return (
    <ScreenFrame
      eyebrow={t('navigation.history')}
      title={format.date(day.from)}
      actions={<IconButton icon="add" {...add} />}
    >
      <TimelineList
        filter={day}
        marks={marks}
        wholeNotes
        header={
          <Stack wrap gap="sm" style={styles.apart}>
            <Chip
              icon="chevron-back"
              label={t('history.day.earlier')}
              onPress={() => turnTo(day.from - 1)}
            />
            {day.to <= now && (
              <Chip
                trailingIcon="chevron-forward"
                label={t('history.day.later')}
                onPress={() => turnTo(day.to)}
              />
            )}
          </Stack>
        }
        empty={<EmptyState icon="time-outline" message={t('history.day.empty')} action={add} />}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  apart: { justifyContent: 'space-between' },
});
