import type { Coordinates } from '@/domain/geo';
import type { TransportMode } from '@/types/models';

// targets/widget/Data/Snapshot.swift decodes these documents.

/** Increment when a field changes meaning. Widgets treat another version as "not set up". */
export const SNAPSHOT_VERSION = 1;
export const SNAPSHOT_KEY = 'cierzo.widgetSnapshot';

/** One key per mode, so that a change of the snapshot does not rewrite the network. */
export function getCatalogKey(mode: TransportMode): string {
  return `cierzo.widgetCatalog.${mode}`;
}

export interface WidgetSnapshot {
  version: number;
  /** Without a trailing slash. */
  apiUrl: string;
  /** Server time minus device time. */
  clockOffsetMs: number;
  /** A vehicle is dropped this long after its ETA. */
  dwellTimeMs: number;
  /** On iOS, the minutes from older figures are marked as approximate. */
  maxFreshAgeMs: number;
  /** Older figures are replaced by a refresh prompt. */
  maxAgeMs: number;
  modes: ModeSnapshot[];
}

export interface ModeSnapshot {
  mode: TransportMode;
  labels: WidgetLabels;
  /** `NEAREST_TARGET` or an item id, for the widgets without a target of their own. */
  defaultTarget: string;
  /** The app's last choice. */
  nearestId: string | null;
  /** Favourites, recents, then pinned targets, including those that left the catalog. */
  shortcuts: NamedItem[];
  figures: ItemFigures[];
}

export interface NamedItem {
  id: string;
  name: string;
}

export interface ItemFigures {
  itemId: string;
  fetchedAtMs: number;
  departures: RouteDeparture[];
  /** Null for tram and bus, and for a station that the response omits. */
  availability: StationAvailability | null;
}

export interface RouteDeparture {
  /** The tram's direction or the bus's line id. */
  routeKey: string;
  destination: string;
  etaMs: number;
  isProjected: boolean;
}

export interface StationAvailability {
  bikes: number;
  docks: number;
  isInService: boolean;
}

export interface PluralLabel {
  one: string;
  other: string;
}

/** The iOS extension's text in the app's language, with `{{name}}` placeholders. */
export interface WidgetLabels {
  title: string;
  noTarget: string;
  unavailable: string;
  noService: string;
  outOfDate: string;
  refresh: string;
  asOf: string;
  route: string;
  now: string;
  minuteUnit: string;
  datedMinutes: string;
  bikeUnit: PluralLabel;
  dockUnit: PluralLabel;
  spokenVehicle: string;
  spokenNow: string;
  spokenMinutes: PluralLabel;
  spokenProjectedMinutes: PluralLabel;
  spokenArrival: string;
}

export interface WidgetCatalog {
  version: number;
  items: CatalogItem[];
}

export interface CatalogItem extends NamedItem, Coordinates {
  /** The number on the pole or post. */
  number: number | null;
  /** The points that make the item the nearest. Empty when it never is. */
  points: Coordinates[];
  /** A tram stop's boardable directions, remembered one first, or the saved lines at a pole. */
  preferredRouteKeys: string[];
}
