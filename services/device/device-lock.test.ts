import { authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';

import { deviceLock } from './device-lock';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

test.each([
  [undefined, 3, 'unlocked'],
  ['user_cancel', 3, 'cancelled'],
  ['lockout', 1, 'failed'],
  ['passcode_not_set', 0, 'noPasscode'],
  ['not_enrolled', 0, 'noPasscode'],
  ['not_enrolled', 1, 'failed'],
  ['unknown', 0, 'failed'],
])('the error %s at security level %d is "%s"', async (error, level, outcome) => {
  authenticateAsync.mockResolvedValue({ success: !error, error });
  getEnrolledLevelAsync.mockResolvedValue(level);

  expect(await deviceLock.authenticate({ prompt: 'Unlock', cancel: 'Cancel' })).toBe(outcome);
  expect(authenticateAsync.mock.lastCall[0].disableDeviceFallback).toBeFalsy();
});
