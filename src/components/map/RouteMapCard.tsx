import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Coordinates } from '@/domain/geo';
import { fitCamera } from '@/domain/mapCamera';
import { useServices } from '@/providers/ServicesContext';
import type { MapMarker, MapRoute } from '@/services/mapTypes';
import { MAP_COLORS, useMapScheme } from '@/theme/mapColors';

import { createOutlinedRoutes } from './createOutlinedRoutes';
import { MapPreviewCard, useMapPreviewSize } from './MapPreviewCard';
import { MarkerSymbol } from './MarkerSymbol';

const ROUTE_PADDING = 22;

interface RouteMapCardProps {
  color: string;
  shape: MapRoute['shape'];
  /** In the order of travel. */
  poles: readonly Coordinates[];
  onPress: () => void;
}

/** A preview of one direction of a line. */
export function RouteMapCard({ color, shape, poles, onPress }: RouteMapCardProps): ReactElement {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const size = useMapPreviewSize();
  const mapColors = MAP_COLORS[useMapScheme()];
  const camera = fitCamera([...poles, ...shape.map(([lat, lon]) => ({ lat, lon }))], size, ROUTE_PADDING);
  // A loop visits a pole twice, so the index is the id.
  const markers = poles.map(({ lat, lon }, index): MapMarker => {
    const isTerminus = index === 0 || index === poles.length - 1;
    return { id: String(index), lat, lon, label: '', shape: isTerminus ? 'pole' : 'waypoint', color };
  });

  return (
    <MapPreviewCard label={t('map.openRoute')} onPress={onPress}>
      <MapView
        camera={camera}
        size={size}
        markers={markers}
        routes={createOutlinedRoutes([shape], color, mapColors)}
        MarkerSymbol={MarkerSymbol}
      />
    </MapPreviewCard>
  );
}
