import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { ThemeProvider as PaperThemeProvider, useTheme } from 'react-native-paper';

import type { AccentName } from '@/theme/colors';
import { createTheme } from '@/theme/theme';

interface AccentProviderProps extends PropsWithChildren {
  accentName: AccentName;
}

export function AccentProvider({ accentName, children }: AccentProviderProps): ReactElement {
  const { dark: isDark } = useTheme();
  const theme = useMemo(() => createTheme(isDark ? 'dark' : 'light', accentName), [isDark, accentName]);
  return <PaperThemeProvider theme={theme}>{children}</PaperThemeProvider>;
}
