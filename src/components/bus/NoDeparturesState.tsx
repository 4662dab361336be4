import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { PillButton } from '@/components/common/PillButton';

/** For a pole at which every line ends. */
export function NoDeparturesState(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <EmptyState icon="bus-stop" title={t('bus.noDepartures.title')} message={t('bus.noDepartures.message')}>
      <PillButton label={t('location.choose.bus')} onPress={() => router.navigate('/bus/search')} />
    </EmptyState>
  );
}
