import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '@/components/common/PillButton';

export function AllLinesButton(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <PillButton
      icon="sign-direction"
      label={t('bus.allLines')}
      onPress={() => router.navigate('/bus/lines')}
    />
  );
}
