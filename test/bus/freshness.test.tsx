import { screen } from '@testing-library/react-native';

import * as busBoard from '@/domain/busBoard';
import { MINUTE_MS, SECOND_MS } from '@/utils/duration';

import { buildBusEstimate, buildSavedLines, createBusServer } from '../builders/bus';
import { queryVerdict } from '../queries';
import { advanceTime, pressButton, seedStore } from '../renderApp';
import { ESTIMATES, getButtonLabels, getMainCardLabel, renderBus } from './renderBus';

function createPendingResponse() {
  return new Promise(() => {});
}

test('counts down between responses and keeps the clock time', async () => {
  const { server } = await renderBus({ now: '08:00:10', estimates: [buildBusEstimate('35', ['08:05'])] });
  server.handlers['GET /bus/estimates'] = createPendingResponse;
  await advanceTime(50 * SECOND_MS);
  expect(getMainCardLabel()).toMatch(/in 4 minutes.*Arrives at 08:05$/);
  await advanceTime(SECOND_MS);
  expect(getMainCardLabel()).toMatch(/in 3 minutes.*Arrives at 08:05$/);
});

test('a clock tick that changes no figure renders no card, chip or row', async () => {
  await seedStore('savedLines', { lines: buildSavedLines('Ci3') });
  await renderBus({ now: '08:30:05' });
  // Each of them calls this function in every render.
  const renderProbe = jest.spyOn(busBoard, 'getBusTimetableKey');
  await advanceTime(10 * SECOND_MS);
  expect(renderProbe).not.toHaveBeenCalled();
  await advanceTime(MINUTE_MS);
  expect(renderProbe).toHaveBeenCalled();
});

test('three minutes offline leave dated figures and no verdict', async () => {
  const { setOnline } = await renderBus();
  await setOnline(false);
  await advanceTime(3 * MINUTE_MS);
  expect(screen.getByText('Times as of 08:30')).toBeOnTheScreen();
  expect(queryVerdict()).toBeNull();
});

test('names the lines of the pole while the estimates load', async () => {
  const server = createBusServer();
  server.handlers['GET /bus/estimates'] = createPendingResponse;
  await renderBus({ server });
  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  expect(getButtonLabels(/^Bus \w+ to/)).toEqual(['Bus 35 to Parque Goya, Loading']);
});

test('a fresh response without estimates says that no bus is expected', async () => {
  await renderBus({ estimates: [] });
  expect(screen.getByText('No buses expected')).toBeOnTheScreen();
});

describe('with the feed down and nothing cached', () => {
  test('the tab gives every line its timetable and no verdict', async () => {
    await renderBus({ estimates: null });
    expect(getMainCardLabel()).toMatch(/^Bus 21 to Barrio Jesús. Timetable.*Every 10 minutes until 23:00/);
    expect(getButtonLabels(/^Bus \w+ to/)).toEqual(['Bus 35 to Parque Goya, Every 10 minutes until 23:00']);
    expect(queryVerdict()).toBeNull();
  });

  test('the board says how often each line runs and until when', async () => {
    await renderBus({ estimates: null, path: '/bus/board/10' });
    expect(screen.getAllByText('Every 10 min · until 23:00')).toHaveLength(2);
    expect(screen.getByText('From the timetable, not live')).toBeOnTheScreen();
  });

  test('the lines are listed even without a timetable', async () => {
    const server = createBusServer(null);
    delete server.handlers['GET /timetable'];
    await renderBus({ server, path: '/bus/board/10' });
    expect(screen.getAllByText('No estimate')).toHaveLength(3);
    expect(screen.queryByText('From the timetable, not live')).toBeNull();
  });

  test('Retry shows the estimates once the feed is back', async () => {
    const { server } = await renderBus({ estimates: null });
    server.busEstimates = ESTIMATES;
    await pressButton('Retry');
    expect(getMainCardLabel()).toMatch(/^Bus 35 to Parque Goya in 4 minutes/);
  });
});

test('a line that a projection omits gets its timetable, not "No buses expected"', async () => {
  await seedStore('savedLines', { lines: buildSavedLines('21') });
  await renderBus({ estimates: [buildBusEstimate('35', ['08:35'], { source: 'projected' })] });
  expect(getMainCardLabel()).toMatch(/^Bus 21 to Barrio Jesús. Timetable/);
  expect(screen.getByText('Live data unavailable')).toBeOnTheScreen();
});

test('a failed timetable request is repeated', async () => {
  const server = createBusServer(null);
  const getTimetable = server.handlers['GET /timetable'];
  server.handlers['GET /timetable'] = () => server.createResponse({}, 503);
  await renderBus({ server });
  server.handlers['GET /timetable'] = getTimetable;
  await advanceTime(31 * SECOND_MS);
  expect(getMainCardLabel()).toMatch(/Timetable/);
});

test('a stale saved line at another pole says when its figures were current', async () => {
  await seedStore('savedLines', { lines: buildSavedLines('Ci3') });
  const { setOnline } = await renderBus({
    estimates: [buildBusEstimate('Ci3', ['08:40'], { poleId: '50' })],
  });
  await setOnline(false);
  await advanceTime(3 * MINUTE_MS);
  expect(getButtonLabels(/^Bus Ci3/)).toEqual([expect.stringContaining('in 7 minutes, Times as of 08:30')]);
});
