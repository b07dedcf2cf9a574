import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/display/notice';
import { useMembers } from '@/hooks/use-members';
import type { ImportFlow, PreviewStep } from '@/store/import-flow';

import { ChoicesSection } from './choices-section';
import { CountsSection } from './counts-section';
import { FindingsSection } from './findings-section';
import { FrontQuestion } from './front-question';
import { HistoryPicture } from './history-picture';
import { MatchesSection } from './matches-section';
import { MoreChoices } from './more-choices';
import { Question } from './question';
import { RunningFronts } from './running-fronts';
import { SourceCard } from './source-card';

type Props = { flow: ImportFlow; step: PreviewStep };

/** The questions, then what the import would do, then the choices that few people need. */
export function Preview({ flow, step }: Props): ReactElement {
  const { t } = useTranslation();
  const { preview } = step.plan;
  const { counts, findings, alsoBrings, differences, deleted } = preview;
  const isAnyoneHere = useMembers().byId.size > 0;
  const isAnyNew = Object.values(counts).some((count) => count.new > 0) || alsoBrings.length > 0;
  const hasChoices = differences.length + deleted.length > 0;
  const isAnyHere = Object.values(counts).some((count) => count.alreadyHere > 0);
  const parts = alsoBrings.map((part) => t(`importPreview.parts.${part}`)).join(', ');

  return (
    <>
      {step.error !== null && <Notice isError message={step.error} />}
      <SourceCard preview={preview} fileName={step.fileName} />
      {!isAnyNew && !hasChoices && (
        <Notice
          icon={isAnyHere ? 'checkmark-circle-outline' : undefined}
          message={t(isAnyHere ? 'importPreview.allHere' : 'importPreview.nothing')}
        />
      )}
      <FrontQuestion flow={flow} step={step} />
      <RunningFronts flow={flow} step={step} />
      <ChoicesSection flow={flow} step={step} />
      {step.choices.mode === 'add' && isAnyoneHere && <MatchesSection flow={flow} step={step} />}
      <CountsSection tense="new" counts={counts} findings={findings}>
        {preview.history.length > 0 && <HistoryPicture preview={preview} />}
      </CountsSection>
      {parts ? <Notice message={t('importPreview.alsoBrings', { parts })} /> : null}
      {findings.map(
        ({ kind, reason }) => kind === 'notice' && <Notice key={reason} message={t(reason)} />,
      )}
      <FindingsSection findings={findings} />
      <MoreChoices flow={flow} step={step} />
      {preview.offersReplace && (isAnyoneHere || !flow.isFirstLaunch) && (
        <Question
          title={t('importPreview.mode.title')}
          answers={(['add', 'replace'] as const).map((mode) => ({
            value: mode,
            label: t(`importPreview.mode.${mode}`),
            detail: t(`importPreview.mode.${mode}Detail`),
          }))}
          value={step.choices.mode}
          onAnswer={(mode) => flow.choose({ mode })}
        />
      )}
    </>
  );
}
