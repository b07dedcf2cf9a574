import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/controls/button';
import { ChoiceRow } from '@/components/ui/controls/choice-row';
import { DateTimeField } from '@/components/ui/fields/date-time-field';
import { Section } from '@/components/ui/layout/section';
import { Sheet } from '@/components/ui/overlays/sheet';
import { useFormat } from '@/hooks/use-format';
import { usePreviewStep } from '@/hooks/use-import-flow';
import { useNow } from '@/hooks/use-now';
import { useCloseOverlay } from '@/hooks/use-overlay';
import type { RunningAnswer } from '@/services/import/choices';
import type { RunningFront } from '@/services/import/preview';
import type { ImportFlow } from '@/store/import-flow';

import { useRunningWords } from './use-running-words';

export function RunningFrontSheet({
  flow,
  front: atOpening,
}: {
  flow: ImportFlow;
  front: RunningFront;
}): ReactElement {
  const { t } = useTranslation();
  const { duration } = useFormat();
  const words = useRunningWords();
  const close = useCloseOverlay();
  const now = useNow();
  // It can be opened while the plan is still catching up with another answer.
  const fronts = usePreviewStep(flow)?.plan.preview.runningFronts;
  const front = fronts?.find(({ index }) => index === atOpening.index) ?? atOpening;
  const { chosen, since } = front;
  const [ownEnd, setOwnEnd] = useState(typeof chosen.answer === 'number' ? chosen.answer : null);
  const isPossible = ownEnd !== null && ownEnd > since && ownEnd <= now;

  function answer(given: RunningAnswer): void {
    flow.answer('runningAnswers', front.index, given);
    close();
  }

  return (
    <Sheet title={words.who(front)}>
      <Section>
        {front.options.map((option) => (
          <ChoiceRow
            key={option.answer}
            label={words.answer(option)}
            detail={words.result(option)}
            selected={ownEnd === null && option.answer === chosen.answer}
            onPress={() => answer(option.answer)}
          />
        ))}
        <ChoiceRow
          label={t('importFronts.running.chosen')}
          detail={isPossible ? duration(ownEnd - since) : undefined}
          selected={ownEnd !== null}
          onPress={() => setOwnEnd(ownEnd ?? chosen.endAt ?? now)}
        />
      </Section>
      {ownEnd !== null && (
        <>
          <DateTimeField
            label={t('importFronts.running.endField')}
            error={isPossible ? undefined : t('importFronts.running.outOfRange')}
            value={ownEnd}
            onChange={setOwnEnd}
          />
          <Button label={t('common.done')} disabled={!isPossible} onPress={() => answer(ownEnd)} />
        </>
      )}
    </Sheet>
  );
}
