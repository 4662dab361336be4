import type { PropsWithChildren, ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';

import { getI18n, resolveLanguage } from '@/i18n/i18n';
import { useSettingsStore } from '@/stores/settingsStore';

export function LanguageProvider({ children }: PropsWithChildren): ReactElement {
  const language = useSettingsStore((settings) => resolveLanguage(settings.language));
  return <I18nextProvider i18n={getI18n(language)}>{children}</I18nextProvider>;
}
