import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import plist from '@expo/plist';
import {
  type ConfigPlugin,
  IOSConfig,
  withDangerousMod,
  withXcodeProject,
} from 'expo/config-plugins';

import { WIDGET_NAMES } from '@/constants/widgets';

import { readNative, replaceOnce } from './native-source';
import { PRIVACY_MANIFEST } from './stores';

// Changes to the widget target that expo-widgets generates anew at each prebuild.

const TARGET = 'ExpoWidgetsTarget';
const MANIFEST_NAME = 'PrivacyInfo.xcprivacy';

const withWidgetFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'ios',
    (mod) => {
      const folder = join(mod.modRequest.platformProjectRoot, TARGET);
      const widget = join(folder, `${WIDGET_NAMES.widget}.swift`);
      const source = replaceOnce(
        readFileSync(widget, 'utf8'),
        'provider: WidgetsTimelineProvider(',
        'provider: GalleryProvider(',
      );
      writeFileSync(widget, `${source}\n\n${readNative('GalleryProvider.swift')}`);
      writeFileSync(join(folder, MANIFEST_NAME), plist.build(PRIVACY_MANIFEST));
      return mod;
    },
  ]);

/** The widget is a bundle of its own that reads the app group, so it needs its own manifest. */
const withManifestInTarget: ConfigPlugin = (config) =>
  withXcodeProject(config, (mod) => {
    const project = mod.modResults;
    const [targetUuid, target] = IOSConfig.Target.findNativeTargetByName(project, TARGET);
    const phases: { comment?: string }[] = target.buildPhases;
    if (phases.some(({ comment }) => comment === 'Resources')) return mod;
    project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', targetUuid);
    IOSConfig.XcodeUtils.addResourceFileToGroup({
      project,
      targetUuid,
      groupName: TARGET,
      filepath: MANIFEST_NAME,
      isBuildFile: true,
    });
    return mod;
  });

export const withIosWidget: ConfigPlugin = (config) =>
  withManifestInTarget(withWidgetFiles(config));
