import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StationMapScreen } from '@/components/bike/StationMapScreen';
import { StationsPlaceholder } from '@/components/bike/StationsPlaceholder';
import { CardScrollView, StackScreen } from '@/components/common/StackScreen';
import { useBikeStations } from '@/hooks/useBikeStations';

export default function BikeMapRoute(): ReactElement {
  const { t } = useTranslation();
  const { stationId, resource } = useLocalSearchParams<{ stationId?: string; resource?: string }>();
  const feed = useBikeStations();
  if (feed.data) {
    return (
      <StationMapScreen
        stations={feed.data.stations}
        feed={feed}
        initialStationId={stationId}
        initialResource={resource === 'docks' ? 'docks' : 'bikes'}
      />
    );
  }
  return (
    <StackScreen title={t('bike.mapTitle')}>
      <CardScrollView>
        <StationsPlaceholder feed={feed} layout="list" />
      </CardScrollView>
    </StackScreen>
  );
}
