import { screen } from '@testing-library/react-native';

import { HOUR_MS, SECOND_MS } from '@/utils/duration';

import { buildPosition } from '../builders/geo';
import { PLAZA_ESPANA } from '../builders/tram';
import { createFakeServer } from '../fakes/fakeServer';
import { advanceTime, pressButton, renderApp, setAppState } from '../renderApp';

function renderNotice(notice) {
  return renderApp({
    server: createFakeServer({ tramNotices: [notice] }),
    position: buildPosition(PLAZA_ESPANA),
  });
}

test('a dismissed notice stays dismissed after a restart', async () => {
  const app = await renderNotice('HUELGA DE 8 A 10');
  expect(screen.getByText('HUELGA DE 8 A 10')).toBeOnTheScreen();
  await pressButton('Dismiss the notice');
  await app.restart();
  expect(screen.queryByText('Service notice')).toBeNull();
});

test('the banner returns when the text changes', async () => {
  const { server } = await renderNotice('HUELGA DE 8 A 10');
  await pressButton('Dismiss the notice');
  server.tramNotices = ['HUELGA DE 8 A 12'];
  await advanceTime(31 * SECOND_MS);
  expect(screen.getByText('HUELGA DE 8 A 12')).toBeOnTheScreen();
});

test('a notice that has not been confirmed for an hour is hidden', async () => {
  const app = await renderNotice('HUELGA DE 8 A 10');
  await app.setOnline(false);
  await setAppState('background');
  await advanceTime(HOUR_MS + SECOND_MS);
  await setAppState('active');
  expect(screen.queryByText('Service notice')).toBeNull();
});
