import { TRAM_STOPS } from '../builders/tram';

/**
 * The API behind a `fetch` function. A handler is keyed by "METHOD /path", receives
 * `{ query, body }`, and returns a JSON body, a `Response` or a promise of either.
 */
export function createFakeServer({ tramArrivals = [], tramNotices = [], network = {}, handlers = {} } = {}) {
  const server = {
    tramArrivals,
    tramNotices,
    network: {
      version: 'v1',
      validFrom: '2026-06-23',
      tramStops: TRAM_STOPS,
      busLines: [],
      busPoles: [],
      ...network,
    },
    isReachable: true,
    /** Server time minus device time. */
    clockOffsetMs: 0,
    requests: [],

    getIsoTime: () => new Date(Date.now() + server.clockOffsetMs).toISOString(),

    getRequests: (path) => server.requests.filter((request) => request.path === path),

    createResponse: (body, status = 200) =>
      new Response(JSON.stringify(body), {
        status,
        headers: { 'Content-Type': 'application/json', Date: new Date(server.getIsoTime()).toUTCString() },
      }),

    handlers: {
      'GET /static/network': ({ query }) =>
        query.version === server.network.version
          ? new Response(null, { status: 304 })
          : { fetchedAt: server.getIsoTime(), ...server.network },
      'GET /tram/arrivals': ({ query }) => ({
        fetchedAt: server.getIsoTime(),
        hasSourceError: false,
        notices: server.tramNotices,
        arrivals: server.tramArrivals.filter(({ stopId }) => !query.stopId || stopId === query.stopId),
      }),
      ...handlers,
    },

    async fetch(request) {
      const { method, url, headers } = request;
      const { pathname: path, searchParams } = new URL(url);
      const text = await request.text();
      const entry = {
        method,
        url,
        path,
        headers: Object.fromEntries(headers),
        query: Object.fromEntries(searchParams),
        body: text ? JSON.parse(text) : undefined,
      };
      server.requests.push(entry);
      if (!server.isReachable) throw new Error('Network request failed');

      const handler = server.handlers[`${method} ${path}`];
      if (!handler)
        return server.createResponse({ code: 'not_found', message: `No handler for ${path}` }, 404);
      const result = await handler(entry);
      return result instanceof Response ? result : server.createResponse(result);
    },
  };
  return server;
}
