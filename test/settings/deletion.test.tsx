import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { buildPosition } from '../builders/geo';
import { buildPin, GRAN_VIA, PLAZA_ESPANA } from '../builders/tram';
import { deleteData, renderFeedback, sendMessage, typeMessage } from '../feedback/feedbackHarness';
import { advanceTime, flushPendingWork, pressButton, renderApp, seedStore } from '../renderApp';

const position = buildPosition(PLAZA_ESPANA, { east: 200 });
const PENDING_TEXT = /still on our server/;

async function readStorage() {
  return (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).flat().join('\n');
}

async function renderSettingsAfterSending() {
  const app = await renderFeedback();
  await sendMessage('Hello');
  await pressButton('Back');
  return app;
}

test('cancelling the question deletes nothing', async () => {
  await seedStore('pins', { pins: [buildPin(GRAN_VIA, GRAN_VIA)] });
  await renderApp({ path: '/settings' });
  await pressButton('Delete my data');
  await pressButton('Cancel');
  expect(await readStorage()).toContain(`pin-${GRAN_VIA.id}`);
});

test("erases the rider's stores from storage", async () => {
  await seedStore('pins', { pins: [buildPin(GRAN_VIA, GRAN_VIA, { id: 'private' })] });
  await seedStore('shortcuts', { favorites: [{ mode: 'bus', id: '1', name: 'private' }] });
  await seedStore('directions', {
    history: [{ stopId: 'private', direction: 'A', count: 1, lastUsed: 'x' }],
  });
  await renderFeedback();
  await sendMessage('private');
  await typeMessage('private draft');
  await pressButton('Back');
  await deleteData();
  expect(await readStorage()).not.toContain('private');
});

test('returns the settings to their defaults and stays on the screen', async () => {
  await seedStore('settings', { walkingPace: 'fast' });
  await renderApp({ path: '/settings' });
  await deleteData();
  await advanceTime(1000);
  expect(screen.getByRole('radio', { name: 'Normal' })).toBeChecked();
});

test('does not turn street routing back on', async () => {
  await seedStore('settings', { isStreetRoutingEnabled: false });
  await renderApp({ path: '/settings' });
  await deleteData();
  await advanceTime(1000);
  expect(screen.getByText(/No coordinates are sent/)).toBeOnTheScreen();
});

test('erases the cached walks and arrivals from storage', async () => {
  await renderApp({ position });
  expect(await readStorage()).toContain('cierzo.cache-["walk"');
  await pressButton('Settings');
  await deleteData();
  expect(await readStorage()).not.toMatch(/cierzo\.cache-\["(walk|tramArrivals)"/);
});

test('keeps the stops, so that the app still opens offline', async () => {
  const app = await renderApp({ position });
  await app.setOnline(false);
  await pressButton('Settings');
  await deleteData();
  await app.restart();
  expect(screen.getByRole('heading', { name: /^Plaza España/ })).toBeOnTheScreen();
});

test('erases the cached walks from memory', async () => {
  const { services } = await renderApp({ position });
  await pressButton('Settings');
  await deleteData();
  services.route.getWalkSamples.mockRejectedValue(new Error('Network request failed'));
  await pressButton('Back');
  expect(screen.getByText(/^about 260 m/)).toBeOnTheScreen();
});

test("deletes the server's thread", async () => {
  const { server } = await renderSettingsAfterSending();
  await deleteData();
  expect(server.messages).toEqual([]);
  expect(screen.queryByText(PENDING_TEXT)).toBeNull();
});

test('makes no feedback request for a rider who never wrote', async () => {
  const { server } = await renderApp({ path: '/settings' });
  await deleteData();
  expect(server.getRequests('/feedback')).toEqual([]);
});

test('says that the messages remain on the server while offline', async () => {
  const app = await renderSettingsAfterSending();
  await app.setOnline(false);
  await deleteData();
  expect(screen.getByText(PENDING_TEXT)).toBeOnTheScreen();
});

test('a deletion requested offline completes after a restart', async () => {
  const app = await renderSettingsAfterSending();
  await app.setOnline(false);
  await deleteData();
  await app.restart();
  await app.setOnline(true);
  expect(app.server.messages).toEqual([]);
});

test('a failed deletion is retried', async () => {
  const { server } = await renderSettingsAfterSending();
  server.isReachable = false;
  await deleteData();
  server.isReachable = true;
  await advanceTime(5010);
  expect(server.messages).toEqual([]);
});

test('the next message starts a new thread', async () => {
  const { server } = await renderSettingsAfterSending();
  const erasedThreadId = server.messages[0].threadId;
  await deleteData();
  await advanceTime(1000);
  await pressButton(/^Feedback/);
  await sendMessage('Again');
  expect(server.messages[0].threadId).not.toBe(erasedThreadId);
});

test('a send in flight does not recreate the thread', async () => {
  const { server } = await renderFeedback();
  const post = server.deferNextPost();
  await sendMessage('private');
  await pressButton('Back');
  await deleteData();
  post.resolve();
  await flushPendingWork();
  expect(server.messages).toEqual([]);
  expect(await readStorage()).not.toContain('private');
});
