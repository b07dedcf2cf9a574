import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

export type UnlockOutcome = 'unlocked' | 'cancelled' | 'failed' | 'noPasscode';

/** The phone's own check of its owner: face or fingerprint, and failing that the passcode. */
export interface DeviceLock {
  isAvailable: boolean;
  hasPasscode(): Promise<boolean>;
  authenticate(wording: { prompt: string; cancel: string }): Promise<UnlockOutcome>;
}

const CANCELLED = ['user_cancel', 'system_cancel', 'app_cancel'];

async function hasPasscode(): Promise<boolean> {
  return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
}

export const deviceLock: DeviceLock = {
  isAvailable: true,
  hasPasscode,
  async authenticate({ prompt, cancel }) {
    const result = await authenticateAsync({
      promptMessage: prompt,
      cancelLabel: cancel,
      requireConfirmation: false,
    });
    if (result.success) return 'unlocked';
    if (CANCELLED.includes(result.error)) return 'cancelled';
    // This outcome opens the app, so the prompt's error and the enrolled level must both say so.
    const saysNoPasscode = ['passcode_not_set', 'not_enrolled'].includes(result.error);
    return saysNoPasscode && !(await hasPasscode()) ? 'noPasscode' : 'failed';
  },
};
