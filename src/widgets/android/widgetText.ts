import type { TFunction } from 'i18next';

import { BIKE_RESOURCES } from '@/domain/bikeStations';
import { formatDepartureTime } from '@/i18n/formatDepartures';
import type { TransportMode } from '@/types/models';
import { formatClockTime } from '@/utils/formatTime';

import { formatNoService, formatRoute, formatSpokenRoute } from '../labels';
import type { StationAvailability } from '../snapshotTypes';
import type { WidgetRoute, WidgetState } from '../widgetState';

export interface FigureColumn {
  caption?: string;
  figure: string;
  unit?: string;
  /** The arrival after the next, shown where it fits. */
  laterTime?: string;
  footer?: string;
  spokenText: string;
}

/** It has either `columns` or a `message`. */
export interface WidgetText {
  columns: FigureColumn[];
  message?: string;
  asOf?: string;
  /** Undefined when a refresh cannot help. */
  refreshLabel?: string;
}

/** An Android widget is a bitmap that cannot count down, so the clock time leads and the minutes are dated. */
function formatRouteColumn(
  t: TFunction,
  mode: TransportMode,
  route: WidgetRoute,
  nowMs: number,
): FigureColumn {
  const { routeKey, next, following } = route;
  const arrival = t('departures.spoken.arrivesAt', { time: formatClockTime(next.etaMs) });
  return {
    caption: formatRoute(t, mode, routeKey, next.destination),
    figure: formatDepartureTime(next),
    // The "~" of a projected figure takes the space of the later time.
    laterTime: following && !next.isProjected ? formatDepartureTime(following) : undefined,
    footer: t('widgets.datedMinutes', { minutes: next.minutes, time: formatClockTime(nowMs) }),
    spokenText: `${formatSpokenRoute(t, mode, routeKey, next.destination)}. ${arrival}`,
  };
}

function formatStationColumns(t: TFunction, availability: StationAvailability): FigureColumn[] {
  return BIKE_RESOURCES.map((resource) => {
    const count = availability[resource];
    const unit = t(`widgets.${resource}`, { count });
    return { figure: String(count), unit, spokenText: `${count} ${unit}` };
  });
}

export function formatWidgetText(
  t: TFunction,
  mode: TransportMode,
  state: WidgetState,
  nowMs: number,
): WidgetText {
  const refreshLabel = t('widgets.refresh');
  if (!('fetchedAtMs' in state)) {
    const messages = {
      notSetUp: { message: t('widgets.notSetUp') },
      noTarget: { message: t(`widgets.noTarget.${mode}`) },
      unavailable: { message: t('common.unavailable') },
      outOfDate: { message: t('widgets.outOfDate'), refreshLabel },
    };
    return { columns: [], ...messages[state.status] };
  }

  const text = { asOf: t('widgets.asOf', { time: formatClockTime(state.fetchedAtMs) }), refreshLabel };
  switch (state.status) {
    case 'noService':
      return { ...text, columns: [], message: formatNoService(t, mode) };
    case 'station':
      return { ...text, columns: formatStationColumns(t, state.availability) };
    case 'departures':
      return { ...text, columns: state.routes.map((route) => formatRouteColumn(t, mode, route, nowMs)) };
  }
}
