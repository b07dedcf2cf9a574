import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MemberAvatar } from '@/components/members/member-avatar';
import { useFormat } from '@/hooks/use-format';
import type { MemberFronts } from '@/types/stats';
import { type ShownTotal, writeTotal } from '@/utils/stats-figures';

import { TimeBarRow } from './time-bar-row';
import type { SeriesLook } from './use-series-look';

export type Measure = 'share' | 'presence';

type Props = {
  total: ShownTotal;
  look: SeriesLook;
  measure: Measure;
  /** Missing until the charts' figures have been counted. */
  fronts: MemberFronts | undefined;
  onPress: () => void;
};

export function MemberTimeRow({ total, look, measure, fronts, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const written = writeTotal(format, total);
  const details = [fronts ? t('stats.people.fronts', { count: fronts.count }) : ' '];
  // A single front's average and longest would only repeat the time.
  if (fronts && fronts.count > 1 && fronts.longestMs > 0) {
    details.push(
      t('stats.people.average', { time: format.duration(fronts.averageMs) }),
      t('stats.people.longest', { time: format.duration(fronts.longestMs) }),
    );
  }
  return (
    <TimeBarRow
      look={look}
      time={written.time}
      percent={written[measure]}
      fraction={total[measure]}
      details={details}
      leading={<MemberAvatar member={look.member} />}
      hint={t('stats.people.opensHistory')}
      onPress={onPress}
    />
  );
}
