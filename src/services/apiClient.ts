import ky from 'ky';
import createClient, { type Client } from 'openapi-fetch';

import { synchronizeClock } from '@/stores/clockStore';
import type { paths } from '@/types/api';
import { SECOND_MS } from '@/utils/duration';

/** The server answers within 7 s even when the city does not. */
const DEFAULT_TIMEOUT_MS = 8 * SECOND_MS;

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
  // A captive portal answers with HTML and a clock of its own.
  if (!headers.get('Content-Type')?.includes('application/json')) return null;
  const timeMs = Date.parse(headers.get('Date') ?? '') + Number(headers.get('Age')) * SECOND_MS;
  return Number.isNaN(timeMs) ? null : timeMs;
}

export function createApiClient({
  baseUrl,
  fetch,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: ApiClientOptions): ApiClient {
  const client = createClient<paths>({
    baseUrl,
    // ky's own timeout ends at the headers; the signal also covers the body.
    fetch: (request: Request & RequestOptions) =>
      ky(request, {
        fetch,
        retry: 0,
        timeout: false,
        throwHttpErrors: false,
        signal: AbortSignal.any([request.signal, AbortSignal.timeout(request.timeoutMs ?? timeoutMs)]),
      }),
  });
  client.use({
    onResponse({ response }) {
      const serverTimeMs = getServerTimeMs(response);
      if (serverTimeMs !== null) synchronizeClock(serverTimeMs);
    },
  });
  return client;
}

/** The body of a successful response. Throws `ApiError` for any other. */
export function getResponseData<Data>({ data, response }: { data?: Data; response: Response }): Data {
  if (data === undefined) throw new ApiError(response.status);
  return data;
}
