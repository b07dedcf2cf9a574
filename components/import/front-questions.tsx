import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/use-format';
import type { Fronter } from '@/services/import/preview';
import type { ImportFlow, PreviewStep } from '@/store/import-flow';

import { Question } from './question';

const MOST_NAMED = 5;

type Props = { flow: ImportFlow; step: PreviewStep };

/** Which front to keep when the file disagrees with ours, and whether the file's is still running. */
export function FrontQuestions({ flow, step: { plan, choices } }: Props): ReactElement {
  const { t } = useTranslation();
  const { dateTime } = useFormat();
  const { frontConflict, stillFronting, fileTime } = plan.preview;

  function lines<T>(fronters: T[], line: (fronter: T) => string): string[] {
    const count = fronters.length - MOST_NAMED;
    const named = fronters.slice(0, MOST_NAMED).map(line);
    return count > 0 ? [...named, t('importFlow.front.more', { count })] : named;
  }
  const openLine = ({ name, since }: Fronter): string =>
    t('importFlow.front.openInFile', { name, since: dateTime(since) });

  return (
    <>
      {frontConflict && (
        <Question
          title={t('importFlow.front.conflict')}
          facts={[
            ...lines(frontConflict.endedInFile, ({ name, until }) =>
              t('importFlow.front.endedInFile', { name, until: dateTime(until) }),
            ),
            ...lines(frontConflict.openInFile, openLine),
          ]}
          answers={[
            {
              value: 'keep-here' as const,
              label: t('importFlow.front.keep'),
              detail: t('importFlow.front.keepDetail'),
            },
            {
              value: 'take-file' as const,
              label: t('importFlow.front.take'),
              detail: t('importFlow.front.takeDetail'),
            },
          ]}
          value={choices.front}
          onAnswer={(front) => flow.choose({ front })}
        />
      )}
      {stillFronting.length > 0 && (
        <Question
          title={t('importFlow.front.still')}
          facts={lines(stillFronting, openLine)}
          answers={[
            { value: true, label: t('importFlow.front.stillYes') },
            {
              value: false,
              label: t('importFlow.front.stillNo'),
              detail: t('importFlow.front.stillNoDetail', { time: dateTime(fileTime) }),
            },
          ]}
          value={choices.stillFronting}
          onAnswer={(still) => flow.choose({ stillFronting: still })}
        />
      )}
    </>
  );
}
