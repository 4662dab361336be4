import { screen } from '@testing-library/react-native';

import { buildStation, serveStations } from '../builders/bike';
import { BUS_NETWORK, BUS_RIDER_POSITION } from '../builders/bus';
import { pressElement } from '../renderApp';
import { createFeedbackServer, renderFeedback, sendMessage } from './feedbackHarness';

test.each([
  ['bus', 'Coso N.º 80', '10'],
  ['bike', 'Plaza San Miguel', '216'],
])('from the %s tab, attaches "%s" by its id and mode', async (mode, name, stopId) => {
  const server = serveStations(createFeedbackServer({ network: BUS_NETWORK }), [
    buildStation(16, 'Plaza San Miguel', { north: 100 }),
  ]);
  await renderFeedback({ server, position: BUS_RIDER_POSITION, path: `/${mode}` });
  await pressElement(screen.getByRole('checkbox', { name: `Attach ${name}` }));
  await sendMessage('Hello');
  expect(server.messages[0].context).toEqual({ appVersion: '1.2.3', stopId, mode });
});
