import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext, renderRouter } from 'expo-router/testing-library';
import { AppState, Linking } from 'react-native';

import { ServicesContext } from '@/providers/ServicesContext';
import { createApiClient } from '@/services/apiClient';
import { useDeviceStore } from '@/stores/deviceStore';

import { toInstantMs } from './builders/time';
import { createFakeConnectivity, createFakeLocation } from './fakes/fakeDevice';
import { FakeMapView } from './fakes/FakeMapView';
import { createFakeRouteService } from './fakes/fakeRouteService';
import { createFakeServer } from './fakes/fakeServer';
import { createFakeWidgetService } from './fakes/fakeWidgetService';

const API_URL = 'http://127.0.0.1';
const ROUTES_DIRECTORY = './src/app';

const listeners = { appState: new Set(), url: new Set() };

function createSubscriber(listenerSet) {
  return (_event, listener) => {
    listenerSet.add(listener);
    return { remove: () => listenerSet.delete(listener) };
  };
}

/** Writes a store as an earlier launch would have left it. */
export async function seedStore(name, state) {
  await AsyncStorage.mergeItem(`cierzo.${name}`, JSON.stringify({ state, version: 1 }));
}

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs the promises, effects and zero-delay timers that are pending, without advancing the clock. */
export async function flushPendingWork() {
  // Each pass completes one step of a chain such as startup, network, selection, arrivals.
  for (let pass = 0; pass < 6; pass += 1) await advanceTime(0);
}

export async function pressElement(element) {
  await fireEvent.press(element);
  await flushPendingWork();
}

export async function pressButton(name) {
  await pressElement(screen.getByRole('button', { name }));
}

export async function setAppState(status) {
  await act(() => listeners.appState.forEach((listener) => listener(status)));
  await flushPendingWork();
}

/** Delivers a link to the running app. */
export async function openLink(url) {
  await act(() => listeners.url.forEach((listener) => listener({ url })));
  await flushPendingWork();
}

async function launchApp(services, { path = '/', link }) {
  useDeviceStore.setState(useDeviceStore.getInitialState());
  focusManager.setFocused(true);
  jest.spyOn(AppState, 'addEventListener').mockImplementation(createSubscriber(listeners.appState));
  jest
    .spyOn(jest.requireMock('expo-linking'), 'addEventListener')
    .mockImplementation(createSubscriber(listeners.url));
  const wrapper = ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>;

  if (link) {
    // `renderRouter` takes a path and drops the host of a link.
    jest.spyOn(jest.requireMock('expo-linking'), 'getLinkingURL').mockReturnValue(link);
    jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(link);
    await render(<ExpoRoot context={getMockContext(ROUTES_DIRECTORY)} />, { wrapper });
  } else {
    await renderRouter(ROUTES_DIRECTORY, { wrapper, initialUrl: path });
  }
  await flushPendingWork();
}

/**
 * Launches the whole app through the real router, at 08:30 unless `now` says otherwise. `path` is a
 * route and `link` an `app://` URL. `services` overrides any of the fakes.
 */
export async function renderApp({
  server = createFakeServer(),
  position,
  location = createFakeLocation({ position }),
  walkDistances,
  now = '08:30',
  isFirstLaunch = false,
  services: serviceOverrides,
  ...launchOptions
} = {}) {
  jest.useFakeTimers({ now: typeof now === 'string' ? toInstantMs(now) : now });
  if (!isFirstLaunch) await seedStore('settings', { hasCompletedOnboarding: true });

  let idCount = 0;
  const connectivity = createFakeConnectivity();
  const services = {
    api: createApiClient({ baseUrl: API_URL, fetch: server.fetch }),
    route: createFakeRouteService(location.getRecentPosition, walkDistances),
    location,
    connectivity,
    MapView: FakeMapView,
    widgets: createFakeWidgetService(),
    apiUrl: API_URL,
    appVersion: '1.2.3',
    setNativeTheme: jest.fn(),
    createId: () => `00000000-0000-4000-8000-${String((idCount += 1)).padStart(12, '0')}`,
    ...serviceOverrides,
  };
  await launchApp(services, launchOptions);

  return {
    server,
    services,
    async moveTo(newPosition) {
      await act(() => location.moveTo(newPosition));
      await flushPendingWork();
    },
    async setOnline(isOnline) {
      server.isReachable = isOnline;
      await act(() => connectivity.setOnline(isOnline));
      await flushPendingWork();
    },
    /** Ends the process and launches again on the same storage. */
    async restart(options = {}) {
      await screen.unmount();
      await launchApp(services, options);
    },
  };
}
