import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { useEffect, useState, type ReactElement } from 'react';

import { Root } from '@/root';
import type { Services } from '@/services/types';

import { useDevSettings } from './devStore';
import { DevPanel } from './panel/DevPanel';
import { createStubServices } from './stubServices';

async function loadServices(): Promise<Services> {
  await useDevSettings.persist.rehydrate();
  return createStubServices();
}

function DevApp(): ReactElement | null {
  const [services, setServices] = useState<Services>();
  // The app reads the location permission at launch and on resume, so a change to it remounts the app.
  const [launchCount, setLaunchCount] = useState(0);
  useEffect(() => {
    void loadServices().then(setServices);
  }, []);

  if (!services) return null;
  return (
    <>
      <Root key={launchCount} services={services} />
      <DevPanel onRelaunch={() => setLaunchCount(launchCount + 1)} />
    </>
  );
}

registerRootComponent(DevApp);
