import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { useStatsWords } from '@/components/stats/use-stats-words';
import { JournalChoiceRow } from '@/components/summary/journal-choice-row';
import { Button } from '@/components/ui/controls/button';
import { ChoiceRow } from '@/components/ui/controls/choice-row';
import { Row } from '@/components/ui/controls/row';
import { ToggleRow } from '@/components/ui/controls/toggle-row';
import { Section } from '@/components/ui/layout/section';
import { Stack } from '@/components/ui/layout/stack';
import { Loaded } from '@/components/ui/screens/loaded';
import { Screen } from '@/components/ui/screens/screen';
import { useData } from '@/hooks/use-data';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { useLastSummaryEnd, useSummarySharing } from '@/hooks/use-summary';
import { listJournalChoices } from '@/services/summary/summary.service';
import type { ScreenProps } from '@/types/navigation';
import type { SummaryRequest } from '@/types/summary';
import { dayAround } from '@/utils/history-days';

/** Chooses what a summary holds. Each visit starts with no writing in it. */
export function SummaryScreen({ route, navigation }: ScreenProps<'Summary'>): ReactElement {
  const { range: shown, ...scope } = route.params;
  const { t } = useTranslation();
  const format = useFormat();
  const { days } = useStatsWords();
  const sharing = useSummarySharing();
  const today = dayAround(useNow());
  const lastEnd = useLastSummaryEnd(today.from).data ?? null;
  const [sinceLast, setSinceLast] = useState(false);
  const [ticked, setTicked] = useState({ initials: false, statuses: false, notes: false });
  const [picked, setPicked] = useState<string[]>([]);
  const range = sinceLast && lastEnd !== null ? { from: lastEnd, to: today.to } : shown;
  const journal = useData(listJournalChoices, range);
  const inRange = new Set(journal.data?.map(({ id }) => id));
  const journalIds = picked.filter((id) => inRange.has(id));

  // Its end is fixed here, so that every part of it reaches to the same moment.
  const request = (): SummaryRequest => ({
    ...scope,
    ...ticked,
    journalIds,
    from: range.from,
    to: Math.min(range.to, Date.now()),
  });
  const toggle = (
    key: keyof typeof ticked,
  ): { value: boolean; onChange(value: boolean): void } => ({
    value: ticked[key],
    onChange: (value) => setTicked({ ...ticked, [key]: value }),
  });
  const remarks = [
    scope.groupId && t('stats.groupOnly'),
    scope.withoutCustomFronts && t('summary.remarks.withoutCustomFronts'),
  ].filter(Boolean);

  return (
    <Screen eyebrow={t('history.statistics')} title={t('summary.title')}>
      <Section title={t('stats.range.label')} hint={[t('summary.holds'), ...remarks].join(' ')}>
        {lastEnd === null ? (
          <Row icon="calendar-outline" label={days(shown)} />
        ) : (
          <View role="radiogroup" aria-label={t('stats.range.label')}>
            <ChoiceRow
              label={days(shown)}
              selected={!sinceLast}
              onPress={() => setSinceLast(false)}
            />
            <ChoiceRow
              label={t('summary.sinceLast')}
              detail={t('history.span', { from: format.dateTime(lastEnd), to: t('history.now') })}
              selected={sinceLast}
              onPress={() => setSinceLast(true)}
            />
          </View>
        )}
      </Section>
      <Section title={t('summary.alsoInclude')}>
        <ToggleRow icon="chatbox-outline" label={t('summary.statuses')} {...toggle('statuses')} />
        <ToggleRow icon="document-text-outline" label={t('summary.notes')} {...toggle('notes')} />
        <Loaded query={journal}>
          {(choices) => (
            <JournalChoiceRow choices={choices} chosen={journalIds} onChange={setPicked} />
          )}
        </Loaded>
      </Section>
      <Section hint={ticked.initials ? t('summary.initialsHint') : undefined}>
        <ToggleRow icon="eye-off-outline" label={t('summary.initials')} {...toggle('initials')} />
      </Section>
      <Stack gap="sm">
        <Button
          label={t('summary.preview')}
          onPress={() => navigation.navigate('SummaryPreview', request())}
        />
        <Button
          variant="secondary"
          label={t('summary.exportCsv')}
          busy={sharing.isBusy}
          onPress={() => sharing.shareCsv(request())}
        />
      </Stack>
    </Screen>
  );
}
