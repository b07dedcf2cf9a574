import { Platform } from 'react-native';
import NetInfo from '@react-native-community/netinfo';
import { getLocales } from 'expo-localization';
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import { HOUR } from '@/constants/time';
import type { Conditions, Place } from '@/types/weather';

import { openAddress } from './open-address';
import { askOpenMeteo } from './open-meteo';
import {
  type Guarded,
  type PermissionAnswer,
  type PermissionState,
  toPermissionState,
} from './permission';

/** The permission is that of the coarse location. */
export interface WeatherSource extends Guarded {
  isOnline(): Promise<boolean>;
  /** Tells at once, and then of each change. Returns how to stop listening. */
  onConnectionChange(listener: (isOnline: boolean) => void): () => void;
  locate(): Promise<Place>;
  conditionsAt(place: Place): Promise<Conditions>;
  prefersFahrenheit(): boolean;
  /** The data's licence asks for a link to its provider. It opens in the browser. */
  openProviderPage(): void;
}

// Left to itself, NetInfo asks a server of Google's every minute whether it can be reached.
NetInfo.configure({ reachabilityShouldRun: () => false, shouldFetchWiFiSSID: false });

/** Location that is switched off for the whole phone counts as denied. */
async function stateOf({ status, canAskAgain }: PermissionAnswer): Promise<PermissionState> {
  // The library's web build always claims that it can ask again, which a browser never does.
  const state = toPermissionState({ status, canAskAgain: canAskAgain && Platform.OS !== 'web' });
  return state === 'granted' && !(await hasServicesEnabledAsync()) ? 'denied' : state;
}

export const weatherSource: WeatherSource = {
  permissionState: async () => stateOf(await getForegroundPermissionsAsync()),
  requestPermission: async () => stateOf(await requestForegroundPermissionsAsync()),
  isOnline: async () => (await NetInfo.fetch()).isConnected !== false,
  onConnectionChange: (listener) =>
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  async locate() {
    const { coords } =
      (await getLastKnownPositionAsync({ maxAge: HOUR })) ??
      (await getCurrentPositionAsync({ accuracy: Accuracy.Low, mayShowUserSettingsDialog: false }));
    return { latitude: coords.latitude, longitude: coords.longitude };
  },
  conditionsAt: (place) => askOpenMeteo('https://api.open-meteo.com', place),
  prefersFahrenheit: () => getLocales()[0].temperatureUnit === 'fahrenheit',
  openProviderPage: () => void openAddress('https://open-meteo.com/'),
};
