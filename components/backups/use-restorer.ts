import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialog } from '@/components/ui/overlays/use-dialog';
import { useFormat } from '@/hooks/use-format';
import { i18n } from '@/locales/i18n';
import type { RestoreResult } from '@/services/backups/restore.service';
import type { Outcome } from '@/store/run-service';
import { showToast } from '@/store/toasts';
import type { SavedCopy } from '@/types/backup';

export type Restorer = {
  restoringId: string | null;
  /** Asks first, then restores and says how it went. */
  offer: (copy: SavedCopy) => Promise<void>;
};

function tellRestored({ missingPhotos: count }: RestoreResult): void {
  showToast(
    count > 0
      ? { message: i18n.t('backups.restore.photosMissing', { count }), isError: true }
      : { message: i18n.t('backups.restore.done') },
  );
}

/** `effect` tells in the question what restoring will do. `restore` shows its own failure. */
export function useRestorer(
  effect: string,
  restore: (id: string) => Promise<Outcome<RestoreResult>>,
): Restorer {
  const { t } = useTranslation();
  const format = useFormat();
  const { confirm } = useDialog();
  const [restoringId, setRestoringId] = useState<string | null>(null);

  async function offer({ id, createdAt }: SavedCopy): Promise<void> {
    const title = t('backups.restore.question', { when: format.dateTime(createdAt) });
    if (!(await confirm({ title, message: effect, confirmLabel: t('backups.restore.action') }))) {
      return;
    }
    setRestoringId(id);
    const outcome = await restore(id);
    setRestoringId(null);
    if (outcome.ok) tellRestored(outcome.value);
  }

  return { restoringId, offer };
}
