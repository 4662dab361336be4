import { useCallback, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/common/SegmentedControl';
import { ClusteredMap, type MapViewport, type MarkerDescription } from '@/components/map/ClusteredMap';
import { BIKE_RESOURCES, getAvailableCount, isActiveStation, type BikeResource } from '@/domain/bikeStations';
import { formatAmount } from '@/i18n/formatStations';
import { MARKER_COLORS } from '@/theme/mapColors';
import type { BikeStation } from '@/types/models';

/** Stations are about 250 m apart, so from this zoom their markers rarely overlap. */
const STATION_ZOOM = 14;

interface StationMapProps extends MapViewport {
  stations: BikeStation[];
  selectedStation: BikeStation | undefined;
  resource: BikeResource;
  isStale: boolean;
  onStationPress?: (station: BikeStation) => void;
}

/** The active stations, each with its count of `resource`. A cluster shows the sum of its stations. */
export function StationMap(props: StationMapProps): ReactElement {
  const { stations, selectedStation, resource, isStale, onStationPress, ...viewport } = props;
  const { t } = useTranslation();
  const activeStations = useMemo(() => stations.filter(isActiveStation), [stations]);

  const describeStation = useCallback(
    (station: BikeStation): MarkerDescription => {
      if (!isActiveStation(station)) {
        const label = `${station.name}, ${t('bike.outOfService')}`;
        return { shape: 'count', color: MARKER_COLORS.muted, text: '–', label };
      }
      const count = getAvailableCount(station, resource);
      const liveColor = count === 0 ? MARKER_COLORS.empty : MARKER_COLORS.available;
      return {
        shape: 'count',
        color: isStale ? MARKER_COLORS.muted : liveColor,
        text: String(count),
        label: `${station.name}, ${formatAmount(t, resource, count)}`,
      };
    },
    [t, resource, isStale],
  );

  return (
    <ClusteredMap
      {...viewport}
      items={activeStations}
      selectedItem={selectedStation}
      minItemZoom={STATION_ZOOM}
      describeItem={describeStation}
      describeCluster={(members) => {
        const total = members.reduce((sum, station) => sum + getAvailableCount(station, resource), 0);
        const stationCount = t('bike.stationCount', { count: members.length });
        return { text: String(total), label: `${stationCount}, ${formatAmount(t, resource, total)}` };
      }}
      onItemPress={onStationPress}
    />
  );
}

interface ResourceSwitchProps {
  resource: BikeResource;
  onChange: (resource: BikeResource) => void;
}

/** Chooses the count that a `StationMap` shows. */
export function ResourceSwitch({ resource, onChange }: ResourceSwitchProps): ReactElement {
  const { t } = useTranslation();
  const options = BIKE_RESOURCES.map((value) => ({ value, label: t(`bike.resources.${value}`) }));
  return <SegmentedControl options={options} value={resource} onChange={onChange} />;
}
