// Expo compiles only this file; tsx lets it import the app's own TypeScript.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { APP } from './constants/app';
import { COLOR_SETS } from './constants/theme';
import { WIDGET_NAMES } from './constants/widgets';
import { withAndroidPrivacy } from './plugins/android-privacy';
import { withIosPrivacy } from './plugins/ios-privacy';
import { withIosWidget } from './plugins/ios-widget';
import { withOpenWith } from './plugins/open-with';
import {
  ANDROID_PERMISSIONS,
  BLOCKED_ANDROID_PERMISSIONS,
  iosPrompts,
} from './plugins/permissions';
import {
  BUILD_NUMBER,
  ENCRYPTION_DECLARATION,
  PRIVACY_MANIFEST,
  withReleaseSigning,
} from './plugins/stores';
import { LANGUAGES } from './types/settings';

const { light, dark } = COLOR_SETS;

const config: ExpoConfig = {
  name: APP.name,
  slug: 'porch',
  version: APP.version,
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  // New code reaches a phone only as a new build.
  updates: { enabled: false },
  locales: Object.fromEntries(
    LANGUAGES.map((language) => [language, { ios: iosPrompts(language) }]),
  ),
  ios: {
    bundleIdentifier: APP.id,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    privacyManifests: PRIVACY_MANIFEST,
    infoPlist: {
      ...iosPrompts('en'),
      ...ENCRYPTION_DECLARATION,
      // Lets the dialer tell a cancelled call from a device that cannot call.
      LSApplicationQueriesSchemes: ['tel'],
      CFBundleLocalizations: LANGUAGES,
      NSLocationDefaultAccuracyReduced: true,
    },
  },
  android: {
    package: APP.id,
    versionCode: BUILD_NUMBER,
    allowBackup: false,
    permissions: ANDROID_PERMISSIONS,
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './assets/images/icon-foreground.png',
      monochromeImage: './assets/images/icon-foreground.png',
      backgroundColor: light.normal.primaryGradient[1],
    },
  },
  web: { output: 'single', favicon: './assets/images/favicon.png' },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash.png',
        imageWidth: 140,
        backgroundColor: light.normal.screen[0],
        dark: { backgroundColor: dark.normal.screen[0] },
      },
    ],
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    'expo-background-task',
    'expo-localization',
    'react-native-quick-crypto',
    'expo-calendar',
    ['expo-image-picker', { microphonePermission: false }],
    [
      'expo-location',
      {
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
    [
      'expo-notifications',
      { icon: './assets/images/icon-foreground.png', color: light.normal.primary },
    ],
    // Widget pickers are open to anyone who holds the phone, so both show only the app's name.
    [
      'expo-widgets',
      {
        bundleIdentifier: `${APP.id}.widgets`,
        groupIdentifier: `group.${APP.id}`,
        widgets: [
          {
            name: WIDGET_NAMES.widget,
            displayName: APP.name,
            description: '',
            supportedFamilies: ['systemSmall', 'systemMedium', 'accessoryRectangular'],
          },
        ],
      },
    ],
    [
      'react-native-android-widget',
      {
        widgets: [
          {
            name: WIDGET_NAMES.widget,
            label: APP.name,
            minWidth: '110dp',
            minHeight: '40dp',
            targetCellWidth: 3,
            targetCellHeight: 1,
            resizeMode: 'horizontal|vertical',
            updatePeriodMillis: 0,
          },
        ],
      },
    ],
  ],
  experiments: { reactCompiler: true },
};

// Applied before the plugins above, which makes their changes the last to be made.
export default withIosWidget(
  withIosPrivacy(withReleaseSigning(withAndroidPrivacy(withOpenWith(config)))),
);
