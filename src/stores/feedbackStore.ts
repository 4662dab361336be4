import { boolean, number, object, string } from 'yup';

import {
  applyFailure,
  FAILURE_REASONS,
  mergeMessages,
  MESSAGE_STATUSES,
  type FailureReason,
  type ThreadMessage,
} from '@/domain/feedback';
import type { FeedbackMessage } from '@/types/models';

import { createPersistedStore } from './createPersistedStore';
import { TRANSPORT_MODES } from './settingsStore';
import { createListParser, createValueParser } from './storedFields';

export interface FeedbackState {
  /** Random, and the only key to the thread on the server. Null until the rider writes. */
  threadId: string | null;
  messages: ThreadMessage[];
  /** `sentAt` of the last message read from the server. A send does not advance it: it could skip a reply. */
  since: string | null;
  /** Threads that are erased from the phone and not yet from the server. */
  erasedThreadIds: string[];
}

const messageSchema = object({
  id: string().required(),
  from: string()
    .oneOf(['user', 'team'] as const)
    .required(),
  body: string().required(),
  sentAt: string().required(),
  status: string().oneOf(MESSAGE_STATUSES).required(),
  attachment: object({
    mode: string().oneOf(TRANSPORT_MODES).required(),
    id: string().required(),
    name: string().defined(),
  }).optional(),
  isUnread: boolean(),
  failureCount: number(),
  failureReason: string().oneOf(FAILURE_REASONS),
});
const parseNullableText = createValueParser(string().defined().nullable(), null);

export const useFeedbackStore = createPersistedStore<FeedbackState>({
  name: 'feedback',
  version: 1,
  fields: {
    threadId: parseNullableText,
    messages: createListParser(messageSchema),
    since: parseNullableText,
    erasedThreadIds: createListParser(string().required()),
  },
});

/** Apart from the thread, so that typing does not rewrite the messages. */
export const useFeedbackDraftStore = createPersistedStore<{ body: string }>({
  name: 'feedbackDraft',
  version: 1,
  fields: { body: createValueParser(string().defined(), '') },
});

export function saveDraft(body: string): void {
  if (body !== useFeedbackDraftStore.getState().body) useFeedbackDraftStore.setState({ body });
}

export function countUnreadReplies({ messages }: FeedbackState): number {
  return messages.filter(({ isUnread }) => isUnread).length;
}

function updateMessage(messageId: string, update: (message: ThreadMessage) => ThreadMessage): void {
  useFeedbackStore.setState(({ messages }) => ({
    messages: messages.map((message) => (message.id === messageId ? update(message) : message)),
  }));
}

export function enqueueMessage(
  content: Pick<ThreadMessage, 'body' | 'sentAt' | 'attachment'>,
  createId: () => string,
): void {
  useFeedbackStore.setState(({ threadId, messages }) => ({
    threadId: threadId ?? createId(),
    messages: [...messages, { ...content, id: createId(), from: 'user', status: 'pending' }],
  }));
}

export function recordSendFailure(messageId: string, reason: FailureReason): void {
  updateMessage(messageId, (message) => applyFailure(message, reason));
}

export function resendMessage(messageId: string): void {
  updateMessage(messageId, (message) => ({ ...message, status: 'pending', failureCount: 0 }));
}

export function discardMessage(messageId: string): void {
  useFeedbackStore.setState(({ messages }) => ({ messages: messages.filter(({ id }) => id !== messageId) }));
}

/** Ignores a response that arrives after its thread was erased. */
export function recordServerMessages(serverMessages: readonly FeedbackMessage[], since?: string): void {
  const state = useFeedbackStore.getState();
  if (serverMessages[0]?.threadId !== state.threadId) return;
  useFeedbackStore.setState({
    messages: mergeMessages(state.messages, serverMessages),
    since: since ?? state.since,
  });
}

export function markRepliesRead(): void {
  useFeedbackStore.setState(({ messages }) => ({
    messages: messages.map((message) => ({ ...message, isUnread: false })),
  }));
}

/** One write, so that the thread id is never lost between erasing the thread and queueing its deletion. */
export function eraseThread(): void {
  useFeedbackStore.setState(({ threadId, erasedThreadIds }) => ({
    ...useFeedbackStore.getInitialState(),
    erasedThreadIds: threadId ? [...erasedThreadIds, threadId] : erasedThreadIds,
  }));
}

export function recordThreadDeletion(threadId: string): void {
  useFeedbackStore.setState(({ erasedThreadIds }) => ({
    erasedThreadIds: erasedThreadIds.filter((id) => id !== threadId),
  }));
}
