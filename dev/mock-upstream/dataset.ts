import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { Pattern } from './patterns';
import { readGtfsPatterns } from './readGtfsPatterns';
import { buildGtfs } from './sample/buildGtfs';
import { buildSamplePatterns } from './sample/buildPatterns';
import { buildStreetGrid } from './sample/buildStreetGrid';
import { SAMPLE_STATIONS } from './sample/stations';
import type { Scenario } from './scenarios';
import type { Station } from './stations';

const EXPIRED_TIMETABLE_AGE_MS = 150 * 86_400_000;

/** The network on which the mock simulates service. */
export interface Dataset {
  name: 'sample' | 'capture';
  patterns: Pattern[];
  stations: Station[];
  streetFile: Uint8Array;
  getGtfsFile(scenario: Scenario): Uint8Array;
}

interface CityStationRow {
  id: string;
  title: string;
  estado: string;
  bicisDisponibles?: number;
  anclajesDisponibles?: number;
  geometry: { coordinates: [lon: number, lat: number] };
}

function buildSampleDataset(): Dataset {
  const patterns = buildSamplePatterns();
  return {
    name: 'sample',
    patterns,
    stations: SAMPLE_STATIONS,
    streetFile: buildStreetGrid(),
    getGtfsFile: ({ isTimetableExpired, isServiceEnding = false }) =>
      buildGtfs(
        patterns,
        new Date(Date.now() - (isTimetableExpired ? EXPIRED_TIMETABLE_AGE_MS : 0)),
        isServiceEnding,
      ),
  };
}

/** Capture file names end in their date, so the last match is the newest. */
function readNewestFile(directory: string, namePattern: RegExp): Buffer {
  const name = readdirSync(directory)
    .sort()
    .findLast((entry) => namePattern.test(entry));
  if (!name) throw new Error(`No file in ${directory} matches ${namePattern}`);
  return readFileSync(path.join(directory, name));
}

function readCaptureDataset(directory: string): Dataset {
  const gtfsFile = readNewestFile(path.join(directory, 'gtfs'), /\.zip$/);
  const stationFile = readNewestFile(path.join(directory, 'city'), /^estacion_bicicleta.*\.json$/);
  const { result: stationRows } = JSON.parse(stationFile.toString()) as { result: CityStationRow[] };
  return {
    name: 'capture',
    patterns: readGtfsPatterns(gtfsFile),
    stations: stationRows.map((row) => ({
      id: row.id,
      title: row.title,
      lat: row.geometry.coordinates[1],
      lon: row.geometry.coordinates[0],
      bikeCount: row.bicisDisponibles ?? 0,
      dockCount: row.anclajesDisponibles ?? 0,
      isInService: row.estado === 'IN_SERVICE',
    })),
    streetFile: readNewestFile(path.join(directory, 'streets'), /\.osm\.pbf$/),
    getGtfsFile: () => gtfsFile,
  };
}

/** Reads the real network from `captureDirectory`, or builds the sample when it is unset. */
export function loadDataset(captureDirectory?: string): Dataset {
  return captureDirectory ? readCaptureDataset(captureDirectory) : buildSampleDataset();
}
