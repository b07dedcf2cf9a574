import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/display/notice';
import { useMembers } from '@/hooks/use-members';
import type { ImportFlow, PreviewStep } from '@/store/import-flow';

import { CountsSection } from './counts-section';
import { FindingsSection } from './findings-section';
import { FrontQuestions } from './front-questions';
import { ImportButton } from './import-button';
import { MatchesSection } from './matches-section';
import { Question } from './question';
import { SourceCard } from './source-card';

type Props = { flow: ImportFlow; step: PreviewStep };

/** What the import would do, and the choices that change it. */
export function Preview({ flow, step }: Props): ReactElement {
  const { t } = useTranslation();
  const { preview } = step.plan;
  const { counts, findings, alsoBrings } = preview;
  const isAnyoneHere = useMembers().byId.size > 0;
  const isAnyNew = Object.values(counts).some((count) => count.new > 0) || alsoBrings.length > 0;
  const isAnyHere = Object.values(counts).some((count) => count.alreadyHere > 0);
  const parts = alsoBrings.map((part) => t(`importFlow.parts.${part}`)).join(', ');

  return (
    <>
      <SourceCard preview={preview} fileName={step.fileName} />
      {!isAnyNew && (
        <Notice
          icon={isAnyHere ? 'checkmark-circle-outline' : undefined}
          message={t(isAnyHere ? 'importFlow.preview.allHere' : 'importFlow.preview.nothing')}
        />
      )}
      <CountsSection tense="new" counts={counts} findings={findings} />
      {parts ? <Notice message={t('importFlow.preview.alsoBrings', { parts })} /> : null}
      {findings.map(
        ({ kind, reason }) => kind === 'notice' && <Notice key={reason} message={t(reason)} />,
      )}
      <FindingsSection findings={findings} />
      {preview.offersReplace && (isAnyoneHere || !flow.isFirstLaunch) && (
        <Question
          title={t('importFlow.mode.title')}
          answers={(['add', 'replace'] as const).map((mode) => ({
            value: mode,
            label: t(`importFlow.mode.${mode}`),
            detail: t(`importFlow.mode.${mode}Detail`),
          }))}
          value={step.choices.mode}
          onAnswer={(mode) => flow.choose({ mode })}
        />
      )}
      {step.choices.mode === 'add' && isAnyoneHere && <MatchesSection flow={flow} step={step} />}
      <FrontQuestions flow={flow} step={step} />
      <ImportButton flow={flow} step={step} />
    </>
  );
}
