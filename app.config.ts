// Lets this file import TypeScript modules.
import 'tsx/cjs';

import type { ConfigContext, ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { readBuildEnvironment } from './plugins/buildEnvironment';
import { getWidgetStrings } from './plugins/withAndroidWidgets';
import { ACCENT_COLORS } from './src/theme/colors';
import { APP_GROUP } from './src/widgets/appGroup';

const APPLICATION_ID = 'app.cierzo';
/** Increment for every upload to a store. */
const BUILD_NUMBER = 1;

const LOCATION_PERMISSION_TEXT = {
  en: 'Cierzo opens on your nearest stop and works out the walk. Your exact position stays on your phone.',
  es: 'Cierzo se abre en tu parada más cercana y calcula si llegas andando. Tu posición exacta no sale del móvil.',
};

const PRIVACY_MANIFEST: NonNullable<ExpoConfig['ios']>['privacyManifests'] = {
  NSPrivacyTracking: false,
  NSPrivacyTrackingDomains: [],
  // Feedback is all that the server stores: the messages, and the random id that groups them.
  NSPrivacyCollectedDataTypes: ['CustomerSupport', 'DeviceID'].map((dataType) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
    NSPrivacyCollectedDataTypeLinked: true,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  })),
  // The app's own defaults (CA92.1) and the app group's (1C8F.1). `pod install` adds the libraries' reasons.
  NSPrivacyAccessedAPITypes: [
    {
      NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
      NSPrivacyAccessedAPITypeReasons: ['CA92.1', '1C8F.1'],
    },
  ],
};

export default function createConfig({ config: baseConfig }: ConfigContext): ExpoConfig {
  const { APPLE_TEAM_ID, GOOGLE_MAPS_API_KEY } = readBuildEnvironment(process.env);

  return {
    ...baseConfig,
    name: 'Cierzo',
    slug: 'cierzo',
    version,
    scheme: 'app',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    locales: Object.fromEntries(
      (['en', 'es'] as const).map((language) => [
        language,
        {
          ios: { NSLocationWhenInUseUsageDescription: LOCATION_PERMISSION_TEXT[language] },
          android: getWidgetStrings(language),
        },
      ]),
    ),
    ios: {
      bundleIdentifier: APPLICATION_ID,
      buildNumber: String(BUILD_NUMBER),
      appleTeamId: APPLE_TEAM_ID,
      config: { usesNonExemptEncryption: false },
      entitlements: { 'com.apple.security.application-groups': [APP_GROUP] },
      privacyManifests: PRIVACY_MANIFEST,
    },
    android: {
      package: APPLICATION_ID,
      versionCode: BUILD_NUMBER,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-foreground.png',
        backgroundImage: './assets/adaptive-background.png',
        monochromeImage: './assets/adaptive-foreground.png',
      },
      // Requested by the template or by libraries, for features that the app does not use.
      blockedPermissions: [
        'android.permission.ACCESS_WIFI_STATE',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.WRITE_EXTERNAL_STORAGE',
      ],
    },
    experiments: { reactCompiler: true },
    plugins: [
      ['expo-router', { root: './src/app' }],
      'expo-font',
      [
        'expo-splash-screen',
        {
          image: './assets/splash.png',
          imageWidth: 180,
          backgroundColor: ACCENT_COLORS.brand.light.accent,
          dark: { image: './assets/splash.png', backgroundColor: ACCENT_COLORS.brand.dark.gradient[1] },
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission: LOCATION_PERMISSION_TEXT.en,
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          locationFullAccuracyPermission: false,
          motionUsagePermission: false,
        },
      ],
      ['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_API_KEY }],
      '@bacons/apple-targets',
      './plugins/withAndroidWidgets',
      './plugins/withoutAndroidBackup',
    ],
  };
}
