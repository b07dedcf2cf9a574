import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from './notice';

type Props = { draft: { isRestored: boolean; discard: () => void } };

/** Says that a form opened with unsaved changes, which someone else may have typed. */
export function DraftNotice({ draft }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (!draft.isRestored) return null;
  return (
    <Notice
      icon="create-outline"
      message={t('common.draft.restored')}
      action={{ label: t('common.draft.discard'), onPress: draft.discard }}
    />
  );
}
