import type { DeviceLock } from './device-lock';

export const deviceLock: DeviceLock = {
  isAvailable: false,
  hasPasscode: async () => false,
  authenticate: async () => 'noPasscode',
};
