import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/use-format';
import type { ImportFlow, PreviewStep } from '@/store/import-flow';
import type { Instant } from '@/types/model';

import { Question } from './question';

const MOST_NAMED = 4;

type Props = { flow: ImportFlow; step: PreviewStep };

/** Which front is right when the file disagrees with ours, and what each answer does to each. */
export function FrontQuestion({ flow, step: { plan, choices } }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { dateTime } = useFormat();
  const question = plan.preview.frontQuestion;
  if (!question) return null;

  function lines<T>(fronters: T[], line: (fronter: T) => string): string[] {
    const count = fronters.length - MOST_NAMED;
    const named = fronters.slice(0, MOST_NAMED).map(line);
    return count > 0 ? [...named, t('importFronts.more', { count })] : named;
  }
  const ending = (name: string, at: Instant | null, otherwise: 'leftOut' | 'runsOn'): string =>
    at === null
      ? t(`importFronts.${otherwise}`, { name })
      : t('importFronts.endsAt', { name, time: dateTime(at) });

  const [here, inFile] = (['here', 'inFile'] as const).map((side) =>
    lines<{ name: string; since: Instant }>(question[side], ({ name, since }) =>
      t(`importFronts.${side}`, { name, since: dateTime(since) }),
    ),
  ) as [string[], string[]];
  const ifKept = lines(question.inFile, ({ name, untilIfKept }) =>
    ending(name, untilIfKept, 'leftOut'),
  );
  const ifTaken = lines(question.here, ({ name, until }) => ending(name, until, 'runsOn'));

  return (
    <Question
      title={t('importFronts.question')}
      facts={[...here, ...(inFile.length > 0 ? inFile : [t('importFronts.nobodyInFile')])]}
      hint={choices.front ? undefined : t('importFronts.unanswered')}
      answers={[
        {
          value: 'keep-here' as const,
          label: t('importFronts.keep'),
          detail: [t('importFronts.staysAsItIs'), ...ifKept].join(' '),
        },
        { value: 'take-file' as const, label: t('importFronts.take'), detail: ifTaken.join(' ') },
      ]}
      value={choices.front}
      onAnswer={(front) => flow.choose({ front })}
    />
  );
}
