import type { TFunction } from 'i18next';

import { formatSpokenVehicle } from '@/i18n/formatDepartures';
import type { TransportMode } from '@/types/models';

import type { PluralLabel, WidgetLabels } from './snapshotTypes';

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

function buildPluralLabel(format: (count: number) => string): PluralLabel {
  return { one: format(1), other: format(2) };
}

export function buildLabels(t: TFunction, mode: TransportMode): WidgetLabels {
  const { time, line, destination, minutes } = PLACEHOLDERS;
  const formatCountdown = (key: 'inMinutes' | 'inAboutMinutes'): PluralLabel =>
    buildPluralLabel((count) =>
      t(`departures.spoken.${key}`, { minutes: t('common.spokenMinutes', { count, replace: PLACEHOLDERS }) }),
    );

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
    bikeUnit: buildPluralLabel((count) => t('widgets.bikes', { count })),
    dockUnit: buildPluralLabel((count) => t('widgets.docks', { count })),
    spokenVehicle: formatSpokenRoute(t, mode, line, destination),
    spokenNow: t('departures.spoken.now'),
    spokenMinutes: formatCountdown('inMinutes'),
    spokenProjectedMinutes: formatCountdown('inAboutMinutes'),
    spokenArrival: t('departures.spoken.arrivesAt', { time }),
  };
}
