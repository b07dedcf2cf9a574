import { create } from 'zustand';

import { i18n } from '@/locales/i18n';
import { deviceLock, type UnlockOutcome } from '@/services/device/device-lock';
import {
  type ClockReading,
  isInForeground,
  onPresenceChange,
  readClocks,
} from '@/services/device/presence';
import { wasAwayTooLong } from '@/services/settings/lock.service';
import { useCrisis } from '@/store/crisis';
import { changeSettings, useSettings } from '@/store/settings';

type Lock = {
  /** The owner has been recognised, and the app has not been away for long since. */
  isTrusted: boolean;
  /** Null while the app is in the foreground. */
  leftAt: ClockReading | null;
  /** The prompt opens by itself once for each locking, so that leaving it is never undone. */
  hasPrompted: boolean;
  outcome: UnlockOutcome | 'waiting' | null;
};

const UNTRUSTED = { isTrusted: false, hasPrompted: false, outcome: null };

export const useLock = create<Lock>(() => ({ ...UNTRUSTED, leftAt: null }));

/** Worked out from the setting, not set after it, so that no frame comes between the two. */
export function useIsLocked(): boolean {
  const isOn = useSettings((settings) => settings.biometricLock);
  const isTrusted = useLock((lock) => lock.isTrusted);
  return isOn && !isTrusted;
}

/** True while the app is away with the lock on: whether it must lock is not known yet. */
export function useIsCurtained(): boolean {
  const isOn = useSettings((settings) => settings.biometricLock);
  const isAway = useLock((lock) => lock.leftAt !== null);
  return isOn && isAway;
}

// Outside any screen, since Android can drop the screens and keep the process.
onPresenceChange((isHere) => {
  const { leftAt, isTrusted } = useLock.getState();
  if (!isHere) return useLock.setState({ leftAt: leftAt ?? readClocks() });

  const expires = isTrusted && leftAt !== null && wasAwayTooLong(leftAt, readClocks());
  useLock.setState({ leftAt: null, ...(expires && UNTRUSTED) });
});

function prompt(): Promise<UnlockOutcome> {
  const wording = { prompt: i18n.t('lock.prompt'), cancel: i18n.t('common.cancel') };
  return deviceLock.authenticate(wording).catch(() => 'failed');
}

/** Android's passcode screen sends the app to the background; that wait does not count as away. */
function trust(): void {
  useLock.setState(({ leftAt }) => ({ isTrusted: true, leftAt: leftAt && readClocks() }));
}

export async function unlock(): Promise<void> {
  if (useLock.getState().outcome === 'waiting') return;
  useLock.setState({ hasPrompted: true, outcome: 'waiting' });
  const outcome = await prompt();
  // Only the phone's owner can have removed its passcode, and they must not be shut out.
  if (outcome === 'unlocked' || outcome === 'noPasscode') trust();
  useLock.setState({ outcome });
}

/** Never in the way of someone who is on the crisis screen, nor after they leave it. */
export function promptOnce(): void {
  const { hasPrompted, isTrusted } = useLock.getState();
  if (hasPrompted || isTrusted || !isInForeground()) return;
  if (useCrisis.getState().page === null) void unlock();
  else useLock.setState({ hasPrompted: true });
}

/** The lock goes on only after one unlock has worked. */
export async function turnLockOn(): Promise<UnlockOutcome> {
  const outcome = await prompt();
  if (outcome === 'unlocked') {
    trust();
    await changeSettings({ biometricLock: true });
  }
  return outcome;
}
