import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';

import { getI18n, resolveLanguage } from '@/i18n/i18n';
import { ThemeProvider } from '@/providers/ThemeProvider';
import { removeStoredQueries } from '@/services/queryClient';
import { useSettingsStore } from '@/stores/settingsStore';

import { MessageScreen } from './MessageScreen';

/** Replaces the root layout, and so its providers, when rendering throws. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = getI18n(useSettingsStore((settings) => resolveLanguage(settings.language)));
  useEffect(() => hideSplashScreen(), []);
  return (
    <ThemeProvider>
      <MessageScreen
        icon="weather-windy"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        actionLabel={t('common.crash.action')}
        // A cached response that caused the error would cause it again.
        onAction={() => void removeStoredQueries().then(retry)}
      />
    </ThemeProvider>
  );
}
