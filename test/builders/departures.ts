import { toInstantMs } from './time';

export function buildDeparture(cityTime, overrides = {}) {
  return {
    etaMs: toInstantMs(cityTime),
    destination: 'Mago de Oz',
    isProjected: false,
    isDoubleUnit: false,
    ...overrides,
  };
}

export function buildWalk(minutes, overrides = {}) {
  return { distanceMeters: minutes * 80, minutes, isApproximate: false, isAtStop: false, ...overrides };
}
