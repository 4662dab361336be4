import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildStation } from '../builders/bike';
import { buildPosition, CITY_CENTER } from '../builders/geo';
import { createFakeLocation } from '../fakes/fakeDevice';
import { getHeading, queryVerdict } from '../queries';
import { flushPendingWork, pressButton, pressElement } from '../renderApp';
import {
  ARAGON,
  getListedNames,
  MAGDALENA,
  overrideNearestStation,
  renderBikeTab,
  SAN_MIGUEL,
  SITIOS,
} from './renderBikeTab';

async function typeQuery(query) {
  await fireEvent.changeText(screen.getByRole('searchbox'), query);
  await flushPendingWork();
}

/** A route service whose answers the test releases one at a time. */
function createDeferredRoutes() {
  const resolvers = new Map();
  return {
    getWalkSamples: (_gridPoint, { id }) => new Promise((resolve) => resolvers.set(id, resolve)),
    async resolveRoute({ id }, distance_m) {
      await act(() => resolvers.get(id)([{ ...CITY_CENTER, distance_m }]));
      await flushPendingWork();
    },
  };
}

describe('the three nearest', () => {
  test('are ordered by walking, and the first is the headline', async () => {
    await renderBikeTab({ walkDistances: { [SAN_MIGUEL.id]: 500 } });
    expect(getListedNames()).toEqual([SITIOS.name, MAGDALENA.name, SAN_MIGUEL.name]);
    expect(getHeading(/^Plaza de los Sitios/)).toBeOnTheScreen();
  });

  test('come from routing only the six nearest in a straight line', async () => {
    const stations = Array.from({ length: 9 }, (_, index) =>
      buildStation(index + 1, `Station ${index + 1}`, { north: 100 * (index + 1) }),
    );
    const { services } = await renderBikeTab({ stations });
    const routedIds = services.route.getWalkSamples.mock.calls.map(([, { id }]) => id);
    expect(routedIds.sort()).toEqual(['201', '202', '203', '204', '205', '206']);
  });

  test('show at once with approximate walks', async () => {
    await renderBikeTab({ services: { route: createDeferredRoutes() } });
    expect(getListedNames()).toEqual([SAN_MIGUEL.name, SITIOS.name, MAGDALENA.name]);
    expect(screen.getByText('~2 min walk')).toBeOnTheScreen();
  });

  test('keep their order until the last route arrives', async () => {
    const route = createDeferredRoutes();
    await renderBikeTab({ stations: [SAN_MIGUEL, SITIOS, MAGDALENA], services: { route } });

    await route.resolveRoute(SAN_MIGUEL, 700);
    await route.resolveRoute(SITIOS, 800);
    expect(getHeading(/^Plaza San Miguel/)).toBeOnTheScreen();

    await route.resolveRoute(MAGDALENA, 500);
    expect(getListedNames()).toEqual([MAGDALENA.name, SAN_MIGUEL.name, SITIOS.name]);
  });

  test('are still ranked when a route fails', async () => {
    const getWalkSamples = async (_gridPoint, { id }) => {
      if (id === SITIOS.id) throw new Error('Network request failed');
      return [{ ...CITY_CENTER, distance_m: 2000 }];
    };
    await renderBikeTab({ services: { route: { getWalkSamples } } });
    expect(getHeading(/^Plaza de los Sitios, about 390 metres/)).toBeOnTheScreen();
  });

  test('do not alternate under GPS jitter', async () => {
    const stations = [buildStation(1, 'North', { north: 100 }), buildStation(2, 'South', { north: -104 })];
    const app = await renderBikeTab({ stations });
    const firstNames = [];
    for (const north of [-6, 1, -60]) {
      await app.moveTo(buildPosition(CITY_CENTER, { north }));
      firstNames.push(getListedNames()[0]);
    }
    expect(firstNames).toEqual(['North', 'North', 'South']);
  });

  test('open their station, until the rider returns to the nearest', async () => {
    await renderBikeTab();
    await pressButton(/^Coso \/ La Magdalena, 12 bikes/);
    expect(getHeading(/^Coso/)).toBeOnTheScreen();
    await pressButton(/Show the nearest/);
    expect(getHeading(/^Plaza San Miguel/)).toBeOnTheScreen();
  });
});

describe('location', () => {
  test('without it, the rider chooses a station and sees its neighbours', async () => {
    await renderBikeTab({ location: createFakeLocation({ permission: 'denied' }) });
    await pressButton(/^Choose a st/);
    await typeQuery('sitios');
    await pressButton(/^Plaza de los Sitios/);

    expect(screen.getByLabelText(/^5 bikes, 14 free docks/)).toBeOnTheScreen();
    expect(getListedNames()).toEqual([SAN_MIGUEL.name, MAGDALENA.name, ARAGON.name]);
    expect(screen.getByText('400 m from this station')).toBeOnTheScreen();
    expect(queryVerdict()).toBeNull();
  });

  test('an approximate position gives no walking time and offers a choice', async () => {
    await renderBikeTab({ position: buildPosition(CITY_CENTER, { accuracyMeters: 2500 }) });
    expect(getHeading('Plaza San Miguel, Approximate location')).toBeOnTheScreen();
    expect(screen.queryByText(/min walk/)).toBeNull();
    expect(screen.getByRole('button', { name: /^Choose a st/ })).toBeOnTheScreen();
  });
});

describe('search', () => {
  test.each([
    ['ARAGON', [ARAGON.name]],
    [' 42 ', [SITIOS.name]],
    ['pza sitios', [SITIOS.name]],
  ])('"%s" finds %j', async (query, expectedNames) => {
    await renderBikeTab();
    await pressButton('Search');
    await typeQuery(query);
    expect(getListedNames()).toEqual(expectedNames);
  });

  test('a station that is out of service is labelled, and opening it offers the nearest in service', async () => {
    await renderBikeTab({ stations: overrideNearestStation({ status: 'out_of_service' }) });
    await pressButton('Search');
    await typeQuery('miguel');
    await pressButton(/^Plaza San Miguel, Out of service/);
    expect(screen.getByText('Out of service')).toBeOnTheScreen();

    await pressButton(/Nearest in service, 300 metres, 4 minutes on foot/);
    expect(getHeading(/^Plaza de los Sitios/)).toBeOnTheScreen();
  });

  test('a starred station leads the search screen', async () => {
    await renderBikeTab();
    await pressElement(screen.getByLabelText(/^(Star|Add|Save|Favourite).*Plaza San Miguel/));
    await pressButton('Search');
    expect(screen.getByRole('heading', { name: 'Favourites' })).toBeOnTheScreen();
  });
});
