import type { Station } from './stations';

export type Source = 'tram' | 'bus' | 'cityBike' | 'gbfs';

/** Differences from normal service. "Nearest" is measured from the dev entry's default position. */
export interface Scenario {
  label: string;
  /** Otherwise every response has the same minutes and counts, with a current timestamp. */
  isClockRunning?: boolean;
  hasDoubleUnits?: boolean;
  tramNotice?: string;
  /** Only the night lines run. They run in no other scenario. */
  isNight?: boolean;
  dataAgeMinutes?: number;
  failingSources?: Source[];
  isNearestPoleFailing?: boolean;
  nearestStation?: Partial<Station>;
  isTimetableExpired?: boolean;
  /** The last daytime vehicles reach the middle of their lines within 20 minutes. */
  isServiceEnding?: boolean;
}

export const SCENARIOS = {
  default: { label: 'Moving vehicles', isClockRunning: true },
  fixed: { label: 'Fixed times' },
  doubleUnit: { label: 'Double unit', hasDoubleUnits: true },
  notice: {
    label: 'Tram notice',
    tramNotice: 'POR PAROS PARCIALES, HOY DE 18:00 A 20:00 LOS TRANVIAS CIRCULAN CON MENOR FRECUENCIA.',
  },
  night: { label: 'Night', isNight: true },
  outage: { label: 'Outage', failingSources: ['tram', 'bus', 'cityBike', 'gbfs'] },
  frozenFeed: { label: 'Frozen feed', dataAgeMinutes: 25 },
  busOutage: { label: 'Bus outage', failingSources: ['bus'] },
  failingPole: { label: 'One failing pole', isNearestPoleFailing: true },
  emptyStation: { label: 'Empty station', nearestStation: { bikeCount: 0, dockCount: 19 } },
  fullStation: { label: 'Full station', nearestStation: { bikeCount: 19, dockCount: 0 } },
  outOfServiceStation: {
    label: 'Station out of service',
    nearestStation: { bikeCount: 0, dockCount: 0, isInService: false },
  },
  cityBikeOutage: { label: 'City bike list down', failingSources: ['cityBike'] },
  expiredTimetable: { label: 'Expired timetable', failingSources: ['bus'], isTimetableExpired: true },
  lastService: { label: 'Last tram and bus', isServiceEnding: true },
} satisfies Record<string, Scenario>;

export type ScenarioName = keyof typeof SCENARIOS;

export function parseScenarioName(name: string): ScenarioName {
  if (!Object.hasOwn(SCENARIOS, name)) {
    throw new Error(`Unknown scenario "${name}"; expected one of ${Object.keys(SCENARIOS).join(', ')}`);
  }
  return name as ScenarioName;
}
