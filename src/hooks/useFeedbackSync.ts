import { useEffect } from 'react';

import { useServices } from '@/providers/ServicesContext';
import { startFeedbackOutbox } from '@/services/feedbackOutbox';
import { useFeedbackStore } from '@/stores/feedbackStore';
import { DAY_MS, MINUTE_MS } from '@/utils/duration';

import { useClockSelector } from './useClockSelector';
import { useFeedbackReplies } from './useFeedbackReplies';

const POLL_INTERVAL_MS = 15 * MINUTE_MS;
/** A reply is unlikely after this long, so the thread id then leaves the phone only from the thread's screen. */
const THREAD_IDLE_TIMEOUT_MS = 30 * DAY_MS;

/** Runs the outbox and looks for replies, whichever screen is visible. */
export function useFeedbackSync(): void {
  const { api, appVersion } = useServices();
  useEffect(() => startFeedbackOutbox({ api, appVersion }), [api, appVersion]);

  const lastSentAt = useFeedbackStore(({ messages }) => messages.at(-1)?.sentAt);
  const isThreadActive = useClockSelector(
    (nowMs) => lastSentAt !== undefined && nowMs - Date.parse(lastSentAt) < THREAD_IDLE_TIMEOUT_MS,
  );
  useFeedbackReplies({ isEnabled: isThreadActive, intervalMs: POLL_INTERVAL_MS });
}
