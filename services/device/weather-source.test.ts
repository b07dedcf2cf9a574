import NetInfo from '@react-native-community/netinfo';
import { getForegroundPermissionsAsync, hasServicesEnabledAsync } from 'expo-location';

import { weatherSource } from './weather-source';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('expo-linking', () => ({}));
jest.mock('expo-localization', () => ({}));
jest.mock('expo-location', () => ({
  getForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
}));

test('the reachability check is switched off before NetInfo can be used', () => {
  const [[{ reachabilityShouldRun }]] = NetInfo.configure.mock.calls;
  expect(reachabilityShouldRun()).toBe(false);
});

test.each([
  ['granted', true, 'granted'],
  ['granted', false, 'denied'],
  ['undetermined', true, 'askable'],
  ['denied', true, 'denied'],
])('%s, with location services %s, is "%s"', async (status, isOn, state) => {
  getForegroundPermissionsAsync.mockResolvedValue({ status });
  hasServicesEnabledAsync.mockResolvedValue(isOn);
  expect(await weatherSource.permissionState()).toBe(state);
});

test('once Android’s "Only this time" has run out, location can be asked for again', async () => {
  getForegroundPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: true });
  expect(await weatherSource.permissionState()).toBe('askable');
});
