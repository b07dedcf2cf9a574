import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  withMainActivity,
} from 'expo/config-plugins';

import { APP } from '@/constants/app';

import { insertAbove, readNative } from './native-source';

const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;

const DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];
const EXCLUDE_ALL = DOMAINS.map((domain) => `    <exclude domain="${domain}" path="." />`).join(
  '\n',
);

// From Android 12, `allowBackup="false"` no longer stops the transfer to a new phone.
const EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUDE_ALL}
  </cloud-backup>
  <device-transfer>
${EXCLUDE_ALL}
  </device-transfer>
</data-extraction-rules>
`;

// Before Android 13 the only way to blank the app switcher also rules out screenshots.
const HIDE_FROM_SWITCHER = `    if (Build.VERSION.SDK_INT >= Build.VERSION_CODES.TIRAMISU) {
      setRecentsScreenshotEnabled(false)
    } else {
      window.addFlags(android.view.WindowManager.LayoutParams.FLAG_SECURE)
    }`;

// expo-notifications links Firebase Messaging. It has no project to report to, and is told not to.
const FIREBASE_SWITCHES = [
  'firebase_messaging_auto_init_enabled',
  'firebase_analytics_collection_enabled',
  'firebase_data_collection_default_enabled',
];

const PROVIDERS = [
  {
    $: {
      'android:name': 'com.reactnativeandroidwidget.RNWidgetImageProvider',
      'tools:node': 'remove',
    },
  },
  {
    $: {
      'android:name': '.WidgetPictures',
      'android:authorities': '${applicationId}.rnwidget.imageprovider',
      'android:exported': 'true',
    },
  },
];

/** Lets `WidgetPictures` see which app is the home screen. */
const HOME_QUERY = {
  action: [{ $: { 'android:name': 'android.intent.action.MAIN' } }],
  category: [{ $: { 'android:name': 'android.intent.category.HOME' } }],
};

const withPrivateManifest: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    for (const name of FIREBASE_SWITCHES) {
      addMetaDataItemToMainApplication(application, name, 'false');
    }
    if (!JSON.stringify(application).includes('.WidgetPictures')) {
      const { provider = [] } = application as { provider?: unknown[] };
      Object.assign(application, { provider: [...provider, ...PROVIDERS] });
      mod.modResults.manifest.queries.push({ intent: [HOME_QUERY] });
    }
    return mod;
  });

const withPrivacyFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    (mod) => {
      const provider = readNative('WidgetPictures.kt').replace('APP_PACKAGE', APP.id);
      const files = {
        'res/xml/data_extraction_rules.xml': EXTRACTION_RULES,
        [`java/${APP.id.replaceAll('.', '/')}/WidgetPictures.kt`]: provider,
      };
      for (const [name, content] of Object.entries(files)) {
        const path = join(mod.modRequest.platformProjectRoot, 'app/src/main', name);
        mkdirSync(dirname(path), { recursive: true });
        writeFileSync(path, content);
      }
      return mod;
    },
  ]);

const withBlankSwitcher: ConfigPlugin = (config) =>
  withMainActivity(config, (mod) => {
    const { contents } = mod.modResults;
    mod.modResults.contents = insertAbove(
      contents,
      /super\.onCreate\(/,
      'blank-app-switcher',
      HIDE_FROM_SWITCHER,
    );
    return mod;
  });

export const withAndroidPrivacy: ConfigPlugin = (config) =>
  withBlankSwitcher(withPrivacyFiles(withPrivateManifest(config)));
