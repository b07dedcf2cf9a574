import { useEffect } from 'react';

import { SECOND } from '@/constants/time';
import { i18n } from '@/locales/i18n';
import { backUpIfDue } from '@/services/backups/backup.service';
import { cleanOldCopies } from '@/services/backups/clean-old-copies';
import { tidyAtLaunch } from '@/services/backups/tidy-at-launch';
import type { Context } from '@/services/context';
import { onPresenceChange } from '@/services/device/presence';
import { keepRememberingSettings } from '@/services/settings/remember-settings';
import { keepStatisticsReady } from '@/services/stats/keep-ready';
import { useConnection } from '@/store/connection';
import { showToast } from '@/store/toasts';
import { describeError } from '@/utils/app-error';

/** Most visits are one tap, which should not have to wait for a backup. */
const BACKUP_DELAY = 3 * SECOND;

const tidied = new WeakSet<Context>();

function tidyOnce(context: Context): void {
  if (tidied.has(context)) return;
  tidied.add(context);
  // What cannot be removed now is tried again at the next launch.
  tidyAtLaunch(context)
    .then(() => cleanOldCopies(context))
    .catch(() => undefined);
}

/** Checks at launch and on each return, since a phone can keep the app alive for weeks. */
function keepBackingUp(context: Context): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let mayTell = true;

  function tell(error: unknown): void {
    const message = i18n.t('backups.weeklyFailed', { reason: describeError(error) });
    if (mayTell) showToast({ message, isError: true });
    // Once a launch is enough: it goes on trying in silence.
    mayTell = false;
  }

  function checkSoon(): void {
    clearTimeout(timer);
    timer = setTimeout(() => backUpIfDue(context).catch(tell), BACKUP_DELAY);
  }

  checkSoon();
  const stopListening = onPresenceChange((isHere) => isHere && checkSoon());
  return () => {
    mayTell = false;
    clearTimeout(timer);
    stopListening();
  };
}

/** Looks after the files once the database is open. No screen waits for any of it. */
export function useUpkeep(): void {
  const context = useConnection((state) => (state.phase === 'ready' ? state.context : null));
  useEffect(() => {
    if (!context) return undefined;
    tidyOnce(context);
    const stops = [
      keepRememberingSettings(context),
      keepBackingUp(context),
      keepStatisticsReady(context),
    ];
    return () => stops.forEach((stop) => stop());
  }, [context]);
}
