import type { Coordinates } from './geo';

/** At `zoom`, the Web Mercator world is `TILE_SIZE` × 2^zoom points wide. */
export interface Camera extends Coordinates {
  zoom: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export const TILE_SIZE = 256;
export const CITY_CAMERA: Camera = { lat: 41.6515, lon: -0.8855, zoom: 13.5 };
export const NEIGHBORHOOD_ZOOM = 15;

const RADIANS_PER_DEGREE = Math.PI / 180;
/** Keeps a single point, or a tight group, from filling the view with one building. */
const MAX_FIT_ZOOM = 16.5;

export function isSameCamera(a: Camera, b: Camera): boolean {
  return a.lat === b.lat && a.lon === b.lon && a.zoom === b.zoom;
}

export function projectCoordinates({ lat, lon }: Coordinates, zoom: number): Point {
  const worldSize = TILE_SIZE * 2 ** zoom;
  return {
    x: (lon / 360 + 0.5) * worldSize,
    y: (0.5 - Math.atanh(Math.sin(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI)) * worldSize,
  };
}

/** The coordinates that are `offset` points right of and below the camera's centre. */
export function getCoordinatesAtOffset(camera: Camera, offset: Point): Coordinates {
  const worldSize = TILE_SIZE * 2 ** camera.zoom;
  const center = projectCoordinates(camera, camera.zoom);
  return {
    lat: Math.atan(Math.sinh((1 - (2 * (center.y + offset.y)) / worldSize) * Math.PI)) / RADIANS_PER_DEGREE,
    lon: camera.lon + (offset.x / worldSize) * 360,
  };
}

export function getBounds(camera: Camera, { width, height }: Size): Bounds {
  const northWest = getCoordinatesAtOffset(camera, { x: -width / 2, y: -height / 2 });
  const southEast = getCoordinatesAtOffset(camera, { x: width / 2, y: height / 2 });
  return { west: northWest.lon, south: southEast.lat, east: southEast.lon, north: northWest.lat };
}

export function getZoomForSpan(longitudeSpan: number, width: number): number {
  return Math.log2((360 * width) / (TILE_SIZE * longitudeSpan));
}

/** The closest camera that shows all of `points` at least `padding` points from the edges. */
export function fitCamera(points: readonly Coordinates[], size: Size, padding: number): Camera {
  if (points.length === 0) return CITY_CAMERA;
  const lats = points.map(({ lat }) => lat);
  const lons = points.map(({ lon }) => lon);
  const northWest = { lat: Math.max(...lats), lon: Math.min(...lons) };
  const southEast = { lat: Math.min(...lats), lon: Math.max(...lons) };
  const topLeft = projectCoordinates(northWest, 0);
  const bottomRight = projectCoordinates(southEast, 0);
  const scale = Math.min(
    Math.max(1, size.width - 2 * padding) / (bottomRight.x - topLeft.x),
    Math.max(1, size.height - 2 * padding) / (bottomRight.y - topLeft.y),
  );
  return {
    lat: (northWest.lat + southEast.lat) / 2,
    lon: (northWest.lon + southEast.lon) / 2,
    zoom: Math.min(Math.log2(scale), MAX_FIT_ZOOM),
  };
}
