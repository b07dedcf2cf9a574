import { type ConfigPlugin, withAppBuildGradle } from 'expo/config-plugins';

import { APP } from '@/constants/app';

import { insertAbove, replaceOnce } from './native-source';

// What the stores need of a build. docs/maintainers/stores.md gives the reasons and the settings.

const [major = 0, minor = 0, patch = 0] = APP.version.split('.').map(Number);

/** Grows with the version. `PORCH_UPLOAD`, up to 99, numbers further uploads of one version. */
export const BUILD_NUMBER =
  major * 1e6 + minor * 1e4 + patch * 100 + Number(process.env.PORCH_UPLOAD ?? 0);

const encryptionCode = process.env.PORCH_ENCRYPTION_CODE as string | undefined;

/** Apple means "needs papers". Porch's standard ciphers need them only for France. */
export const ENCRYPTION_DECLARATION = {
  ITSAppUsesNonExemptEncryption: Boolean(encryptionCode),
  ...(encryptionCode && { ITSEncryptionExportComplianceCode: encryptionCode }),
};

const API_REASONS = {
  // The app's own defaults, and those of the group that it shares with its widget.
  UserDefaults: ['CA92.1', '1C8F.1'],
  // Files inside the app, and those that the user picks.
  FileTimestamp: ['C617.1', '3B52.1'],
  // Whether there is room to write a file.
  DiskSpace: ['E174.1'],
  // Time between events inside the app.
  SystemBootTime: ['35F9.1'],
};

export const PRIVACY_MANIFEST = {
  NSPrivacyTracking: false,
  NSPrivacyTrackingDomains: [],
  NSPrivacyCollectedDataTypes: [],
  NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([category, reasons]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
};

const RELEASE_KEY = `        if (project.hasProperty('PORCH_KEYSTORE')) {
            release {
                storeFile file(project.property('PORCH_KEYSTORE'))
                storePassword project.property('PORCH_KEYSTORE_PASSWORD')
                keyAlias project.property('PORCH_KEY_ALIAS')
                keyPassword project.property('PORCH_KEY_PASSWORD')
            }
        }`;

/**
 * The template signs releases with a debug key that everyone has, so anyone could make an "update"
 * that reads the data. Here a release is signed with the builder's own key, or not at all.
 */
export const withReleaseSigning: ConfigPlugin = (config) =>
  withAppBuildGradle(config, (mod) => {
    // The first `debug {` is that of `signingConfigs`.
    const withKey = insertAbove(mod.modResults.contents, /^\s+debug {/, 'release-key', RELEASE_KEY);
    mod.modResults.contents = replaceOnce(
      withKey,
      /(?<=signed-apk-android\.\s+)signingConfig (= )?signingConfigs\.debug/,
      "signingConfig = signingConfigs.findByName('release')",
    );
    return mod;
  });
