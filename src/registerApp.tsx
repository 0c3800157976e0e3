import Ionicons from '@expo/vector-icons/Ionicons';
import { registerRootComponent } from 'expo';
import { loadAsync as loadFonts } from 'expo-font';
import { getLocales } from 'expo-localization';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { Fragment, useEffect, useState, type ComponentType, type PropsWithChildren } from 'react';

import { AppProviders } from './contexts/AppProviders';
import { FONT_ASSETS } from './design/typography';
import { getNotificationText } from './i18n/getNotificationText';
import { selectLanguage } from './i18n/languages';
import type { AppPlatform } from './ports/platform';
import type { AppServices } from './services/appServices';
import { createAppServices } from './services/createAppServices';

/**
 * Starts the app on `platform`. The services are created once, outside React, so a session
 * outlives the component tree, which Android unmounts with its Activity.
 */
export function registerApp(
  platform: AppPlatform,
  Wrapper: ComponentType<PropsWithChildren> = Fragment,
): void {
  void SplashScreen.preventAutoHideAsync();
  const routes = require.context('../app');
  const deviceLanguage = selectLanguage(getLocales());
  const startup = Promise.all([
    createAppServices(platform, { deviceLanguage, getNotificationText }),
    // The system font replaces a font that fails to load.
    loadFonts({ ...FONT_ASSETS, ...Ionicons.font }).catch(console.warn),
  ]);

  function App() {
    const [services, setServices] = useState<AppServices>();
    useEffect(() => {
      if (services) SplashScreen.hide();
      else void startup.then(([createdServices]) => setServices(createdServices));
    }, [services]);

    return (
      <Wrapper>
        {services && (
          <AppProviders platform={platform} services={services}>
            <ExpoRoot context={routes} />
          </AppProviders>
        )}
      </Wrapper>
    );
  }

  registerRootComponent(App);
}
