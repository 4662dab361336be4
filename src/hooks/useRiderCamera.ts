import { useMemo } from 'react';

import { getDistanceMeters } from '@/domain/geo';
import { CITY_CAMERA, NEIGHBORHOOD_ZOOM, type Camera } from '@/domain/mapCamera';
import { useDeviceStore } from '@/stores/deviceStore';

/** From further away, a view of the rider would show no stop or station. */
const CITY_RADIUS_METERS = 15_000;

/** A view of the rider's surroundings. Null without a position, or outside the city. */
export function useRiderCamera(): Camera | null {
  const position = useDeviceStore((device) => device.position);
  return useMemo(() => {
    if (!position || getDistanceMeters(position, CITY_CAMERA) > CITY_RADIUS_METERS) return null;
    return { lat: position.lat, lon: position.lon, zoom: NEIGHBORHOOD_ZOOM };
  }, [position]);
}
