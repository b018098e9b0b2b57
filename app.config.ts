// Expo compiles only this file; tsx compiles the TypeScript modules that it imports.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { COLORS } from './constants/theme';
import { common, system } from './locales/en';
import { version } from './package.json';
import { parseBuildEnvironment } from './plugins/buildEnvironment';
import { NATIVE_LOCALES } from './plugins/nativeLocales';
import { PRIVACY_MANIFEST } from './plugins/privacyManifest';

type Plugins = NonNullable<ExpoConfig['plugins']>;

const LIBRARY_PLUGINS: Plugins = [
  '@bacons/apple-targets',
  'expo-apple-authentication',
  [
    '@react-native-community/datetimepicker',
    {
      android: {
        // The plugin gives the dialog a light theme in dark mode too.
        datePicker: { colorAccent: { light: COLORS.light.primary } },
      },
    },
  ],
  // The App Store requires the photos text of any app that links PhotoKit. Vitrine never prompts.
  ['expo-image-picker', { ...system, microphonePermission: false }],
  ['expo-localization', { supportedLocales: Object.keys(NATIVE_LOCALES), supportsRTL: false }],
  [
    'expo-notifications',
    { icon: './assets/images/notification-icon.png', color: COLORS.light.primary },
  ],
  ['expo-secure-store', { faceIDPermission: false }],
  [
    'expo-splash-screen',
    {
      image: './assets/images/splash-icon.png',
      imageWidth: 160,
      backgroundColor: COLORS.light.background,
      dark: {
        image: './assets/images/splash-icon-dark.png',
        backgroundColor: COLORS.dark.background,
      },
    },
  ],
];

function listGooglePlugins(iosClientId: string | undefined): Plugins {
  if (!iosClientId) return [];
  const iosUrlScheme = iosClientId.split('.').reverse().join('.');
  return [['@react-native-google-signin/google-signin', { iosUrlScheme }]];
}

export default function createAppConfig(): ExpoConfig {
  const environment = parseBuildEnvironment(process.env);
  return {
    name: common.appName,
    slug: 'vitrine',
    scheme: 'vitrine',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/images/icon.png',
    primaryColor: COLORS.light.primary,
    backgroundColor: COLORS.light.background,
    locales: NATIVE_LOCALES,
    ios: {
      bundleIdentifier: environment.APP_IDENTIFIER,
      buildNumber: String(environment.APP_BUILD_NUMBER),
      appleTeamId: environment.APPLE_TEAM_ID,
      usesAppleSignIn: true,
      config: { usesNonExemptEncryption: false },
      privacyManifests: PRIVACY_MANIFEST,
    },
    android: {
      package: environment.APP_IDENTIFIER,
      versionCode: environment.APP_BUILD_NUMBER,
      adaptiveIcon: {
        foregroundImage: './assets/images/adaptive-icon-foreground.png',
        backgroundImage: './assets/images/adaptive-icon-background.png',
        monochromeImage: './assets/images/adaptive-icon-monochrome.png',
      },
      // WRITE_EXTERNAL_STORAGE stays, because the camera needs it before Android 10.
      blockedPermissions: [
        'android.permission.ACCESS_WIFI_STATE',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.USE_BIOMETRIC',
        'android.permission.USE_FINGERPRINT',
        'com.google.android.c2dm.permission.RECEIVE',
      ],
    },
    plugins: [
      './plugins/withoutPushEntitlement.ts',
      './plugins/withAndroidWidgets.ts',
      './plugins/withIosWidgetAssets.ts',
      './plugins/withIncomingShares.ts',
      './plugins/withRestoredTaskIntents.ts',
      ...LIBRARY_PLUGINS,
      ...listGooglePlugins(environment.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID),
    ],
  };
}
