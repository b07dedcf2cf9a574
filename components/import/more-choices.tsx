import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/controls/row';
import { ToggleRow } from '@/components/ui/controls/toggle-row';
import { Section } from '@/components/ui/layout/section';
import { useFormat } from '@/hooks/use-format';
import { useOpenOverlay } from '@/hooks/use-overlay';
import type { ImportFlow, PreviewStep } from '@/store/import-flow';

import { LeaveOutSheet } from './leave-out-sheet';

export function MoreChoices({ flow, step }: { flow: ImportFlow; step: PreviewStep }): ReactElement {
  const { t } = useTranslation();
  const { number } = useFormat();
  const open = useOpenOverlay();
  const { leftOutMembers, leftOutGroups, leftOutTypes, comparesAgain } = step.choices;
  const leftOut = leftOutMembers.length + leftOutGroups.length + leftOutTypes.length;

  return (
    <Section>
      <Row
        icon="funnel-outline"
        label={t('importChoices.leaveOut.title')}
        value={leftOut ? number(leftOut) : undefined}
        onPress={() => open(<LeaveOutSheet flow={flow} />)}
      />
      {step.plan.preview.canCompareAgain && (
        <ToggleRow
          icon="git-compare-outline"
          label={t('importChoices.differences.compareAgain')}
          detail={t('importChoices.differences.compareAgainDetail')}
          value={comparesAgain}
          onChange={(value) => flow.choose({ comparesAgain: value })}
        />
      )}
    </Section>
  );
}
