import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { useEffect, useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { useSettingsStore } from '@/stores/settingsStore';
import { createTheme } from '@/theme/theme';

import { useServices } from './ServicesContext';

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const setting = useSettingsStore((settings) => settings.theme);
  const scheme = setting === 'system' ? systemScheme : setting;

  const { setNativeTheme } = useServices();
  useEffect(() => setNativeTheme(setting), [setNativeTheme, setting]);

  const theme = useMemo(() => createTheme(scheme, 'brand'), [scheme]);
  const navigationTheme = useMemo(() => {
    const base = theme.dark ? DarkTheme : DefaultTheme;
    const { background, card, divider } = theme.tokens;
    return { ...base, colors: { ...base.colors, background, card, border: divider } };
  }, [theme]);

  return (
    <PaperProvider theme={theme}>
      <NavigationThemeProvider value={navigationTheme}>{children}</NavigationThemeProvider>
    </PaperProvider>
  );
}
