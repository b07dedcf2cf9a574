import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/use-format';
import { useMemberNames } from '@/hooks/use-member-names';
import { useNow } from '@/hooks/use-now';
import type { Absence } from '@/services/catch-up/absence.service';

const DAYS_IN_WEEK = 7;

/** Puts an absence in two lines: when the member was last here, and who has been since. */
export function useAbsenceWords(
  mostNames = 3,
): (absence: Absence) => { label: string; detail: string } {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const { nameOf } = useMemberNames();

  function sayWhen({ memberId, lastHereAt: at }: Absence): string {
    const daysAgo = differenceInCalendarDays(now, at);
    const words = { name: nameOf(memberId), time: format.time(at) };
    if (daysAgo <= 0) return t('catchUp.lastHereToday', words);
    if (daysAgo === 1) return t('catchUp.lastHereYesterday', words);
    const day = daysAgo < DAYS_IN_WEEK ? format.parts(at, { weekday: 'short' }) : format.date(at);
    return t('catchUp.lastHereOn', { ...words, day });
  }

  function sayWho({ otherIds }: Absence): string {
    if (otherIds.length === 0) return t('catchUp.nobodySince');
    const names = otherIds.slice(0, mostNames).map(nameOf).join(', ');
    const more = otherIds.length - mostNames;
    return t('catchUp.othersSince', {
      names: more > 0 ? `${names} +${format.number(more)}` : names,
    });
  }

  return (absence) => ({ label: sayWhen(absence), detail: sayWho(absence) });
}
