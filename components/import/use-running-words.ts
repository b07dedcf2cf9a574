import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/use-format';
import type { RunningFront, RunningOption } from '@/services/import/preview';

type RunningWords = {
  who(front: RunningFront): string;
  answer(option: Pick<RunningOption, 'answer'>): string;
  /** The end and the length that the answer gives. */
  result(option: RunningOption): string;
};

export function useRunningWords(): RunningWords {
  const { t } = useTranslation();
  const { dateTime, duration } = useFormat();
  return {
    who: ({ name, since }) => t('importFronts.running.since', { name, since: dateTime(since) }),
    answer: ({ answer }) =>
      t(`importFronts.running.${typeof answer === 'number' ? 'chosen' : answer}`),
    result({ endAt, lengthMs }) {
      if (endAt === null) return t('importFronts.running.soFar', { length: duration(lengthMs) });
      if (lengthMs === 0) return t('importFronts.running.noLength');
      return `${dateTime(endAt)} · ${duration(lengthMs)}`;
    },
  };
}
