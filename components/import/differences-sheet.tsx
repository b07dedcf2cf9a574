import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchSheet } from '@/components/ui/overlays/search-sheet';
import { usePreviewStep } from '@/hooks/use-import-flow';
import { isTaken } from '@/services/import/choices';
import type { ImportFlow } from '@/store/import-flow';

import { DifferenceRow } from './difference-row';
import { TickAll } from './tick-all';

export function DifferencesSheet({ flow }: { flow: ImportFlow }): ReactElement | null {
  const { t } = useTranslation();
  const step = usePreviewStep(flow);
  if (!step) return null;
  const { choices, plan } = step;

  return (
    <SearchSheet
      title={t('importChoices.differences.title')}
      header={
        <TickAll
          lead={t('importChoices.differences.lead')}
          options={(['none', 'fill', 'all'] as const).map((value) => ({
            value,
            label: t(`importChoices.differences.${value}`),
          }))}
          value={Object.keys(choices.differenceAnswers).length > 0 ? null : choices.differences}
          onChange={(differences) => flow.choose({ differences, differenceAnswers: {} })}
        />
      }
      items={plan.preview.differences}
      keyOf={({ key }) => key}
      textsOf={({ label, item, field }) => [label, item, t(field)]}
      row={(difference) => (
        <DifferenceRow
          difference={difference}
          isTaken={isTaken(difference, choices)}
          onChange={(taken) => flow.answer('differenceAnswers', difference.key, taken)}
        />
      )}
    />
  );
}
