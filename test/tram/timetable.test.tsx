import { screen } from '@testing-library/react-native';

import { HOUR_MS } from '@/utils/duration';

import { buildPosition } from '../builders/geo';
import { buildTimetableWeek, createTimetableHandler } from '../builders/timetable';
import { buildTramArrival, PLAZA_ESPANA } from '../builders/tram';
import { createFakeServer } from '../fakes/fakeServer';
import { queryVerdict } from '../queries';
import { advanceTime, renderApp, setAppState } from '../renderApp';

function renderWithTimetable({ now, isExpired = false, isFeedDown = false, tramArrivals = [] }) {
  const days = buildTimetableWeek({ isExpired });
  const server = createFakeServer({ tramArrivals });
  server.handlers['GET /timetable'] = createTimetableHandler([{ lineId: 'L1', direction: 'A', days }]);
  if (isFeedDown) server.handlers['GET /tram/arrivals'] = () => server.createResponse({}, 502);
  return renderApp({ server, now, position: buildPosition(PLAZA_ESPANA, { east: 200 }) });
}

test('without live data, a valid timetable gives the next departures and no verdict', async () => {
  await renderWithTimetable({ now: '08:31', isFeedDown: true });
  expect(
    screen.getByLabelText(/^Tram to Mago de Oz\. Timetable\. 08:40\. then 08:50 · 09:00/),
  ).toBeOnTheScreen();
  expect(queryVerdict()).toBeNull();
});

test('without live data, an expired timetable gives the frequency, the hours and its date', async () => {
  await renderWithTimetable({ now: '08:31', isFeedDown: true, isExpired: true });
  expect(
    screen.getByLabelText(
      'Tram to Mago de Oz. Usual timetable. Every 10 minutes. 05:00 to 23:00. From the timetable of 02/10/2026',
    ),
  ).toBeOnTheScreen();
});

test('the timetable of a viewed stop is available offline after a restart', async () => {
  const app = await renderWithTimetable({ now: '08:31', tramArrivals: [buildTramArrival('08:36')] });
  await app.setOnline(false);
  await setAppState('background');
  await advanceTime(5 * HOUR_MS);
  await app.restart();
  expect(screen.getByLabelText(/^Tram to Mago de Oz\. Timetable\. 13:40/)).toBeOnTheScreen();
});

test('"No trams expected" says when service resumes', async () => {
  await renderWithTimetable({ now: '02:00' });
  expect(screen.getByLabelText('Tram to Mago de Oz. No trams expected. Resumes at 05:00')).toBeOnTheScreen();
});

test('near the end of service the card names the last tram', async () => {
  await renderWithTimetable({ now: '22:30', tramArrivals: [buildTramArrival('22:40')] });
  expect(screen.getByText('Last tram scheduled at 23:00')).toBeOnTheScreen();
});
