import { i18n } from '@/locales/i18n';

import type { SourcePoll } from '../../source-data';
import { joinText } from '../../values';

/** `keySeparator` joins the two for the key of a poll with no lasting id, so it must not change. */
export function pollWording(
  question: string | null,
  description: string | null,
  keySeparator = '\n\n',
): Pick<SourcePoll, 'question' | 'description' | 'keyText'> {
  const keyText = joinText([question, description], keySeparator);
  return question?.trim() ? { question, description, keyText } : { question: description, keyText };
}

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
    ...extras.map((id) => ({ id, label: i18n.t(`importedWords.labels.${id}`) })),
  ];
  return { options, votes };
}
