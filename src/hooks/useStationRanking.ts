import { useMemo, useState } from 'react';

import { getNearestStations } from '@/domain/bikeStations';
import { getDistanceMeters } from '@/domain/geo';
import type { Walk } from '@/domain/walk';
import { rankByDistance, restoreOrder } from '@/domain/walkRanking';
import type { WalkDestination } from '@/services/types';
import { useDeviceStore } from '@/stores/deviceStore';
import type { BikeStation } from '@/types/models';

import { useWalkEstimates } from './useWalks';

/** A river or a railway can put the nearest stations in a straight line last by walking. */
const ROUTED_STATION_COUNT = 6;

export interface StationWalk {
  station: BikeStation;
  walk: Walk | null;
}

export function toWalkDestination({ id, lat, lon }: BikeStation): WalkDestination {
  return { mode: 'bike', id, lat, lon };
}

/** The active stations around the rider, shortest walk first. Empty without a position. */
export function useStationRanking(stations: readonly BikeStation[]): StationWalk[] {
  const position = useDeviceStore((device) => device.position);
  const [previousIds, setPreviousIds] = useState<string[]>([]);
  const nearest = useMemo(
    () => (position ? getNearestStations(stations, position, ROUTED_STATION_COUNT) : []),
    [stations, position],
  );
  const { walks, isRouting } = useWalkEstimates(nearest.map(toWalkDestination));
  if (!position) return [];

  const entries = nearest.map((station, index) => {
    const walk = walks[index] ?? null;
    const distanceMeters = walk?.distanceMeters ?? getDistanceMeters(position, station);
    return { id: station.id, station, walk, distanceMeters };
  });
  // Routed and approximate distances are not comparable, so the order waits for the last route.
  // The previous order does not apply once the rider has left its first station behind.
  const keptIds = entries.some(({ id }) => id === previousIds[0]) ? previousIds : [];
  const ranking = isRouting ? restoreOrder(entries, keptIds) : rankByDistance(entries, keptIds);

  const ids = ranking.map(({ id }) => id);
  if (ids.join() !== previousIds.join()) setPreviousIds(ids);
  return ranking;
}
