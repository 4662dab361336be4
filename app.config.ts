import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'app.cierzo';

const config: ExpoConfig = {
  name: 'Cierzo',
  slug: 'cierzo',
  version,
  scheme: 'app',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APPLICATION_ID },
  android: { package: APPLICATION_ID },
  experiments: { reactCompiler: true },
  plugins: [
    ['expo-router', { root: './src/app' }],
    'expo-font',
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Cierzo opens on your nearest stop and works out the walk. Your exact position stays on your phone.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
  ],
};

export default config;
