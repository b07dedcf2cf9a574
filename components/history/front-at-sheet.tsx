import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { NewEntrySheet } from '@/components/front/new-entry-sheet';
import { Button } from '@/components/ui/controls/button';
import { AppText } from '@/components/ui/display/app-text';
import { Notice } from '@/components/ui/display/notice';
import { DateTimeField } from '@/components/ui/fields/date-time-field';
import { Sheet } from '@/components/ui/overlays/sheet';
import { Loaded } from '@/components/ui/screens/loaded';
import { SPACE } from '@/constants/theme';
import { useData } from '@/hooks/use-data';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { useCloseOverlay, useOpenOverlay } from '@/hooks/use-overlay';
import { getFrontAt } from '@/services/history/history.service';
import type { Instant } from '@/types/model';
import { dayAround } from '@/utils/history-days';

import { EntryRow } from './entry-row';

/** Answers "who was out last Tuesday at three?" as the time is picked. */
export function FrontAtSheet({ onJump }: { onJump: (day: Instant) => void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOpenOverlay();
  const close = useCloseOverlay();
  const now = useNow();
  const [at, setAt] = useState(now);
  const query = useData(getFrontAt, at);
  const add = { label: t('front.entry.add'), onPress: () => open(<NewEntrySheet startAt={at} />) };
  const jump = (): void => {
    close();
    onJump(at);
  };

  return (
    <Sheet title={t('history.at.title')}>
      <DateTimeField label={t('history.at.when')} value={at} onChange={setAt} />
      <AppText variant="strong">{`${format.day(at, now)}, ${format.time(at)}`}</AppText>
      <View aria-live="polite" style={styles.answer}>
        <Loaded query={query}>
          {(entries) =>
            entries.length > 0 ? (
              <View style={styles.toEdges}>
                {entries.map((entry) => (
                  <EntryRow key={entry.id} entry={entry} day={dayAround(at)} now={now} />
                ))}
              </View>
            ) : (
              <Notice
                message={t(at > now ? 'history.at.future' : 'history.at.nobody')}
                action={at > now ? undefined : add}
              />
            )
          }
        </Loaded>
      </View>
      <Button variant="secondary" label={t('history.jump.go')} onPress={jump} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Room for two, so that the sheet seldom jumps while a time is being picked.
  answer: { minHeight: 130 },
  toEdges: { marginHorizontal: -SPACE.lg },
});
