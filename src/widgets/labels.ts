import type { TFunction } from 'i18next';

import { formatSpokenVehicle } from '@/i18n/formatDepartures';
import type { TransportMode } from '@/types/models';

import type { WidgetLabels } from './snapshotTypes';

/** Interpolating a placeholder with itself leaves it for the iOS extension to fill in. */
const PLACEHOLDERS = {
  time: '{{time}}',
  line: '{{line}}',
  destination: '{{destination}}',
  minutes: '{{minutes}}',
  count: '{{count}}',
};

export function formatNoService(t: TFunction, mode: TransportMode): string {
  return mode === 'bike' ? t('widgets.outOfService') : t(`departures.noneExpected.${mode}`);
}

/** "To Mago de Oz" or "35 · Parque Goya" */
export function formatRoute(t: TFunction, mode: TransportMode, line: string, destination: string): string {
  return mode === 'bus' ? `${line} · ${destination}` : t('departures.to', { destination });
}

export function formatSpokenRoute(
  t: TFunction,
  mode: TransportMode,
  lineCode: string,
  destination: string,
): string {
  return formatSpokenVehicle(t, { mode: mode === 'bus' ? 'bus' : 'tram', lineCode, destination });
}

export function buildLabels(t: TFunction, mode: TransportMode): WidgetLabels {
  const { time, line, destination, minutes } = PLACEHOLDERS;
  const formatCountdown = (count: number): string =>
    t('departures.spoken.inMinutes', {
      minutes: t('common.spokenMinutes', { count, replace: PLACEHOLDERS }),
    });

  return {
    title: t(`common.modes.${mode}`),
    noTarget: t(`widgets.noTarget.${mode}`),
    unavailable: t('common.unavailable'),
    noService: formatNoService(t, mode),
    outOfDate: t('widgets.outOfDate'),
    refresh: t('widgets.refresh'),
    asOf: t('widgets.asOf', { time }),
    route: formatRoute(t, mode, line, destination),
    now: t('departures.now'),
    minuteUnit: t('departures.minuteUnit'),
    datedMinutes: t('widgets.datedMinutes', { minutes, time }),
    bikeUnit: { one: t('widgets.bikes', { count: 1 }), other: t('widgets.bikes', { count: 2 }) },
    dockUnit: { one: t('widgets.docks', { count: 1 }), other: t('widgets.docks', { count: 2 }) },
    spokenVehicle: formatSpokenRoute(t, mode, line, destination),
    spokenNow: t('departures.spoken.now'),
    spokenMinutes: { one: formatCountdown(1), other: formatCountdown(2) },
    spokenArrival: t('departures.spoken.arrivesAt', { time }),
  };
}
