import type { TramPlatform } from '@/types/models';
import { SECOND_MS } from '@/utils/duration';

import { getCountdowns, type Countdown, type Departure } from './departures';

export const TRACK_WINDOW_MINUTES = 20;

/** The line's mean speed, stops included. Positions trams that have not left the origin yet. */
const MEAN_SPEED_METERS_PER_SECOND = 5.5;

export interface TrackTram extends Countdown {
  distanceMeters: number;
}

/**
 * How far up the track a tram is when it is `secondsAway` from the last of `approachPlatforms`,
 * interpolated between platforms by their scheduled running times.
 */
export function getTrackDistance(approachPlatforms: readonly TramPlatform[], secondsAway: number): number {
  const origin = approachPlatforms[0];
  const stop = approachPlatforms.at(-1);
  if (!origin || !stop || secondsAway <= 0) return 0;

  const runningTime = stop.runningTime_s - secondsAway;
  const behind = approachPlatforms.findLast((platform) => platform.runningTime_s <= runningTime);
  const ahead = approachPlatforms.find((platform) => platform.runningTime_s > runningTime) ?? stop;
  if (!behind) {
    const metersBeforeOrigin = (origin.runningTime_s - runningTime) * MEAN_SPEED_METERS_PER_SECOND;
    return stop.trackPos_m - origin.trackPos_m + metersBeforeOrigin;
  }

  const progress = (runningTime - behind.runningTime_s) / (ahead.runningTime_s - behind.runningTime_s);
  return stop.trackPos_m - (behind.trackPos_m + progress * (ahead.trackPos_m - behind.trackPos_m));
}

/** The length of track that holds every tram of the window. */
export function getTrackWindowMeters(approachPlatforms: readonly TramPlatform[]): number {
  return getTrackDistance(approachPlatforms, (TRACK_WINDOW_MINUTES + 1) * 60);
}

export function getTrackTrams(
  approachPlatforms: readonly TramPlatform[],
  departures: readonly Departure[],
  nowMs: number,
): TrackTram[] {
  return getCountdowns(departures, nowMs)
    .filter(({ minutes }) => minutes <= TRACK_WINDOW_MINUTES)
    .map((countdown) => ({
      ...countdown,
      distanceMeters: getTrackDistance(approachPlatforms, (countdown.etaMs - nowMs) / SECOND_MS),
    }));
}

export interface TrackMarker {
  /** Distance from the stop to the marker's front. */
  offset: number;
  width: number;
}

/**
 * Moves bunched markers apart, within `trackLength` where they fit. `markers` are ordered by offset,
 * and all values are in points.
 */
export function separateMarkers<T extends TrackMarker>(markers: readonly T[], trackLength: number): T[] {
  let requiredLength = markers.reduce((sum, { width }) => sum + width, 0);
  let minOffset = 0;
  return markers.map((marker) => {
    const offset = Math.max(minOffset, Math.min(marker.offset, trackLength - requiredLength));
    minOffset = offset + marker.width;
    requiredLength -= marker.width;
    return { ...marker, offset };
  });
}
