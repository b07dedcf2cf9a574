import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/controls/row';
import { Section } from '@/components/ui/layout/section';
import { useFormat } from '@/hooks/use-format';
import { useOpenOverlay } from '@/hooks/use-overlay';
import { isRestored, isTaken } from '@/services/import/choices';
import type { ImportFlow, PreviewStep } from '@/store/import-flow';
import { plainText } from '@/utils/markdown/plain-text';

import { DeletedSheet } from './deleted-sheet';
import { DifferencesSheet } from './differences-sheet';

const MOST_NAMED = 3;

/** What the file has and the import leaves alone unless it is told otherwise. */
export function ChoicesSection({
  flow,
  step,
}: {
  flow: ImportFlow;
  step: PreviewStep;
}): ReactElement | null {
  const { t } = useTranslation();
  const { number } = useFormat();
  const open = useOpenOverlay();
  const { differences, deleted } = step.plan.preview;
  if (differences.length + deleted.length === 0) return null;

  const taken = differences.filter((difference) => isTaken(difference, step.choices)).length;
  const restored = deleted.filter((record) => isRestored(record, step.choices)).length;
  const names = [...new Set(deleted.slice(0, MOST_NAMED).map(({ label }) => plainText(label, 30)))];
  if (deleted.length > MOST_NAMED) names.push('…');

  return (
    <Section title={t('importChoices.title')}>
      {differences.length > 0 && (
        <Row
          icon="git-compare-outline"
          label={t('importChoices.differences.title')}
          value={number(differences.length)}
          detail={
            taken
              ? t('importChoices.differences.taken', { count: taken })
              : t('importChoices.differences.noneTaken')
          }
          onPress={() => open(<DifferencesSheet flow={flow} />)}
        />
      )}
      {deleted.length > 0 && (
        <Row
          icon="trash-outline"
          label={t('importChoices.deleted.title')}
          value={number(deleted.length)}
          detail={
            restored
              ? t('importChoices.deleted.restored', { count: restored })
              : t('importChoices.deleted.stay', { names: names.join(', ') })
          }
          onPress={() => open(<DeletedSheet flow={flow} />)}
        />
      )}
    </Section>
  );
}
