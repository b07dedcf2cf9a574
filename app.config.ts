import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const ID = 'app.porch.notebook';

const config: ExpoConfig = {
  name: 'Porch',
  slug: 'porch',
  version,
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: { bundleIdentifier: ID, supportsTablet: true },
  android: {
    package: ID,
    adaptiveIcon: {
      foregroundImage: './assets/images/icon-foreground.png',
      monochromeImage: './assets/images/icon-foreground.png',
      backgroundColor: '#6D28D9',
    },
  },
  web: { output: 'single', favicon: './assets/images/favicon.png' },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash.png',
        imageWidth: 140,
        backgroundColor: '#C4B5FD',
        dark: { backgroundColor: '#1E1B4B' },
      },
    ],
  ],
  experiments: { reactCompiler: true },
};

export default config;
