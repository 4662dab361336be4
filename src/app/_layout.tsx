import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { AppShell } from '@/components/common/AppShell';
import { LanguageProvider } from '@/providers/LanguageProvider';
import { StartupProvider } from '@/providers/StartupProvider';
import { ThemeProvider } from '@/providers/ThemeProvider';

export { CrashScreen as ErrorBoundary } from '@/components/common/CrashScreen';

export default function RootLayout(): ReactElement {
  return (
    <GestureHandlerRootView>
      <StartupProvider>
        <LanguageProvider>
          <ThemeProvider>
            <AppShell />
          </ThemeProvider>
        </LanguageProvider>
      </StartupProvider>
    </GestureHandlerRootView>
  );
}
