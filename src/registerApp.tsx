import Ionicons from '@expo/vector-icons/Ionicons';
import { once } from 'es-toolkit/function';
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
import { createErrorLogger } from './services/errorLogger';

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
  // Deferred to the first mount, because Android also runs the entry for a notification event.
  const startServices = once(async () => {
    const deviceLanguage = selectLanguage(getLocales());
    const [services] = await Promise.all([
      createAppServices(platform, { deviceLanguage, getNotificationText }),
      // The system font replaces a font that fails to load.
      loadFonts({ ...FONT_ASSETS, ...Ionicons.font }).catch(createErrorLogger('loadFonts')),
    ]);
    return services;
  });

  function App() {
    const [services, setServices] = useState<AppServices>();
    useEffect(() => {
      if (services) SplashScreen.hide();
      else void startServices().then(setServices);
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
