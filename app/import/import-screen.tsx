import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { ImportBar } from '@/components/import/import-bar';
import { PassphraseStep } from '@/components/import/passphrase-step';
import { Preview } from '@/components/import/preview';
import { RefusedStep } from '@/components/import/refused-step';
import { StartStep } from '@/components/import/start-step';
import { Summary } from '@/components/import/summary';
import { WhichStep } from '@/components/import/which-step';
import { WorkingStep } from '@/components/import/working-step';
import { useDialog } from '@/components/ui/overlays/use-dialog';
import { ScreenFrame } from '@/components/ui/screens/screen-frame';
import { ScrollContent } from '@/components/ui/screens/scroll-content';
import { useImportFlow, useImportStep } from '@/hooks/use-import-flow';
import { useOpenedFile } from '@/hooks/use-opened-file';
import type { ScreenProps } from '@/types/navigation';

export function ImportScreen({ navigation, route }: ScreenProps<'Import'>): ReactElement {
  const { t } = useTranslation();
  const { confirm } = useDialog();
  const flow = useImportFlow(route.params?.firstLaunch ?? false);
  const step = useImportStep(flow);
  useOpenedFile(flow);
  const holdsFile = step.name !== 'start' && step.name !== 'done';

  // A stray swipe must not throw away a preview or stop an import.
  useEffect(() => navigation.setOptions({ gestureEnabled: !holdsFile }), [navigation, holdsFile]);

  const pickFile = (): void => void flow.pickFile();

  async function stepBack(): Promise<void> {
    const isAnswered = step.name === 'preview' && step.isAnswered;
    const question = {
      title: t('importFlow.leave.title'),
      message: t('importFlow.leave.message'),
      confirmLabel: t('importFlow.leave.confirm'),
    };
    if (!isAnswered || (await confirm(question))) flow.cancel();
  }

  function content(): ReactElement {
    switch (step.name) {
      case 'start':
        return <StartStep onPickFile={pickFile} />;
      case 'reading':
      case 'importing':
        return (
          <WorkingStep job={step.name} fraction={step.fraction} onCancel={() => flow.cancel()} />
        );
      case 'passphrase':
        return <PassphraseStep wrongOne={step.wrongOne} onAnswer={step.answer} />;
      case 'system':
      case 'export':
        return <WhichStep of={step.name} names={step.names} onAnswer={step.answer} />;
      case 'refused':
        return <RefusedStep {...step} onPickFile={pickFile} />;
      case 'preview':
        return <Preview flow={flow} step={step} />;
      case 'done':
        return (
          <Summary
            step={step}
            onPickFile={pickFile}
            onUndo={() => flow.undo(step.result)}
            onDone={() => navigation.popTo('Tabs', { screen: 'Home' })}
          />
        );
    }
  }

  return (
    <ScreenFrame
      // Each step starts at its top.
      key={step.name}
      title={t(step.name === 'preview' ? 'importPreview.title' : 'importFlow.title')}
      onBack={holdsFile ? stepBack : undefined}
    >
      <ScrollContent>{content()}</ScrollContent>
      {step.name === 'preview' && <ImportBar flow={flow} step={step} />}
    </ScreenFrame>
  );
}
