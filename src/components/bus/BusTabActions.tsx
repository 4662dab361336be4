import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/common/IconButton';

/** Search, map and the settings button of every tab. */
export const BUS_ACTION_COUNT = 3;

interface BusTabActionsProps {
  /** The map opens on this pole. */
  poleId?: string;
}

export function BusTabActions({ poleId }: BusTabActionsProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <>
      <IconButton icon="magnify" label={t('search.open')} onPress={() => router.navigate('/bus/search')} />
      <IconButton
        icon="map-outline"
        label={t('bus.map')}
        onPress={() => router.navigate({ pathname: '/bus/map', params: { poleId } })}
      />
    </>
  );
}
