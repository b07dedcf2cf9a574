import { execFileSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import plist from '@expo/plist';
import { IOSConfig, XML } from 'expo/config-plugins';

import { WIDGET_NAMES } from '@/constants/widgets';
import { dependencies } from '@/package.json';
import { LANGUAGES } from '@/types/settings';

import { BUILD_NUMBER } from './stores';

const ROOT = join(__dirname, '..');
const CONFIG_INPUTS =
  'app.config.ts package.json tsconfig.json assets constants locales plugins types';
const MAIN = 'android/app/src/main';
const KOTLIN = `${MAIN}/java/app/porch/notebook`;

let folder;
let manifest;
const read = (path) => readFileSync(join(folder, path), 'utf8');
const readPlist = (path) => ({ ...plist.parse(read(path)) });
const nameOf = (element) => element.$['android:name'];
const isRemoved = (element) => element.$['tools:node'] === 'remove';

beforeAll(async () => {
  folder = mkdtempSync(join(tmpdir(), 'porch-prebuild-'));
  for (const name of CONFIG_INPUTS.split(' ')) {
    cpSync(join(ROOT, name), join(folder, name), { recursive: true });
  }
  symlinkSync(join(ROOT, 'node_modules'), join(folder, 'node_modules'));
  execFileSync(
    process.execPath,
    [join(ROOT, 'node_modules/expo/bin/cli'), 'prebuild', '--no-install'],
    {
      cwd: folder,
      stdio: 'pipe',
      env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  ({ manifest } = await XML.parseXMLAsync(read(`${MAIN}/AndroidManifest.xml`)));
}, 180_000);

afterAll(() => rmSync(folder, { recursive: true, force: true }));

/** The permissions in every installed package's own manifest, which a build merges into ours. */
async function librariesPermissions() {
  const names = [...readdirSync(join(ROOT, 'node_modules')), ...Object.keys(dependencies)];
  const found = [];
  for (const name of names) {
    const path = join(ROOT, 'node_modules', name, 'android/src/main/AndroidManifest.xml');
    if (!existsSync(path)) continue;
    const library = await XML.parseXMLAsync(readFileSync(path, 'utf8'));
    found.push(...(library.manifest['uses-permission'] ?? []));
  }
  return found;
}

describe('Android', () => {
  const application = () => manifest.application[0];
  const metaData = (name) =>
    application()['meta-data'].find((item) => nameOf(item) === name).$['android:value'];

  test('asks only for the permissions that the app uses', async () => {
    const ours = manifest['uses-permission'];
    const removed = ours.filter(isRemoved).map(nameOf);
    const asked = [...ours, ...(await librariesPermissions())]
      .map(nameOf)
      .filter((name) => !removed.includes(name))
      .map((name) => name.replace('android.permission.', ''));

    expect([...new Set(asked)].sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'READ_CALENDAR',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
    ]);
  });

  test('gives nothing to a cloud backup or to a new phone', async () => {
    expect(application().$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    const rules = await XML.parseXMLAsync(read(`${MAIN}/res/xml/data_extraction_rules.xml`));
    for (const way of ['cloud-backup', 'device-transfer']) {
      const [{ exclude, include }] = rules['data-extraction-rules'][way];
      expect(include).toBeUndefined();
      expect(exclude.map(({ $ }) => $.domain)).toEqual(
        expect.arrayContaining(['root', 'file', 'database', 'sharedpref']),
      );
    }
  });

  test('has no updates over the air and no push', () => {
    expect(metaData('expo.modules.updates.ENABLED')).toBe('false');
    expect(metaData('firebase_messaging_auto_init_enabled')).toBe('false');
    expect(existsSync(join(folder, 'android/app/google-services.json'))).toBe(false);
    expect(dependencies).not.toHaveProperty('expo-updates');
  });

  test('can be opened by its icon or with a file, and by no link', () => {
    const filters = application().activity.flatMap((activity) => activity['intent-filter']);
    expect(filters.flatMap(({ action }) => action.map(nameOf))).toEqual([
      'android.intent.action.MAIN',
      'android.intent.action.VIEW',
    ]);
    const { category, data } = filters[1];
    expect(category.map(nameOf)).toEqual(['android.intent.category.DEFAULT']);
    expect(new Set(data.map(({ $ }) => $['android:scheme']))).toEqual(new Set(['content']));
    expect(data.map(({ $ }) => $['android:mimeType'])).toContain('application/zip');
  });

  test('is numbered, and signs a release with the builder’s key or not at all', () => {
    const gradle = read('android/app/build.gradle');
    expect(gradle).toContain(`versionCode ${BUILD_NUMBER}`);
    expect(gradle).toMatch(/signingConfigs {[^}]*release {\s*storeFile.*PORCH_KEYSTORE/);
    const release = /buildTypes {[^]*?release {([^}]*)/.exec(gradle)[1];
    expect(release.match(/signingConfigs.*/g)).toEqual(["signingConfigs.findByName('release')"]);
  });

  test('blanks the app switcher on every version', () => {
    expect(read(`${KOTLIN}/MainActivity.kt`)).toMatch(
      /import android\.os\.Build\n[^]*fun onCreate[^]*setRecentsScreenshotEnabled\(false\)\s*} else {.*\n.*FLAG_SECURE[^]*super\.onCreate/,
    );
  });

  test('has the widget that the code names, and our own guard on its pictures', () => {
    expect(application().receiver.map(nameOf)).toEqual([`.widget.${WIDGET_NAMES.widget}`]);
    const [removed, ours] = application().provider;
    const library = readFileSync(
      join(ROOT, 'node_modules/react-native-android-widget/android/src/main/AndroidManifest.xml'),
      'utf8',
    );
    expect(isRemoved(removed)).toBe(true);
    expect(library).toContain(nameOf(removed).replace('com.reactnativeandroidwidget', ''));
    expect(library).toContain(ours.$['android:authorities']);
    expect(read(`${KOTLIN}/${nameOf(ours).slice(1)}.kt`)).toMatch(
      /^package app\.porch\.notebook\n/,
    );
  });
});

describe('iOS', () => {
  const info = () => readPlist('ios/Porch/Info.plist');
  const PROMPTS = [
    'NSCalendarsFullAccessUsageDescription',
    'NSCalendarsUsageDescription',
    'NSCameraUsageDescription',
    'NSFaceIDUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMotionUsageDescription',
    'NSPhotoLibraryUsageDescription',
    'NSRemindersFullAccessUsageDescription',
    'NSRemindersUsageDescription',
  ];

  test('has a reason for all that its libraries could ask, and asks for a rough location', () => {
    expect(
      Object.keys(info())
        .filter((key) => key.endsWith('UsageDescription'))
        .sort(),
    ).toEqual(PROMPTS);
    expect(info().NSLocationDefaultAccuracyReduced).toBe(true);
  });

  test('gives its own reason for each question in every language', () => {
    const reasons = LANGUAGES.map((language) => {
      const strings = read(`ios/Porch/Supporting/${language}.lproj/InfoPlist.strings`);
      const entries = strings.split('\n').map((line) => /^(\w+) = "([^"]+)";$/.exec(line).slice(1));
      return Object.fromEntries(entries);
    });
    expect(info()).toMatchObject(reasons[0]);
    for (const key of PROMPTS) {
      expect(new Set(reasons.map((inLanguage) => inLanguage[key].trim())).size).toBe(
        LANGUAGES.length,
      );
    }
  });

  test('is entitled to the group that it shares with its widget, and not to push or iCloud', () => {
    const group = {
      'com.apple.security.application-groups': [info().ExpoWidgetsAppGroupIdentifier],
    };
    expect(readPlist('ios/Porch/Porch.entitlements')).toEqual(group);
    expect(readPlist('ios/ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements')).toEqual(group);
    expect(info().UIBackgroundModes).not.toContain('remote-notification');
    expect(readPlist('ios/Porch/Supporting/Expo.plist').EXUpdatesEnabled).toBe(false);
  });

  test('shows its folders to neither the Files app nor iCloud backup, from before React starts', () => {
    expect(info()).not.toHaveProperty('UIFileSharingEnabled');
    expect(info().LSSupportsOpeningDocumentsInPlace).toBe(false);
    expect(info().CFBundleDocumentTypes[0].LSItemContentTypes).toContain('public.json');
    const delegate = read('ios/Porch/AppDelegate.swift');
    expect(delegate).toMatch(
      /didFinishLaunchingWithOptions[^}]*Privacy\.shared\.start\(\)[^}]*ExpoReactNativeFactory\(/,
    );
    expect(delegate).toMatch(
      /final class Privacy[^]*"SQLite", "porch"[^]*isExcludedFromBackup = true/,
    );
  });

  test('runs as a scene, whose notices cover it in the app switcher', () => {
    expect(info().UIApplicationSceneManifest.UIApplicationSupportsMultipleScenes).toBe(false);
    expect(read('ios/Porch/AppDelegate.swift')).toContain('UIScene.willDeactivateNotification');
    expect(readdirSync(join(folder, 'ios/Porch/Images.xcassets'))).toContain(
      'SplashScreenBackground.colorset',
    );
  });

  test('has a widget target with the home-screen widget, the lock-screen one and the activity', () => {
    expect(read('ios/Porch.xcodeproj/project.pbxproj')).toContain('app.porch.notebook.widgets');
    expect(read(`ios/ExpoWidgetsTarget/${WIDGET_NAMES.widget}.swift`)).toContain(
      '[.systemSmall, .systemMedium, .accessoryRectangular]',
    );
    expect(read('ios/ExpoWidgetsTarget/index.swift')).toContain('WidgetLiveActivity()');
    expect(info().NSSupportsLiveActivities).toBe(true);
  });

  test('gives the widget gallery the placeholder', () => {
    const widget = read(`ios/ExpoWidgetsTarget/${WIDGET_NAMES.widget}.swift`);
    expect(widget).toMatch(/provider: GalleryProvider\([^]*struct GalleryProvider[^]*isPreview/);
  });

  test('declares its build number, encryption and privacy, for the app and the widget', () => {
    expect(info().ITSAppUsesNonExemptEncryption).toBe(false);
    const project = IOSConfig.XcodeUtils.getPbxproj(folder);
    for (const name of ['Porch', 'ExpoWidgetsTarget']) {
      expect(readPlist(`ios/${name}/Info.plist`).CFBundleVersion).toBe(String(BUILD_NUMBER));
      expect(read(`ios/${name}/PrivacyInfo.xcprivacy`)).toContain('1C8F.1');
      const [target] = IOSConfig.Target.findNativeTargetByName(project, name);
      const resources = project.pbxResourcesBuildPhaseObj(target).files;
      expect(resources.filter(({ comment }) => comment.startsWith('PrivacyInfo'))).toHaveLength(1);
    }
  });

  test('may run the weekly backup in the background', () => {
    expect(info().UIBackgroundModes).toContain('processing');
    expect(info().BGTaskSchedulerPermittedIdentifiers).toHaveLength(1);
  });
});
