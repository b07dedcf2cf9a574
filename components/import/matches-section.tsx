import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/controls/row';
import { Section } from '@/components/ui/layout/section';
import { useFormat } from '@/hooks/use-format';
import { useOpenOverlay } from '@/hooks/use-overlay';
import type { MemberOutcome } from '@/services/import/preview';
import type { ImportFlow, PreviewStep } from '@/store/import-flow';

import { MatchRow } from './match-row';
import { MatchesSheet } from './matches-sheet';

const MOST_SHOWN = 5;

type Props = { flow: ImportFlow; step: PreviewStep };

/** The matches that are worth a look: by name, namesakes that were not matched, and the user's own. */
export function MatchesSection({ flow, step }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { number } = useFormat();
  const open = useOpenOverlay();
  const { members } = step.plan.preview;
  const { memberTargets } = step.choices;
  if (members.length === 0) return null;

  const toCheck = members.filter(
    ({ index, matchedBy, hasNamesake }) =>
      matchedBy === 'name' || hasNamesake || index in memberTargets,
  );
  const listRow = (title: string, listed: MemberOutcome[], detail?: string): ReactElement => (
    <Row
      icon="list-outline"
      label={title}
      detail={detail}
      value={number(listed.length)}
      onPress={() => open(<MatchesSheet flow={flow} title={title} members={listed} />)}
    />
  );

  return (
    <Section
      title={t('importFlow.match.title')}
      hint={toCheck.length > 0 ? t('importFlow.match.hint') : undefined}
    >
      {toCheck.slice(0, MOST_SHOWN).map((member) => (
        <MatchRow
          key={`member ${member.index}`}
          flow={flow}
          member={member}
          chosen={memberTargets[member.index]}
        />
      ))}
      {toCheck.length > MOST_SHOWN &&
        toCheck.length < members.length &&
        listRow(t('importFlow.match.all'), toCheck)}
      {listRow(t('importFlow.match.everyone'), members, t('importFlow.match.everyoneDetail'))}
    </Section>
  );
}
