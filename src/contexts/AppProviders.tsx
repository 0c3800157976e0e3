import { useLayoutEffect, useMemo, useState, type PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { createI18n } from '../i18n/createI18n';
import { AppContext, type AppDependencies } from './AppContext';
import { QueryProvider } from './QueryProvider';
import { ThemeProvider } from './ThemeContext';

export function AppProviders({ platform, services, children }: PropsWithChildren<AppDependencies>) {
  const dependencies = useMemo(() => ({ platform, services }), [platform, services]);
  const language = useStore(services.settings.store, (settings) => settings.language);
  const [i18n] = useState(() => createI18n(language));

  useLayoutEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
    platform.htmlDocument?.setLanguage(language);
  }, [i18n, language, platform]);

  return (
    <AppContext value={dependencies}>
      <I18nextProvider i18n={i18n}>
        <ThemeProvider language={language}>
          <QueryProvider>
            <GestureHandlerRootView>{children}</GestureHandlerRootView>
          </QueryProvider>
        </ThemeProvider>
      </I18nextProvider>
    </AppContext>
  );
}
