import { findNearest, type Coordinates } from '@/domain/geo';

import { DEFAULT_POSITION } from '../positions';
import type { Simulation } from './simulation';

export interface Station extends Coordinates {
  id: string;
  /** The post number, a hyphen and the name. */
  title: string;
  bikeCount: number;
  dockCount: number;
  isInService: boolean;
}

const RENTAL_PERIOD_SECONDS = 120;

/** Applies the scenario, and rents or returns a few bikes at each station every two minutes. */
export function simulateStations(stations: Station[], { scenario, seconds }: Simulation): Station[] {
  const nearestStation = findNearest(DEFAULT_POSITION, stations);
  const periodIndex = Math.floor(seconds / RENTAL_PERIOD_SECONDS);

  return stations.map((station, index) => {
    const rentedCount = Math.min((periodIndex * (index + 1)) % 3, station.bikeCount);
    return {
      ...station,
      bikeCount: station.bikeCount - rentedCount,
      dockCount: station.dockCount + rentedCount,
      ...(station === nearestStation && scenario.nearestStation),
    };
  });
}
