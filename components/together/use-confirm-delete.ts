import { useTranslation } from 'react-i18next';

import { useDialog } from '@/components/ui/overlays/use-dialog';
import type { Outcome } from '@/store/run-service';

type Deletion = {
  title: string;
  message?: string;
  remove: () => Promise<Outcome<void>>;
  onDeleted?: () => void;
};

/** Asks, and deletes on a yes. */
export function useConfirmDelete(): (deletion: Deletion) => Promise<void> {
  const { t } = useTranslation();
  const { confirm } = useDialog();
  return async ({ remove, onDeleted, ...question }) => {
    if (!(await confirm({ ...question, confirmLabel: t('common.delete'), danger: true }))) return;
    if ((await remove()).ok) onDeleted?.();
  };
}
