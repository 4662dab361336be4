import type { TFunction } from 'i18next';

import type { Walk } from '@/domain/walk';

/** A GPS fix does not justify finer steps. */
function roundMeters(distanceMeters: number): number {
  return Math.max(10, Math.round(distanceMeters / 10) * 10);
}

function formatKilometers(t: TFunction, distanceMeters: number): string {
  const fractionDigits = distanceMeters < 10_000 ? 1 : 0;
  return (distanceMeters / 1000).toFixed(fractionDigits).replace('.', t('common.decimalSeparator'));
}

/** "200 m" or "1.2 km", with a no-break space. */
export function formatDistance(t: TFunction, distanceMeters: number): string {
  const meters = roundMeters(distanceMeters);
  return meters < 1000 ? `${meters}\u00a0m` : `${formatKilometers(t, meters)}\u00a0km`;
}

/** Full unit words: a screen reader pronounces "min" and "m" inconsistently. */
export function formatSpokenDistance(t: TFunction, distanceMeters: number): string {
  const meters = roundMeters(distanceMeters);
  return meters < 1000
    ? t('common.spokenMeters', { count: meters })
    : t('common.spokenKilometers', { value: formatKilometers(t, meters) });
}

export function formatSpokenMinutes(t: TFunction, minutes: number): string {
  return t('common.spokenMinutes', { count: minutes });
}

function markApproximate(t: TFunction, walk: Walk, distance: string): string {
  return walk.isApproximate ? t('location.about', { distance }) : distance;
}

/** "3 min walk" or "~3 min walk" */
export function formatWalkTime(t: TFunction, walk: Walk): string {
  return `${walk.isApproximate ? '~' : ''}${t('location.walk', { minutes: Math.max(1, walk.minutes) })}`;
}

/** "200 m · 3 min walk" or "about 200 m · 3 min walk" */
export function formatWalk(t: TFunction, walk: Walk): string {
  const distance = markApproximate(t, walk, formatDistance(t, walk.distanceMeters));
  return walk.isAtStop ? distance : `${distance} · ${t('location.walk', { minutes: walk.minutes })}`;
}

export function formatSpokenWalk(t: TFunction, walk: Walk): string {
  const distance = markApproximate(t, walk, formatSpokenDistance(t, walk.distanceMeters));
  if (walk.isAtStop) return distance;
  return `${distance}, ${t('location.spokenWalk', { minutes: formatSpokenMinutes(t, walk.minutes) })}`;
}
