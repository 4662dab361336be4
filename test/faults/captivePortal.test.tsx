import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { useClockOffsetStore } from '@/stores/clockStore';
import { useFeedbackStore } from '@/stores/feedbackStore';
import { DAY_MS, MINUTE_MS } from '@/utils/duration';

import { renderFeedback, sendMessage } from '../feedback/feedbackHarness';
import { advanceTime } from '../renderApp';
import {
  createCityServer,
  getCacheKeys,
  readStoredRiderData,
  readTabs,
  renderCity,
  RIDER_DATA,
  TABS_WITH_FIGURES,
} from './faultHarness';

const JSON_TYPE = 'application/json';
const LOGIN_PAGE = '<!doctype html><title>Wi-Fi login</title>';

const PORTAL_RESPONSES = [
  ['HTML', LOGIN_PAGE, 'text/html', 200],
  ['HTML with status 511', LOGIN_PAGE, 'text/html', 511],
  ['an empty body', '', JSON_TYPE, 200],
  ['a JSON object', '{"captive":true}', JSON_TYPE, 200],
  ['a JSON object with status 511', '{"captive":true}', JSON_TYPE, 511],
  ['JSON null', 'null', JSON_TYPE, 200],
  [
    'JSON with known field names',
    '{"version":"2","stations":[1],"samples":[{}],"messages":["Log in"]}',
    JSON_TYPE,
    200,
  ],
];

describe.each(PORTAL_RESPONSES)(
  'a captive portal that answers with %s',
  (_name, body, contentType, status) => {
    /** Answers on every route, with a clock that is years behind. Returns a function that ends it. */
    function interceptRequests(server) {
      const { handlers } = server;
      const headers = { 'Content-Type': contentType, Date: 'Sat, 01 Jan 2000 00:00:00 GMT' };
      const respond = () => new Response(body, { status, headers });
      server.handlers = Object.fromEntries(Object.keys(handlers).map((route) => [route, respond]));
      return () => (server.handlers = handlers);
    }

    test('at the first launch stores nothing, and the app recovers without a restart', async () => {
      const server = createCityServer();
      const endInterception = interceptRequests(server);
      await renderCity({ server });
      expect(await readTabs()).toEqual({ Tram: false, Bus: false, Bike: false });
      expect(await getCacheKeys()).toEqual([]);

      endInterception();
      await advanceTime(MINUTE_MS / 4);
      expect(await readTabs()).toEqual(TABS_WITH_FIGURES);
    });

    test('leaves the last figures on screen under a banner, and the clock as it was', async () => {
      const { server } = await renderCity();
      await readTabs();
      interceptRequests(server);
      await advanceTime(1);
      expect(await readTabs()).toEqual(TABS_WITH_FIGURES);
      expect(screen.getByText('Live data unavailable')).toBeOnTheScreen();
      expect(useClockOffsetStore.getState().offsetMs).toBe(0);
    });

    test('changes no stored data when every cached response is due for renewal', async () => {
      const { server, restart } = await renderCity();
      await readTabs();
      const cache = await AsyncStorage.multiGet(await getCacheKeys());
      interceptRequests(server);
      server.requests = [];
      jest.setSystemTime(Date.now() + 31 * DAY_MS);
      await restart();
      await readTabs();

      expect(new Set(server.requests.map(({ path }) => path)).size).toBe(Object.keys(server.handlers).length);
      expect(await AsyncStorage.multiGet(await getCacheKeys())).toEqual(cache);
      expect(await readStoredRiderData()).toEqual(RIDER_DATA);
    });

    test('delays feedback, which is delivered once afterwards', async () => {
      const { server } = await renderFeedback();
      await sendMessage('First');
      const endInterception = interceptRequests(server);
      await sendMessage('Second');
      await advanceTime(MINUTE_MS / 2 + 1);
      expect(useFeedbackStore.getState().messages.map((message) => message.status)).toEqual([
        'sent',
        'pending',
      ]);

      endInterception();
      await advanceTime(MINUTE_MS / 4);
      expect(server.getBodies()).toEqual(['First', 'Second']);
    });
  },
);
