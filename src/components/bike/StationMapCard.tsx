import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MapPreviewCard, useMapPreviewSize } from '@/components/map/MapPreviewCard';
import type { BikeResource } from '@/domain/bikeStations';
import type { Coordinates } from '@/domain/geo';
import { fitCamera } from '@/domain/mapCamera';
import type { BikeStation } from '@/types/models';

import { ResourceSwitch, StationMap } from './StationMap';

const MARKER_PADDING = 26;

interface StationMapCardProps {
  station: BikeStation;
  /** The stations to show with `station`. */
  stations: BikeStation[];
  /** Null when the rider is too far away to keep in view. */
  riderPosition: Coordinates | null;
  isStale: boolean;
}

export function StationMapCard(props: StationMapCardProps): ReactElement {
  const { station, stations, riderPosition, isStale } = props;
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
          camera={fitCamera([station, ...stations, riderPosition ?? station], size, MARKER_PADDING)}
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
