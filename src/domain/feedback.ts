import { string } from 'yup';

import type { FeedbackMessage, TransportMode } from '@/types/models';
import { MINUTE_MS, SECOND_MS } from '@/utils/duration';

export const MAX_BODY_LENGTH = 2000;
const MAX_FAILURE_COUNT = 5;
const FIRST_RETRY_DELAY_MS = 5 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;

export const MESSAGE_STATUSES = ['pending', 'sent', 'failed'] as const;
export const FAILURE_REASONS = ['unreachable', 'rateLimited', 'refused'] as const;
export type FailureReason = (typeof FAILURE_REASONS)[number];

/** A stop, pole or station. Its `name` is for display and is not sent. */
export interface Attachment {
  mode: TransportMode;
  id: string;
  name: string;
}

/** A message as the phone keeps it. */
export interface ThreadMessage {
  id: string;
  from: FeedbackMessage['from'];
  body: string;
  /** The server's time once sent; until then, the time of writing. */
  sentAt: string;
  status: (typeof MESSAGE_STATUSES)[number];
  attachment?: Attachment;
  isUnread?: boolean;
  failureCount?: number;
  failureReason?: FailureReason;
}

/** The text that is sent. U+0085 is a line end that the server trims and `trim` does not. */
export function normalizeBody(text: string): string {
  return text.replace(/\r\n?|\u0085/g, '\n').trim();
}

/** Unicode code points, as the server counts them: an emoji is one, not two UTF-16 units. */
export function getBodyLength(text: string): number {
  return [...normalizeBody(text)].length;
}

/** The error messages are codes: the composer words them in the rider's language. */
export const bodySchema = string()
  .defined()
  .test('minLength', 'empty', (text) => getBodyLength(text) > 0)
  .test('maxLength', 'tooLong', (text) => getBodyLength(text) <= MAX_BODY_LENGTH);

export function getRetryDelayMs(failureCount: number): number {
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
}

/** Only an unreachable server is worth another attempt. */
export function applyFailure(message: ThreadMessage, failureReason: FailureReason): ThreadMessage {
  if (message.status !== 'pending') return message;
  const failureCount = (message.failureCount ?? 0) + 1;
  const isFinal = failureReason !== 'unreachable' || failureCount >= MAX_FAILURE_COUNT;
  return isFinal ? { ...message, status: 'failed', failureReason } : { ...message, failureCount };
}

/** The server's messages in its order, then the unsent ones in the order of writing. */
export function mergeMessages(
  messages: readonly ThreadMessage[],
  serverMessages: readonly FeedbackMessage[],
): ThreadMessage[] {
  const messagesById = new Map(messages.map((message) => [message.id, message]));
  for (const { id, from: sender, body, sentAt } of serverMessages) {
    // Any sender that a newer server adds is not the rider.
    const from = sender === 'user' ? 'user' : 'team';
    const known = messagesById.get(id);
    const isUnread = known ? known.isUnread : from === 'team';
    messagesById.set(id, { id, from, body, sentAt, status: 'sent', attachment: known?.attachment, isUnread });
  }
  const merged = [...messagesById.values()];
  const sent = merged.filter(({ status }) => status === 'sent');
  sent.sort((a, b) => Date.parse(a.sentAt) - Date.parse(b.sentAt));
  return [...sent, ...merged.filter(({ status }) => status !== 'sent')];
}
