import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { CITY_API_PATH, GBFS_PATH, GTFS_PATH } from './mock-upstream/createMockUpstream';
import type { Dataset } from './mock-upstream/dataset';

export const DEV_ADMIN_TOKEN = 'cierzo-development-admin-token-0000';

interface ServerOptions {
  port: number;
  mockUrl: string;
  allowedOrigins: string[];
  dataset: Dataset;
  /** Receives the database and the street file. */
  dataDirectory: string;
}

/** Writes the street file and returns the variables that point the server at the mock. */
export function prepareServerEnvironment(options: ServerOptions): Record<string, string> {
  const { port, mockUrl, allowedOrigins, dataset, dataDirectory } = options;
  const streetDataPath = path.join(dataDirectory, 'streets.osm.pbf');
  mkdirSync(dataDirectory, { recursive: true });
  writeFileSync(streetDataPath, dataset.streetFile);

  return {
    LISTEN_ADDRESS: `127.0.0.1:${port}`,
    DATABASE_URL: `sqlite://${path.join(dataDirectory, 'cierzo.db')}`,
    CITY_API_URL: mockUrl + CITY_API_PATH,
    GBFS_URL: mockUrl + GBFS_PATH,
    GTFS_URL: mockUrl + GTFS_PATH,
    STREET_DATA_PATH: streetDataPath,
    ADMIN_TOKEN: DEV_ADMIN_TOKEN,
    ALLOWED_ORIGINS: allowedOrigins.join(','),
  };
}
