import type { FailureReason, ThreadMessage } from '@/domain/feedback';
import type { FeedbackMessage } from '@/types/models';
import { HOUR_MS, SECOND_MS } from '@/utils/duration';

import { ApiError, getResponseData, type ApiClient, type RequestOptions } from './apiClient';

const REQUEST_OPTIONS: RequestOptions = { timeoutMs: 10 * SECOND_MS };
const MAX_RETRY_AFTER_MS = HOUR_MS;
const NO_CONTENT_STATUS = 204;
const TOO_MANY_REQUESTS_STATUS = 429;
const SERVICE_UNAVAILABLE_STATUS = 503;

/** The server is at its overall limit, which says nothing about this request. */
export class ServerBusyError extends Error {
  constructor(readonly retryAfterMs: number) {
    super(`API request was deferred with Retry-After of ${retryAfterMs} ms`);
  }
}

function throwIfBusy({ status, headers }: Response): void {
  const retryAfterMs = Number(headers.get('Retry-After')) * SECOND_MS;
  if (status === SERVICE_UNAVAILABLE_STATUS && retryAfterMs > 0) {
    throw new ServerBusyError(Math.min(retryAfterMs, MAX_RETRY_AFTER_MS));
  }
}

export function getFailureReason(error: unknown): FailureReason {
  if (!(error instanceof ApiError) || error.status < 400 || error.status >= 500) return 'unreachable';
  return error.status === TOO_MANY_REQUESTS_STATUS ? 'rateLimited' : 'refused';
}

export async function postMessage(
  api: ApiClient,
  { id, body, attachment }: ThreadMessage,
  { threadId, appVersion }: { threadId: string; appVersion: string },
): Promise<FeedbackMessage> {
  const context = { appVersion, stopId: attachment?.id, mode: attachment?.mode };
  const result = await api.POST('/feedback', { ...REQUEST_OPTIONS, body: { id, threadId, body, context } });
  throwIfBusy(result.response);
  return getResponseData(result);
}

export async function getMessages(
  api: ApiClient,
  query: { threadId: string; since?: string },
): Promise<FeedbackMessage[]> {
  return getResponseData(await api.GET('/feedback', { ...REQUEST_OPTIONS, params: { query } })).messages;
}

export async function deleteThread(api: ApiClient, threadId: string): Promise<void> {
  const { response } = await api.DELETE('/feedback', { ...REQUEST_OPTIONS, params: { query: { threadId } } });
  throwIfBusy(response);
  // A captive portal answers 200 to anything.
  if (response.status !== NO_CONTENT_STATUS) throw new ApiError(response.status);
}
