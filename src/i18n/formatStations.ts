import type { TFunction } from 'i18next';

import { BIKE_RESOURCES, getAvailableCount, type BikeResource } from '@/domain/bikeStations';
import { getDistanceMeters } from '@/domain/geo';
import type { Walk } from '@/domain/walk';
import type { BikeStation } from '@/types/models';
import { HOUR_MS, MINUTE_MS } from '@/utils/duration';
import { formatPastInstant } from '@/utils/formatTime';

import {
  formatDistance,
  formatSpokenDistance,
  formatSpokenMinutes,
  formatSpokenWalk,
  formatWalkTime,
} from './formatWalk';

/** A visible text and its form for a screen reader. */
export interface SpokenText {
  text: string;
  spokenText: string;
}

/** "5 bikes" or "1 free dock" */
export function formatAmount(t: TFunction, resource: BikeResource, count: number): string {
  return `${count} ${t(`bike.units.${resource}`, { count })}`;
}

/** "5 bikes, 14 free docks" */
export function formatSpokenCounts(t: TFunction, station: BikeStation): string {
  return BIKE_RESOURCES.map((resource) =>
    formatAmount(t, resource, getAvailableCount(station, resource)),
  ).join(', ');
}

/** "updated 3 min ago", or the time of the update after an hour. */
export function formatDataAge(t: TFunction, updatedAtMs: number, nowMs: number): SpokenText {
  const ageMs = nowMs - updatedAtMs;
  const minutes = Math.floor(ageMs / MINUTE_MS);
  if (minutes >= 1 && ageMs < HOUR_MS) {
    return {
      text: t('bike.updatedAgo', { duration: `${minutes} min` }),
      spokenText: t('bike.updatedAgo', { duration: formatSpokenMinutes(t, minutes) }),
    };
  }
  const text =
    minutes < 1 ? t('bike.updatedNow') : t('bike.updatedAt', { time: formatPastInstant(updatedAtMs, nowMs) });
  return { text, spokenText: text };
}

/** The rider's walk to `station` when there is one, otherwise its distance from `shownStation`. */
export function formatProximity(
  t: TFunction,
  station: BikeStation,
  walk: Walk | null,
  shownStation: BikeStation,
): SpokenText {
  if (walk) return { text: formatWalkTime(t, walk), spokenText: formatSpokenWalk(t, walk) };
  const distanceMeters = getDistanceMeters(shownStation, station);
  return {
    text: t('bike.fromStation', { distance: formatDistance(t, distanceMeters) }),
    spokenText: t('bike.fromStation', { distance: formatSpokenDistance(t, distanceMeters) }),
  };
}
