import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';

import { createQueryClient, restoreQueries } from '@/services/queryClient';
import { updateClock } from '@/stores/clockStore';
import { hydrateStores } from '@/stores/persistedStores';
import { resumeSelection } from '@/stores/selectionStore';
import { FONT_ASSETS } from '@/theme/typography';

/** Holds the splash screen until the first frame can show the rider's settings and cached figures. */
export function StartupProvider({ children }: PropsWithChildren): ReactElement | null {
  const [queryClient] = useState(createQueryClient);
  const [isRestored, setIsRestored] = useState(false);
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...MaterialCommunityIcons.font });
  const isReady = isRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void Promise.all([hydrateStores(), restoreQueries(queryClient)]).then(() => {
      updateClock();
      resumeSelection();
      setIsRestored(true);
    });
  }, [queryClient]);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  return isReady ? <QueryClientProvider client={queryClient}>{children}</QueryClientProvider> : null;
}
