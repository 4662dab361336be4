import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { useSettingsStore } from '@/stores/settingsStore';

export default function LaunchRoute(): ReactElement {
  const lastTab = useSettingsStore((settings) => settings.lastTab);
  return <Redirect href={`/${lastTab}`} />;
}
