import ky from 'ky';
import createClient, { type Client } from 'openapi-fetch';

import { synchronizeClock } from '@/stores/clockStore';
import type { paths } from '@/types/api';
import { SECOND_MS } from '@/utils/duration';

import { matchesShape, RESPONSE_SHAPES, type Shape } from './responseShapes';

/** The server answers within 7 s even when the city does not. */
const DEFAULT_TIMEOUT_MS = 8 * SECOND_MS;

const BODY_SHAPES: Record<string, Shape> = {
  'GET /static/network': RESPONSE_SHAPES.Network,
  'GET /tram/arrivals': RESPONSE_SHAPES.TramArrivals,
  'GET /bus/estimates': RESPONSE_SHAPES.BusEstimates,
  'GET /bike/stations': RESPONSE_SHAPES.BikeStations,
  'GET /timetable': RESPONSE_SHAPES.Timetable,
  'GET /walk': RESPONSE_SHAPES.Walk,
  'GET /feedback': RESPONSE_SHAPES.FeedbackMessages,
  'POST /feedback': RESPONSE_SHAPES.FeedbackMessage,
};

export type ApiClient = Client<paths>;

interface ApiClientOptions {
  baseUrl: string;
  fetch?: typeof globalThis.fetch;
  timeoutMs?: number;
}

/** Options of one call. openapi-fetch copies those that it does not know onto the `Request`. */
export interface RequestOptions {
  timeoutMs?: number;
}

export class ApiError extends Error {
  constructor(readonly status: number) {
    super(`API request failed with HTTP status ${status}`);
  }
}

/** The server's clock, from the `Date` header and the time that a proxy has cached the response. */
function getServerTimeMs({ headers }: Response): number | null {
  const timeMs = Date.parse(headers.get('Date') ?? '') + Number(headers.get('Age')) * SECOND_MS;
  return Number.isNaN(timeMs) ? null : timeMs;
}

async function hasBodyShape(response: Response, shape: Shape): Promise<boolean> {
  const body: unknown = await response
    .clone()
    .json()
    .catch(() => null);
  return matchesShape(body, shape);
}

/** A captive portal answers any request with a body and a clock of its own. Neither may be used. */
async function verifyResponse(operation: string, response: Response): Promise<void> {
  const shape = response.ok ? BODY_SHAPES[operation] : RESPONSE_SHAPES.ErrorResponse;
  if (!shape) return;
  if (await hasBodyShape(response, shape)) {
    const serverTimeMs = getServerTimeMs(response);
    if (serverTimeMs !== null) synchronizeClock(serverTimeMs);
  } else if (response.ok) {
    throw new Error(`Response body of ${operation} does not have the expected shape`);
  }
}

export function createApiClient({
  baseUrl,
  fetch,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: ApiClientOptions): ApiClient {
  const sendRequest = async (request: Request & RequestOptions): Promise<Response> => {
    const requestTimeoutMs = request.timeoutMs ?? timeoutMs;
    const deadlineMs = Date.now() + requestTimeoutMs;
    const response = await ky(request, {
      fetch,
      retry: 0,
      throwHttpErrors: false,
      // ky's own timeout ends at the headers; the signal also covers the body.
      timeout: false,
      signal: AbortSignal.any([request.signal, AbortSignal.timeout(requestTimeoutMs)]),
    });
    // Timers stop while the app is suspended. A response held that long would set the clock back.
    if (Date.now() > deadlineMs)
      throw new Error(`Response arrived after the timeout of ${requestTimeoutMs} ms`);
    return response;
  };

  const client = createClient<paths>({ baseUrl, fetch: sendRequest });
  client.use({
    onResponse: ({ request, schemaPath, response }) =>
      verifyResponse(`${request.method} ${schemaPath}`, response),
  });
  return client;
}

/** The body of a successful response. Throws `ApiError` for any other. */
export function getResponseData<Data>({ data, response }: { data?: Data; response: Response }): Data {
  if (data === undefined) throw new ApiError(response.status);
  return data;
}
