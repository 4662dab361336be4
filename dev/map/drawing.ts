import { CITY_CAMERA, projectCoordinates, type Point } from '@/domain/mapCamera';
import type { MapRoute } from '@/services/mapTypes';

/** Paths are built once at this zoom, where a unit is about 1.8 m, and then scaled. */
export const DRAWING_ZOOM = 16;

const ORIGIN = projectCoordinates(CITY_CAMERA, DRAWING_ZOOM);
const STREET_COUNT = 200;
const BLOCK_SIZE = 52;
const HALF_EXTENT = (STREET_COUNT * BLOCK_SIZE) / 2;

export function toDrawingPoint(lat: number, lon: number): Point {
  const { x, y } = projectCoordinates({ lat, lon }, DRAWING_ZOOM);
  return { x: x - ORIGIN.x, y: y - ORIGIN.y };
}

export function createPolylinePath(shape: MapRoute['shape']): string {
  return `M${shape.map(([lat, lon]) => Object.values(toDrawingPoint(lat, lon)).join(' ')).join('L')}`;
}

/** Quadratic curves through the midpoints of the segments of `shape`. */
function createCurvePath(shape: MapRoute['shape']): string {
  const points = shape.map(([lat, lon]) => toDrawingPoint(lat, lon));
  const commands = points.map(({ x, y }, index) => {
    const next = points[index + 1] ?? { x, y };
    return index === 0 ? `M${x} ${y}` : `Q${x} ${y} ${(x + next.x) / 2} ${(y + next.y) / 2}`;
  });
  return commands.join('');
}

/** A value from -1 to 1 that looks random and is the same on every run. */
function getNoise(seed: number): number {
  return (Math.sin(seed * 12.9898) * 43_758.5453) % 1;
}

/** Every `step`th street of an invented grid, with uneven blocks and slight bends. */
function createGridPath(step: number): string {
  const commands: string[] = [];
  for (let index = 0; index < STREET_COUNT; index += step) {
    const offset = (index + 0.3 * getNoise(index)) * BLOCK_SIZE - HALF_EXTENT;
    const drift = 45 * getNoise(index + STREET_COUNT);
    commands.push(
      `M${-HALF_EXTENT} ${offset - drift}Q0 ${offset} ${HALF_EXTENT} ${offset + drift}`,
      `M${1.3 * offset - drift} ${-HALF_EXTENT}Q${1.3 * offset} 0 ${1.3 * offset + drift} ${HALF_EXTENT}`,
    );
  }
  return commands.join('');
}

export const GRID_ROTATION_DEGREES = -17;
export const STREET_PATH = createGridPath(1);
export const AVENUE_PATH = createGridPath(5);

/** An approximation of the Ebro's course. */
export const RIVER_PATH = createCurvePath([
  [41.7, -0.98],
  [41.684, -0.945],
  [41.68, -0.925],
  [41.67, -0.921],
  [41.6655, -0.909],
  [41.6685, -0.899],
  [41.664, -0.891],
  [41.6595, -0.884],
  [41.657, -0.875],
  [41.6535, -0.865],
  [41.6535, -0.852],
  [41.647, -0.838],
  [41.632, -0.83],
  [41.61, -0.8],
]);

/** The latitude, longitude, width and height of a few parks. */
const PARK_ROWS = [
  [41.6325, -0.8945, 380, 420],
  [41.6365, -0.8862, 90, 230],
  [41.6497, -0.8692, 130, 100],
  [41.6575, -0.898, 210, 140],
  [41.6635, -0.8745, 200, 230],
  [41.6735, -0.911, 480, 380],
  [41.6484, -0.8799, 62, 56],
  [41.6375, -0.869, 170, 110],
] as const;

export const PARKS = PARK_ROWS.map(([lat, lon, width, height]) => ({
  center: toDrawingPoint(lat, lon),
  width,
  height,
}));
