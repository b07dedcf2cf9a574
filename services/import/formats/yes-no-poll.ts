import { i18n } from '@/locales/i18n';

import type { SourcePoll } from '../source-data';

/** Yes and No, then Abstain and Veto where they were allowed or someone voted for them anyway. */
export function yesNoBallot(
  castVotes: SourcePoll['votes'],
  allowed: { abstain: boolean; veto: boolean },
): Pick<SourcePoll, 'options' | 'votes'> {
  const votes = castVotes.map((vote) => ({ ...vote, option: vote.option?.toLowerCase() ?? null }));
  const extras = (['abstain', 'veto'] as const).filter(
    (id) => allowed[id] || votes.some((vote) => vote.option === id),
  );
  const options = [
    { id: 'yes', label: i18n.t('common.yes') },
    { id: 'no', label: i18n.t('common.no') },
    ...extras.map((id) => ({ id, label: i18n.t(`importing.labels.${id}`) })),
  ];
  return { options, votes };
}
