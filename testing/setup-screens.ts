// React Native has it, and its Jest preset does not.
globalThis.requestIdleCallback = (callback) => setTimeout(callback, 0) as never;

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@expo/vector-icons/Ionicons', () => () => null);
jest.mock('react-native-webview', () => ({ WebView: require('react-native').View }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en', regionCode: 'US' }],
  getCalendars: () => [{ uses24hourClock: true }],
}));
// The screens get real SQLite from `renderApp`.
jest.mock('@/services/device/open-context', () => ({
  openContext: jest.fn(),
  closeContext: jest.fn(),
  createAppHome: jest.fn(() => ({ files: require('@/services/device/app-files').appFiles })),
}));

// No screen test can reach a real facility, the network among them.
jest.mock('@/services/device/device-lock', () => require('./phone').phone);
jest.mock('@/services/device/reminder-scheduler', () => require('./phone').phone);
jest.mock('@/services/device/front-display', () => require('./phone').phone);
jest.mock('@/services/device/weather-source', () => require('./phone').phone);
jest.mock('@/services/device/calendar-reader', () => require('./phone').phone);
require('./phone');
