import { type ConfigPlugin, withAppDelegate, withEntitlementsPlist } from 'expo/config-plugins';

import { insertAbove, readNative } from './native-source';

/** Keeps our folders out of iCloud backup and our screens out of the app switcher. */
const withPrivacyCode: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    const starting = insertAbove(
      mod.modResults.contents,
      /let delegate = ReactNativeDelegate\(\)/,
      'privacy-start',
      '    Privacy.shared.start()',
    );
    mod.modResults.contents = insertAbove(
      starting,
      /^class ReactNativeDelegate/,
      'privacy-class',
      readNative('Privacy.swift'),
    );
    return mod;
  });

/** Two libraries ask for push. Without the entitlement, the app cannot get a token at all. */
const withoutPush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

export const withIosPrivacy: ConfigPlugin = (config) => withoutPush(withPrivacyCode(config));
