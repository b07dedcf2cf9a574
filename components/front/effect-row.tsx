import type { ReactElement } from 'react';
import { isSameDay } from 'date-fns/isSameDay';
import { useTranslation } from 'react-i18next';

import { MemberAvatar } from '@/components/members/member-avatar';
import { AppText } from '@/components/ui/display/app-text';
import { Stack } from '@/components/ui/layout/stack';
import { useFormat } from '@/hooks/use-format';
import { useLayout } from '@/hooks/use-layout';
import { useNow } from '@/hooks/use-now';
import type { Effect, EntryTimes } from '@/types/front';
import { edgesOf, hasWords } from '@/utils/entry-rules';
import { isSameMinute } from '@/utils/minutes';

import { useFronters } from './use-fronters';

/** An entry as it is, and what becomes of it. */
export function EffectRow({ effect: { entry, left } }: { effect: Effect }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const { isCramped } = useLayout();
  const member = useFronters().find(entry.memberId);
  const isAllToday = [entry, ...left].flatMap(edgesOf).every((at) => isSameDay(at, now));
  const writeTime = isAllToday ? format.time : format.dateTime;

  function writeSpan({ startAt, endAt }: EntryTimes): string {
    const writeEnd = endAt !== null && isSameDay(startAt, endAt) ? format.time : writeTime;
    const to = endAt === null ? t('corrections.now') : writeEnd(endAt);
    return t('corrections.span', { from: writeTime(startAt), to });
  }

  function describe(): string {
    const [first, second] = left;
    if (!first) return t(`corrections.effects.${hasWords(entry) ? 'removedWithWords' : 'removed'}`);
    if (second) {
      return t('corrections.effects.split', { first: writeSpan(first), second: writeSpan(second) });
    }
    const keepsStart = isSameMinute(first.startAt, entry.startAt);
    if (isSameMinute(first.endAt, entry.endAt)) {
      return keepsStart
        ? t('corrections.effects.overlaps')
        : t('corrections.effects.starts', { time: writeTime(first.startAt) });
    }
    return keepsStart && first.endAt !== null
      ? t('corrections.effects.ends', { time: writeTime(first.endAt) })
      : t('corrections.effects.becomes', { span: writeSpan(first) });
  }

  return (
    <Stack row accessible testID="effect">
      {!isCramped && <MemberAvatar member={member} size={36} />}
      <Stack grow gap="none">
        <AppText variant="strong">{member?.label}</AppText>
        <AppText variant="caption" tone="muted">
          {writeSpan(entry)}
        </AppText>
        <AppText variant="label" tone={left.length === 0 ? 'danger' : 'accent'}>
          {describe()}
        </AppText>
      </Stack>
    </Stack>
  );
}
