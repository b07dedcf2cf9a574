import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { PassphraseStep } from '@/components/import/passphrase-step';
import { Preview } from '@/components/import/preview';
import { RefusedStep } from '@/components/import/refused-step';
import { StartStep } from '@/components/import/start-step';
import { Summary } from '@/components/import/summary';
import { SystemStep } from '@/components/import/system-step';
import { WorkingStep } from '@/components/import/working-step';
import { useDialog } from '@/components/ui/overlays/use-dialog';
import { Screen } from '@/components/ui/screens/screen';
import { useImportFlow, useImportStep } from '@/hooks/use-import-flow';
import type { ScreenProps } from '@/types/navigation';

export function ImportScreen({ navigation, route }: ScreenProps<'Import'>): ReactElement {
  const { t } = useTranslation();
  const { confirm } = useDialog();
  const flow = useImportFlow(route.params?.firstLaunch ?? false);
  const step = useImportStep(flow);
  const holdsFile = step.name !== 'start' && step.name !== 'done';

  // A stray swipe must not throw away a preview or stop an import.
  useEffect(() => navigation.setOptions({ gestureEnabled: !holdsFile }), [navigation, holdsFile]);

  const pickFile = (): void => void flow.pickFile();

  async function stepBack(): Promise<void> {
    const hasMatches =
      step.name === 'preview' && Object.keys(step.choices.memberTargets).length > 0;
    const question = {
      title: t('importFlow.leave.title'),
      message: t('importFlow.leave.message'),
      confirmLabel: t('importFlow.leave.confirm'),
    };
    if (!hasMatches || (await confirm(question))) flow.cancel();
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
        return <SystemStep names={step.names} onAnswer={step.answer} />;
      case 'refused':
        return <RefusedStep {...step} onPickFile={pickFile} />;
      case 'preview':
        return <Preview flow={flow} step={step} />;
      case 'done':
        return (
          <Summary
            result={step.result}
            onPickFile={pickFile}
            onUndo={() => flow.undo(step.result)}
            onDone={() => navigation.popTo('Tabs', { screen: 'Home' })}
          />
        );
    }
  }

  return (
    <Screen
      // Each step starts at its top.
      key={step.name}
      title={t(step.name === 'preview' ? 'importFlow.preview.title' : 'importFlow.title')}
      onBack={holdsFile ? stepBack : undefined}
    >
      {content()}
    </Screen>
  );
}
