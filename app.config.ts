import type { ExpoConfig } from 'expo/config';

import permissionPrompts from './assets/permissionPrompts.json';
import { version } from './package.json';

const APPLICATION_ID = 'app.hotalumi';
const DARK_BACKGROUND = '#0D1117';
const LIGHT_BACKGROUND = '#FAFAFA';

const config: ExpoConfig = {
  name: 'Hotalumi',
  slug: 'hotalumi',
  scheme: 'hotalumi',
  version,
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: permissionPrompts,
  experiments: { typedRoutes: true },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { ...permissionPrompts.en.ios, CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: DARK_BACKGROUND,
    },
    permissions: [
      'android.permission.CAMERA',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.ACCESS_NOTIFICATION_POLICY',
    ],
    // Blocking also removes a permission that a library's manifest adds during the Gradle build.
    blockedPermissions: [
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_EXACT_ALARM',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    'expo-router',
    // Also keeps the Activity, and with it the camera, through a change of the system language.
    ['expo-localization', { supportsRTL: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 180,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { image: './assets/splash-icon.png', backgroundColor: DARK_BACKGROUND },
      },
    ],
    [
      'expo-build-properties',
      {
        // The face detector requires API level 26.
        android: { minSdkVersion: 26 },
        // An app built with Xcode 27 aborts at launch without the scene life cycle.
        ios: { enableSceneSupport: true },
      },
    ],
    [
      'react-native-notify-kit',
      {
        android: {
          foregroundService: { types: ['camera'] },
          icons: [
            { name: 'notification_icon', path: './assets/notification-icon.png', type: 'small' },
          ],
        },
      },
    ],
    // The defaults add background audio and download codec binaries during the build.
    [
      'react-native-audio-api',
      {
        iosBackgroundMode: false,
        androidForegroundService: false,
        androidPermissions: [],
        disableFFmpeg: true,
        disableStaticExternalLibs: true,
      },
    ],
    './plugins/withAndroidPrivacy.ts',
    [
      './plugins/withGradleValues.ts',
      {
        // An upper bound, not an allocation. The default of 6 MB holds under a year of long days.
        AsyncStorage_db_size_in_MB: '512',
        // Twice the template's limits, as a margin for the camera, ML Kit and audio libraries.
        'org.gradle.jvmargs': '-Xmx4096m -XX:MaxMetaspaceSize=1024m',
      },
    ],
  ],
};

export default config;
