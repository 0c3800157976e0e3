import type { ExpoConfig } from 'expo/config';

const DARK_BACKGROUND = '#0D1117';
const LIGHT_BACKGROUND = '#FAFAFA';
const APPLICATION_ID = 'app.hotalumi';

const config: ExpoConfig = {
  name: 'Hotalumi',
  slug: 'hotalumi',
  scheme: 'hotalumi',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  experiments: { typedRoutes: true },
  ios: { bundleIdentifier: APPLICATION_ID },
  android: { package: APPLICATION_ID },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    'expo-router',
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 180,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { image: './assets/splash-icon.png', backgroundColor: DARK_BACKGROUND },
      },
    ],
  ],
};

export default config;
