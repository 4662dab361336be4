import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MapPreviewCard, useMapPreviewSize } from '@/components/map/MapPreviewCard';
import type { BikeResource } from '@/domain/bikeStations';
import type { Coordinates } from '@/domain/geo';
import { fitCamera } from '@/domain/mapCamera';
import type { BikeStation } from '@/types/models';

import { ResourceSwitch, StationMap } from './StationMap';

const MARKER_PADDING = 30;

interface StationMapCardProps {
  station: BikeStation;
  stations: BikeStation[];
  /** The points that must be in view besides `station`. */
  surroundings: Coordinates[];
  isStale: boolean;
}

export function StationMapCard(props: StationMapCardProps): ReactElement {
  const { station, stations, surroundings, isStale } = props;
  const { t } = useTranslation();
  const router = useRouter();
  const size = useMapPreviewSize();
  const [resource, setResource] = useState<BikeResource>('bikes');
  return (
    <>
      <MapPreviewCard
        label={t('bike.openMap')}
        onPress={() =>
          router.navigate({ pathname: '/bike/map', params: { stationId: station.id, resource } })
        }
      >
        <StationMap
          camera={fitCamera([station, ...surroundings], size, MARKER_PADDING)}
          size={size}
          stations={stations}
          selectedStation={station}
          resource={resource}
          isStale={isStale}
        />
      </MapPreviewCard>
      <ResourceSwitch resource={resource} onChange={setResource} />
    </>
  );
}
