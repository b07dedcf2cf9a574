import type { ExpoConfig } from 'expo/config';

/** Most apps' own endings, such as `.prism` and `.age`, reach Android as `octet-stream`. */
const ANDROID_TYPES = ['json', 'zip', 'x-zip-compressed', 'gzip', 'x-gzip', 'octet-stream'];
const IOS_TYPES = ['public.json', 'public.zip-archive', 'org.gnu.gnu-zip-archive'];
/** Endings that iOS knows no type for, unless their app is installed. */
const OTHER_ENDINGS = ['age', 'ampar', 'ampdb', 'openplural', 'our', 'prism'];

/** Offers the app under "Open with" for the kinds of file that it imports. */
export function withOpenWith(config: ExpoConfig): ExpoConfig {
  const otherType = `${config.ios?.bundleIdentifier}.importable`;
  const infoPlist = {
    ...config.ios?.infoPlist,
    // iOS then hands over a copy, and the original is never touched.
    LSSupportsOpeningDocumentsInPlace: false,
    CFBundleDocumentTypes: [
      {
        CFBundleTypeName: 'Export',
        CFBundleTypeRole: 'Viewer',
        LSHandlerRank: 'Alternate',
        LSItemContentTypes: [...IOS_TYPES, otherType],
      },
    ],
    UTImportedTypeDeclarations: [
      {
        UTTypeIdentifier: otherType,
        UTTypeConformsTo: ['public.data'],
        UTTypeTagSpecification: { 'public.filename-extension': OTHER_ENDINGS },
      },
    ],
  };
  // Not BROWSABLE, so that no web page can start the app.
  const intentFilters = [
    ...(config.android?.intentFilters ?? []),
    {
      action: 'VIEW',
      category: ['DEFAULT'],
      data: ANDROID_TYPES.map((type) => ({ scheme: 'content', mimeType: `application/${type}` })),
    },
  ];
  return {
    ...config,
    ios: { ...config.ios, infoPlist },
    android: { ...config.android, intentFilters },
  };
}
