import { mapValues } from 'es-toolkit/object';
import { createContext, use, useMemo, type PropsWithChildren } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { COLORS, type Colors, type ColorScheme } from '../design/theme';
import { createTextStyles } from '../design/typography';
import type { Language } from '../domain/records';

function createTheme(scheme: ColorScheme, language: Language) {
  return { scheme, colors: COLORS[scheme], textStyles: createTextStyles(language) };
}

const ThemeContext = createContext(createTheme('light', 'en'));

export function ThemeProvider({ language, children }: PropsWithChildren<{ language: Language }>) {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = useMemo(() => createTheme(scheme, language), [scheme, language]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme() {
  return use(ThemeContext);
}

/** Builds one style sheet per colour scheme, and returns a hook that selects the current one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  getStyles: (colors: Colors) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
) {
  const styleSheets = mapValues(COLORS, (colors) => StyleSheet.create<Styles>(getStyles(colors)));
  return function useStyles(): Styles {
    return styleSheets[useTheme().scheme];
  };
}
