import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/use-format';
import type { TimeRange } from '@/types/model';

type StatsWords = {
  /** The first and last day of a range. */
  days(range: TimeRange): string;
  /** Names with their values, one sentence each, for a chart's spoken summary. */
  spoken(parts: [label: string, value: string][]): string;
};

export function useStatsWords(): StatsWords {
  const { t } = useTranslation();
  const format = useFormat();
  return {
    days({ from, to }) {
      const [first, last] = [format.date(from), format.date(Math.max(from, to - 1))];
      if (first === last) return first;
      const inOneYear = new Date(from).getFullYear() === new Date(to - 1).getFullYear();
      const shortFirst = format.parts(from, { month: 'short', day: 'numeric' });
      return t('stats.range.span', { first: inOneYear ? shortFirst : first, last });
    },
    spoken: (parts) =>
      parts.map(([label, value]) => `${t('common.labelAndValue', { label, value })}.`).join(' '),
  };
}
