import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { ServicesContext } from '@/providers/ServicesContext';
import type { Services } from '@/services/types';

// `StartupProvider` hides the splash screen when the stored data and the fonts are loaded.
void preventAutoHideAsync();

const routes = require.context('./app');

interface RootProps {
  services: Services;
}

export function Root({ services }: RootProps): ReactElement {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
}
