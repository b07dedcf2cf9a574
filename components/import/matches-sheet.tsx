import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/display/app-text';
import { SearchSheet } from '@/components/ui/overlays/search-sheet';
import { usePreviewStep } from '@/hooks/use-import-flow';
import type { MemberOutcome } from '@/services/import/preview';
import type { ImportFlow } from '@/store/import-flow';

import { MatchRow } from './match-row';

type Props = {
  flow: ImportFlow;
  /** Who is listed. That stays as it was at opening, so that no row moves under a finger. */
  members: MemberOutcome[];
};

export function MatchesSheet({ flow, members }: Props): ReactElement | null {
  const { t } = useTranslation();
  const step = usePreviewStep(flow);
  if (!step) return null;
  return (
    <SearchSheet
      title={t('importMatches.everyone')}
      header={
        <AppText variant="caption" tone="muted">
          {t('importMatches.hint')}
        </AppText>
      }
      items={members}
      keyOf={({ index }) => String(index)}
      textsOf={({ name, pronouns }) => [name, pronouns]}
      row={(listed) => (
        <MatchRow
          flow={flow}
          member={step.plan.preview.members[listed.index] ?? listed}
          chosen={step.choices.memberTargets[listed.index]}
        />
      )}
    />
  );
}
