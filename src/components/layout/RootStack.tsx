import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '../../contexts/ThemeContext';

export function RootStack() {
  const { scheme, colors } = useTheme();
  const animation = useReducedMotion() ? 'none' : 'default';
  // The navigator's own background shows during transitions and rotation.
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [scheme, colors],
  );
  return (
    <ThemeProvider value={navigationTheme}>
      <StatusBar style="auto" />
      <Stack screenOptions={{ headerShown: false, animation }} />
    </ThemeProvider>
  );
}
