import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppShell } from '@/components/common/AppShell';
import { LanguageProvider } from '@/providers/LanguageProvider';
import { StartupProvider } from '@/providers/StartupProvider';
import { ThemeProvider } from '@/providers/ThemeProvider';

export { CrashScreen as ErrorBoundary } from '@/components/common/CrashScreen';

export default function RootLayout(): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StartupProvider>
          <LanguageProvider>
            <ThemeProvider>
              <AppShell />
            </ThemeProvider>
          </LanguageProvider>
        </StartupProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
