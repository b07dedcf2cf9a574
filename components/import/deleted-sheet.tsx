import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceRow } from '@/components/ui/controls/choice-row';
import { SearchSheet } from '@/components/ui/overlays/search-sheet';
import { useFormat } from '@/hooks/use-format';
import { usePreviewStep } from '@/hooks/use-import-flow';
import { isRestored } from '@/services/import/choices';
import type { DeletedRecord } from '@/services/import/preview';
import type { ImportFlow } from '@/store/import-flow';
import { plainText } from '@/utils/markdown/plain-text';

import { TickAll } from './tick-all';

/** The file's records that were deleted here, to bring back. */
export function DeletedSheet({ flow }: { flow: ImportFlow }): ReactElement | null {
  const { t } = useTranslation();
  const { dateTime } = useFormat();
  const step = usePreviewStep(flow);
  if (!step) return null;
  const { choices, plan } = step;

  function row(record: DeletedRecord): ReactElement {
    const { key, label, type, at, recordsWithIt: count } = record;
    const details = [
      t(`importing.types.${type}`),
      at !== null && dateTime(at),
      count > 0 && t('importChoices.deleted.withIt', { count }),
    ];
    const isTicked = isRestored(record, choices);
    return (
      <ChoiceRow
        multiple
        label={plainText(label, 80)}
        detail={details.filter(Boolean).join(' · ')}
        selected={isTicked}
        onPress={() => flow.answer('restoreAnswers', key, !isTicked)}
      />
    );
  }

  return (
    <SearchSheet
      title={t('importChoices.deleted.title')}
      header={
        <TickAll
          lead={t('importChoices.deleted.lead')}
          options={[
            { value: 'keep' as const, label: t('importChoices.differences.none') },
            { value: 'restore' as const, label: t('importChoices.differences.all') },
          ]}
          value={Object.keys(choices.restoreAnswers).length > 0 ? null : choices.deleted}
          onChange={(deleted) => flow.choose({ deleted, restoreAnswers: {} })}
        />
      }
      items={plan.preview.deleted}
      keyOf={({ key }) => key}
      textsOf={({ label }) => [label]}
      row={row}
    />
  );
}
