import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageScreen } from '@/components/common/MessageScreen';
import { useSettingsStore } from '@/stores/settingsStore';

export default function NotFoundRoute(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const lastTab = useSettingsStore((settings) => settings.lastTab);
  return (
    <MessageScreen
      icon="link-variant-off"
      title={t('common.notFound.title')}
      message={t('common.notFound.message')}
      actionLabel={t('common.notFound.action')}
      onAction={() => router.dismissTo(`/${lastTab}`)}
    />
  );
}
