import { type ReactElement, useState } from 'react';

import { SearchSheet } from '@/components/ui/overlays/search-sheet';
import { useImportStep } from '@/hooks/use-import-flow';
import type { MemberOutcome } from '@/services/import/preview';
import type { ImportFlow } from '@/store/import-flow';
import { compareText } from '@/utils/text';

import { MatchRow } from './match-row';

type Props = {
  flow: ImportFlow;
  title: string;
  /** Who is listed. That stays as it was at opening, so that no row moves under a finger. */
  members: MemberOutcome[];
};

export function MatchesSheet({ flow, title, members }: Props): ReactElement | null {
  const [byName] = useState(() => [...members].sort((a, b) => compareText(a.name, b.name)));
  const step = useImportStep(flow);
  if (step.name !== 'preview') return null;
  return (
    <SearchSheet
      title={title}
      items={byName}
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
