import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/controls/row';
import { Section } from '@/components/ui/layout/section';
import { Loaded } from '@/components/ui/screens/loaded';
import { useFormat } from '@/hooks/use-format';
import { useMemberFrontSummary } from '@/hooks/use-stats';
import type { MemberFrontSummary as Summary } from '@/types/stats';

type Props = {
  memberId: string;
  /** A further row for the same card. */
  children?: ReactNode;
};

/** For a profile: when the member last fronted and their total time. */
export function MemberFrontSummary({ memberId, children }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useMemberFrontSummary(memberId);
  const { data } = query;

  function lastFronted({ isFronting, lastFrontedAt }: Summary): string {
    if (isFronting) return t('stats.profile.now');
    return lastFrontedAt === null ? t('stats.profile.never') : format.dateTime(lastFrontedAt);
  }

  // The rows stand at once and their values follow, so that the profile does not jump.
  return (
    <Section title={t('stats.profile.title')}>
      <Row
        icon="calendar-outline"
        label={t('stats.profile.last')}
        value={data && lastFronted(data)}
      />
      <Row
        icon="hourglass-outline"
        label={t('stats.profile.total')}
        value={data && format.hours(data.totalMs)}
      />
      {query.error && <Loaded query={query}>{() => null}</Loaded>}
      {children}
    </Section>
  );
}
