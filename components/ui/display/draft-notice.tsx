import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/use-format';
import { useMembers } from '@/hooks/use-members';
import type { RestoredDraft } from '@/services/drafts/draft-rules';

import { Notice } from './notice';

type Props = { draft: { restored: RestoredDraft<unknown> | undefined; discard: () => void } };

/** Says what a form opened with that is not saved, since someone else may have typed it. */
export function DraftNotice({ draft: { restored, discard } }: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { byId } = useMembers();
  if (!restored) return null;

  const { changed, merged, origin } = restored;
  const name = byId.get(origin?.fronterId ?? '')?.label;
  const sentences = [
    t('drafts.differs', { fields: changed.join(', ') }),
    origin &&
      t(name ? 'drafts.begunBy' : 'drafts.begun', { name, time: format.dateTime(origin.at) }),
    merged.length > 0 && t('drafts.merged', { fields: merged.join(', ') }),
  ];
  return (
    <Notice
      icon="create-outline"
      message={sentences.filter(Boolean).join('\n')}
      action={{ label: t('drafts.discard'), onPress: discard }}
    />
  );
}
