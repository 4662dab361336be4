import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/providers/ServicesContext';
import { getMessages } from '@/services/feedbackApi';
import { useDeviceStore } from '@/stores/deviceStore';
import { recordServerMessages, useFeedbackStore } from '@/stores/feedbackStore';

interface ReplyPollingOptions {
  isEnabled: boolean;
  intervalMs: number;
}

/** Adds new messages from the server to the thread. Makes no request before a message has been sent. */
export function useFeedbackReplies({ isEnabled, intervalMs }: ReplyPollingOptions): { hasFailed: boolean } {
  const { api } = useServices();
  const canMakeRequests = useDeviceStore((device) => device.isForeground && device.isOnline);
  const threadId = useFeedbackStore((state) =>
    state.messages.some(({ status }) => status === 'sent') ? state.threadId : null,
  );
  const { dataUpdatedAt, errorUpdatedAt } = useQuery({
    queryKey: ['feedback', threadId],
    async queryFn() {
      const since = useFeedbackStore.getState().since ?? undefined;
      const messages = threadId ? await getMessages(api, { threadId, since }) : [];
      recordServerMessages(messages, messages.at(-1)?.sentAt);
      return messages.length;
    },
    enabled: isEnabled && canMakeRequests && threadId !== null,
    staleTime: intervalMs,
    refetchInterval: intervalMs,
  });
  return { hasFailed: canMakeRequests && errorUpdatedAt > dataUpdatedAt };
}
