import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NetworkPlaceholder } from '@/components/common/NetworkPlaceholder';
import { CardScrollView, StackScreen } from '@/components/common/StackScreen';
import { BusMapScreen } from '@/components/map/BusMapScreen';
import { useNetwork } from '@/hooks/useNetwork';

export default function BusMapRoute(): ReactElement {
  const { t } = useTranslation();
  const { lineId, poleId } = useLocalSearchParams<{ lineId?: string; poleId?: string }>();
  const { data: network } = useNetwork();
  if (network) {
    return (
      <BusMapScreen
        // The parameters decide the initial filter and camera.
        key={`${lineId}:${poleId}`}
        lines={network.busLines}
        poles={network.busPoles}
        lineId={lineId}
        poleId={poleId}
      />
    );
  }
  return (
    <StackScreen title={t('map.busTitle')}>
      <CardScrollView>
        <NetworkPlaceholder />
      </CardScrollView>
    </StackScreen>
  );
}
