import express, { type Express, type RequestHandler } from 'express';

import { buildCityStationRows, buildGbfsInformation, buildGbfsStatus } from './bikeFeeds';
import { buildPoleBody, findNearestPoleNumber } from './busFeed';
import { BACKEND_ERROR, formatPage, NOT_FOUND_ERROR } from './cityFormat';
import type { Dataset } from './dataset';
import { parseScenarioName, SCENARIOS, type Scenario, type ScenarioName, type Source } from './scenarios';
import { createSimulation, type Simulation } from './simulation';
import { buildTramRows } from './tramFeed';

export const CITY_API_PATH = '/sede/servicio/urbanismo-infraestructuras/';
export const GBFS_PATH = '/gbfs/';
export const GTFS_PATH = '/gtfs.zip';

/** Serves the city's API, the GBFS feed, the GTFS file and the scenario control endpoint. */
export function createMockUpstream(dataset: Dataset, initialScenarioName: ScenarioName): Express {
  const { patterns, stations } = dataset;
  const nearestPoleNumber = findNearestPoleNumber(patterns);
  let scenarioName = initialScenarioName;

  const getScenario = (): Scenario => SCENARIOS[scenarioName];
  const getSimulation = (): Simulation => createSimulation(getScenario(), new Date());

  function injectFailure(source: Source): RequestHandler {
    return (_request, response, next) => {
      if (!getScenario().failingSources?.includes(source)) next();
      else if (source === 'gbfs') response.sendStatus(503);
      else response.status(400).json(BACKEND_ERROR);
    };
  }

  const cityApi = express.Router();
  cityApi.get('/transporte-urbano/parada-tranvia.json', injectFailure('tram'), (request, response) => {
    response.json(formatPage(buildTramRows(patterns, getSimulation()), request.query));
  });
  cityApi.use('/transporte-urbano/poste-autobus', injectFailure('bus'));
  cityApi.get('/transporte-urbano/poste-autobus/tuzsa-:poleNumber.json', (request, response) => {
    const { poleNumber } = request.params;
    const body = buildPoleBody(patterns, poleNumber, getSimulation());
    if (!body) {
      response.status(404).json(NOT_FOUND_ERROR);
    } else if (getScenario().isNearestPoleFailing && poleNumber === nearestPoleNumber) {
      response.status(400).json(BACKEND_ERROR);
    } else {
      response.json(body);
    }
  });
  cityApi.get('/estacion-bicicleta.json', injectFailure('cityBike'), (request, response) => {
    response.json(formatPage(buildCityStationRows(stations, getSimulation()), request.query));
  });

  const gbfs = express.Router();
  gbfs.use(injectFailure('gbfs'));
  gbfs.get('/station_information.json', (_request, response) => {
    response.json(buildGbfsInformation(stations, getSimulation()));
  });
  gbfs.get('/station_status.json', (_request, response) => {
    response.json(buildGbfsStatus(stations, getSimulation()));
  });

  const control = express.Router();
  control.use((_request, response, next) => {
    // The dev panel calls these routes from the browser preview's origin.
    response.set('Access-Control-Allow-Origin', '*');
    next();
  });
  control.get('/scenario', (_request, response) => {
    response.json({ name: scenarioName });
  });
  control.post('/scenario/:name', (request, response) => {
    try {
      scenarioName = parseScenarioName(request.params.name);
      response.json({ name: scenarioName });
    } catch (error) {
      response.status(404).json({ message: String(error) });
    }
  });

  return express()
    .disable('etag')
    .use(CITY_API_PATH, cityApi)
    .use(GBFS_PATH, gbfs)
    .use('/control', control)
    .get(GTFS_PATH, (_request, response) => {
      response.type('zip').send(Buffer.from(dataset.getGtfsFile(getScenario())));
    });
}
