import { screen } from '@testing-library/react-native';

import { SECOND_MS } from '@/utils/duration';

import { buildPosition } from '../builders/geo';
import { PLAZA_ESPANA } from '../builders/tram';
import { advanceTime, renderApp } from '../renderApp';

const position = buildPosition(PLAZA_ESPANA, { east: 200 });
const samples = [{ lat: position.lat, lon: position.lon, distance_m: 700 }];
const routeError = new Error('Network request failed');

test("in a new grid cell without a route, the walk continues from the last cell's streets", async () => {
  const route = { getWalkSamples: jest.fn().mockResolvedValue(samples) };
  const app = await renderApp({ position, services: { route } });
  route.getWalkSamples.mockRejectedValue(routeError);

  await app.moveTo(buildPosition(PLAZA_ESPANA, { east: 220 }));

  expect(route.getWalkSamples).toHaveBeenLastCalledWith({ lat: 41.651, lon: -0.878 }, expect.anything());
  expect(screen.getByText('720 m · 9 min walk')).toBeOnTheScreen();
});

test('a failed route is requested again', async () => {
  const route = { getWalkSamples: jest.fn().mockRejectedValue(routeError) };
  await renderApp({ position, services: { route } });
  route.getWalkSamples.mockResolvedValue(samples);
  await advanceTime(31 * SECOND_MS);
  expect(screen.getByText('700 m · 9 min walk')).toBeOnTheScreen();
});
