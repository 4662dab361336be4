import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';

export function SettingsButton(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <IconButton
      icon="cog-outline"
      label={t('common.settings')}
      onPress={() => router.navigate('/settings')}
    />
  );
}
