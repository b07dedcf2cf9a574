import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MemberAvatar } from '@/components/members/member-avatar';
import { Row } from '@/components/ui/controls/row';
import { Section } from '@/components/ui/layout/section';
import { SearchSheet } from '@/components/ui/overlays/search-sheet';
import { useFormat } from '@/hooks/use-format';
import { usePreviewStep } from '@/hooks/use-import-flow';
import { useOpenOverlay } from '@/hooks/use-overlay';
import type { RunningFront } from '@/services/import/preview';
import type { ImportFlow, PreviewStep } from '@/store/import-flow';

import { RunningFrontSheet } from './running-front-sheet';
import { useRunningWords } from './use-running-words';

const MOST_SHOWN = 3;

function RunningRow({ flow, front }: { flow: ImportFlow; front: RunningFront }): ReactElement {
  const open = useOpenOverlay();
  const words = useRunningWords();
  return (
    <Row
      label={words.who(front)}
      detail={`${words.answer(front.chosen)}: ${words.result(front.chosen)}`}
      leading={<MemberAvatar member={{ ...front, photoUri: null }} size={36} />}
      onPress={() => open(<RunningFrontSheet flow={flow} front={front} />)}
    />
  );
}

function AllRunningSheet({ flow }: { flow: ImportFlow }): ReactElement {
  const { t } = useTranslation();
  const step = usePreviewStep(flow);
  return (
    <SearchSheet
      title={t('importFronts.running.title')}
      items={step?.plan.preview.runningFronts ?? []}
      keyOf={({ index }) => String(index)}
      textsOf={({ name }) => [name]}
      row={(front) => <RunningRow flow={flow} front={front} />}
    />
  );
}

/** Each front that the file left running, with what will become of it. */
export function RunningFronts({
  flow,
  step,
}: {
  flow: ImportFlow;
  step: PreviewStep;
}): ReactElement | null {
  const { t } = useTranslation();
  const { number } = useFormat();
  const open = useOpenOverlay();
  const { runningFronts: fronts, frontQuestion } = step.plan.preview;
  // One question at a time: until it is answered, the first says what becomes of these.
  if (fronts.length === 0 || (frontQuestion && !step.choices.front)) return null;

  return (
    <Section title={t('importFronts.running.title')}>
      {fronts.slice(0, MOST_SHOWN).map((front) => (
        <RunningRow key={`front ${front.index}`} flow={flow} front={front} />
      ))}
      {fronts.length > MOST_SHOWN && (
        <Row
          icon="list-outline"
          label={t('importFronts.running.all')}
          value={number(fronts.length)}
          onPress={() => open(<AllRunningSheet flow={flow} />)}
        />
      )}
    </Section>
  );
}
