import { getRetryDelayMs } from '@/domain/feedback';
import { useDeviceStore } from '@/stores/deviceStore';
import {
  recordSendFailure,
  recordServerMessages,
  recordThreadDeletion,
  useFeedbackStore,
} from '@/stores/feedbackStore';

import { deleteThread, getFailureReason, postMessage, ServerBusyError } from './feedbackApi';
import type { Services, Unsubscribe } from './types';

type OutboxServices = Pick<Services, 'api' | 'appVersion'>;

interface Operation {
  /** The id of the message to send or of the thread to delete. */
  id: string;
  execute: () => Promise<void>;
  onFailure?: (error: unknown) => void;
}

/** Messages go first: a deletion is retried without limit, so it could block them. */
function getNextOperation({ api, appVersion }: OutboxServices): Operation | null {
  const { threadId, messages, erasedThreadIds } = useFeedbackStore.getState();
  const message = messages.find(({ status }) => status === 'pending');
  if (threadId && message) {
    return {
      id: message.id,
      execute: async () => recordServerMessages([await postMessage(api, message, { threadId, appVersion })]),
      onFailure: (error) => recordSendFailure(message.id, getFailureReason(error)),
    };
  }
  const [erasedThreadId] = erasedThreadIds;
  if (!erasedThreadId) return null;
  return {
    id: erasedThreadId,
    execute: () => deleteThread(api, erasedThreadId).then(() => recordThreadDeletion(erasedThreadId)),
  };
}

function canMakeRequests(): boolean {
  const { isOnline, isForeground } = useDeviceStore.getState();
  return isOnline && isForeground;
}

/**
 * Sends pending messages and deletes erased threads, while online and in the foreground. One request at
 * a time keeps the messages in order, and keeps a send from recreating a thread after its deletion.
 */
export function startFeedbackOutbox(services: OutboxServices): Unsubscribe {
  let status: 'idle' | 'requesting' | 'interrupted' | 'stopped' = 'idle';
  let timer: ReturnType<typeof setTimeout> | undefined;
  let backoff: { operationId: string; failureCount: number; untilMs: number } | null = null;
  let serverBusyUntilMs = 0;

  function handleError(operation: Operation, error: unknown): void {
    if (error instanceof ServerBusyError) {
      serverBusyUntilMs = Date.now() + error.retryAfterMs;
    } else if (status === 'requesting') {
      const failureCount = (backoff?.failureCount ?? 0) + 1;
      const untilMs = Date.now() + getRetryDelayMs(failureCount);
      backoff = { operationId: operation.id, failureCount, untilMs };
      operation.onFailure?.(error);
    }
  }

  function executeOperation(operation: Operation): void {
    status = 'requesting';
    void operation
      .execute()
      .catch((error) => handleError(operation, error))
      .then(() => {
        if (status !== 'stopped') status = 'idle';
        scheduleNextOperation();
      });
  }

  function scheduleNextOperation(): void {
    clearTimeout(timer);
    // Losing the connection or the foreground during a request does not use up an attempt.
    if (status === 'requesting' && !canMakeRequests()) status = 'interrupted';
    if (status !== 'idle') return;

    const operation = canMakeRequests() ? getNextOperation(services) : null;
    if (operation?.id !== backoff?.operationId) backoff = null;
    if (!operation) return;
    const delayMs = Math.max(serverBusyUntilMs, backoff?.untilMs ?? 0) - Date.now();
    timer = setTimeout(() => executeOperation(operation), Math.max(0, delayMs));
  }

  const subscriptions = [
    useFeedbackStore.subscribe(scheduleNextOperation),
    useDeviceStore.subscribe(scheduleNextOperation),
  ];
  scheduleNextOperation();

  return () => {
    status = 'stopped';
    clearTimeout(timer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
