import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

import { WelcomeScreen } from '@/components/welcome/WelcomeScreen';
import { WidgetSync } from '@/components/widgets/WidgetSync';
import { useAppLifecycle } from '@/hooks/useAppLifecycle';
import { useConnectivityTracking } from '@/hooks/useConnectivityTracking';
import { useFeedbackSync } from '@/hooks/useFeedbackSync';
import { useLocationTracking } from '@/hooks/useLocationTracking';
import { useNetwork } from '@/hooks/useNetwork';
import { useStorageAlert } from '@/hooks/useStorageAlert';
import { useSettingsStore } from '@/stores/settingsStore';

import { ToastHost } from './ToastHost';

/** The root navigator, and the work that runs whichever screen is visible. */
export function AppShell(): ReactElement {
  const hasCompletedOnboarding = useSettingsStore((settings) => settings.hasCompletedOnboarding);
  useAppLifecycle();
  useConnectivityTracking();
  useLocationTracking();
  useStorageAlert();
  useFeedbackSync();
  // Downloads the stops while the rider reads the welcome screen.
  useNetwork();

  return (
    <>
      <StatusBar style="light" />
      {hasCompletedOnboarding ? <Stack screenOptions={{ headerShown: false }} /> : <WelcomeScreen />}
      {hasCompletedOnboarding && <WidgetSync />}
      <ToastHost />
    </>
  );
}
