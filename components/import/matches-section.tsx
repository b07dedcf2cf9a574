import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/controls/row';
import { Section } from '@/components/ui/layout/section';
import { useFormat } from '@/hooks/use-format';
import { useOpenOverlay } from '@/hooks/use-overlay';
import type { MemberOutcome } from '@/services/import/preview';
import type { ImportFlow, PreviewStep } from '@/store/import-flow';
import { compareText } from '@/utils/text';

import { MatchRow } from './match-row';
import { MatchesSheet } from './matches-sheet';

const MOST_SHOWN = 3;

type Props = { flow: ImportFlow; step: PreviewStep };

/** 2 for one that the rules could not settle, 1 for a match by name, or else 0. */
function doubt({ needsChecking, hasNamesake, target, matchedBy }: MemberOutcome): number {
  if (needsChecking || hasNamesake || (target?.archived && matchedBy !== 'link')) return 2;
  return matchedBy === 'name' ? 1 : 0;
}

/** The matches that are worth a look: by name, namesakes that were not matched, and the user's own. */
export function MatchesSection({ flow, step }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { number } = useFormat();
  const open = useOpenOverlay();
  const { members } = step.plan.preview;
  const { memberTargets } = step.choices;
  // In the order of the first plan, so that an answer moves no row under the finger.
  const [order] = useState(() =>
    [...members].sort((a, b) => doubt(b) - doubt(a) || compareText(a.name, b.name)),
  );
  if (members.length === 0) return null;
  const toCheck = order
    .map(({ index }) => members[index]!)
    .filter((member) => doubt(member) > 0 || member.index in memberTargets);

  return (
    <Section title={t('importMatches.title')}>
      {toCheck.slice(0, MOST_SHOWN).map((member) => (
        <MatchRow
          key={`member ${member.index}`}
          flow={flow}
          member={member}
          chosen={memberTargets[member.index]}
        />
      ))}
      <Row
        icon="list-outline"
        label={t('importMatches.everyone')}
        detail={
          toCheck.length > MOST_SHOWN
            ? t('importFronts.more', { count: toCheck.length - MOST_SHOWN })
            : t('importMatches.everyoneDetail')
        }
        value={number(members.length)}
        onPress={() => open(<MatchesSheet flow={flow} members={order} />)}
      />
    </Section>
  );
}
