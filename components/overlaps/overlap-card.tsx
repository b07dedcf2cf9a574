import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { isSameDay } from 'date-fns/isSameDay';
import { useTranslation } from 'react-i18next';

import { MemberAvatar } from '@/components/members/member-avatar';
import { ChoiceRow } from '@/components/ui/controls/choice-row';
import { AppText } from '@/components/ui/display/app-text';
import { Notice } from '@/components/ui/display/notice';
import { Card } from '@/components/ui/layout/card';
import { Stack } from '@/components/ui/layout/stack';
import { SPACE } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useMembers } from '@/hooks/use-members';
import { joinRun } from '@/services/members/join-entries';
import type { Overlap } from '@/services/members/overlap.service';
import type { FrontEntry, Instant } from '@/types/model';
import { plainText } from '@/utils/markdown/plain-text';
import { shownStatus } from '@/utils/shown-status';

const LINES_SHOWN = 4;
const WORDS_SHOWN = 120;

type Line = Omit<FrontEntry, 'id' | 'memberId'>;

function EntryLines({
  title,
  lines,
  day,
}: {
  title: string;
  lines: Line[];
  day: Instant;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const describeSpan = (from: Instant, to: Instant | null): string => {
    const isOneDay = to !== null && isSameDay(from, to);
    const start = isOneDay && isSameDay(from, day) ? format.time(from) : format.dateTime(from);
    if (to === null) return `${start} – ${t('overlaps.running')}`;
    return `${start} – ${isOneDay ? format.time(to) : format.dateTime(to)}`;
  };
  return (
    <Stack gap="xs">
      <AppText variant="eyebrow" tone="muted">
        {title}
      </AppText>
      {lines.slice(0, LINES_SHOWN).map(({ startAt, endAt, isPrimary, status, notes }, index) => (
        <Stack key={index} gap="none">
          <AppText size={14}>
            {describeSpan(startAt, endAt)}
            {!isPrimary && ` · ${t('front.role.coFront')}`}
          </AppText>
          {status || notes ? (
            <AppText variant="caption" tone="muted">
              {[status && shownStatus(status), notes && plainText(notes, WORDS_SHOWN)]
                .filter(Boolean)
                .join(' · ')}
            </AppText>
          ) : null}
        </Stack>
      ))}
      {lines.length > LINES_SHOWN && (
        <AppText variant="caption" tone="muted">
          {t('overlaps.more', { count: lines.length - LINES_SHOWN })}
        </AppText>
      )}
    </Stack>
  );
}

type Props = { overlap: Overlap; isTicked: boolean; onToggle: () => void };

/** One overlap as it is and as it would be, with the tick that says whether to join it. */
export function OverlapCard({ overlap, isTicked, onToggle }: Props): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const format = useFormat();
  const member = useMembers().byId.get(overlap.memberId);
  const { id: entryId, startAt: day } = overlap.entries[0]!;
  return (
    <Card flush>
      <ChoiceRow
        multiple
        label={member?.label ?? ''}
        detail={format.dateTime(day)}
        leading={<MemberAvatar member={member} />}
        selected={isTicked}
        onPress={onToggle}
      />
      <Stack style={styles.body}>
        <EntryLines title={t('overlaps.now')} lines={overlap.entries} day={day} />
        <EntryLines title={t('overlaps.after')} lines={joinRun(overlap.entries)} day={day} />
        {overlap.isDoubtful && (
          <Notice
            message={t('overlaps.doubtful')}
            action={{
              label: t('overlaps.openInHistory'),
              onPress: () => navigate('HistoryDay', { at: day, entryId }),
            }}
          />
        )}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { padding: SPACE.lg, paddingTop: SPACE.xs },
});
