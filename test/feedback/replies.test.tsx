import { screen } from '@testing-library/react-native';

import { DAY_MS, MINUTE_MS } from '@/utils/duration';

import { advanceTime, pressButton, setAppState } from '../renderApp';
import { openFeedback, renderFeedback, sendMessage } from './feedbackHarness';

const THREAD_POLL_MS = 30_100;

async function renderSentMessage() {
  const app = await renderFeedback();
  await sendMessage('Hello');
  return app;
}

async function renderUnreadReply() {
  const app = await renderSentMessage();
  app.server.addReply('Thank you');
  await app.restart();
  return app;
}

async function resumeAfter(durationMs) {
  await setAppState('background');
  jest.setSystemTime(Date.now() + durationMs);
  await setAppState('active');
}

test('a rider who never wrote makes no feedback request', async () => {
  const { server } = await renderFeedback();
  await advanceTime(THREAD_POLL_MS);
  await resumeAfter(DAY_MS);
  expect(server.getRequests('/feedback')).toEqual([]);
});

test('a reply appears in the open thread', async () => {
  const { server } = await renderSentMessage();
  server.addReply('Thank you');
  await advanceTime(THREAD_POLL_MS);
  expect(screen.getByLabelText(/^Cierzo team: Thank you/)).toBeOnTheScreen();
});

test('a reply written just before the next message is not skipped', async () => {
  const { server } = await renderSentMessage();
  server.addReply('Thank you');
  await sendMessage('One more thing');
  await advanceTime(THREAD_POLL_MS);
  const labels = screen.getAllByLabelText(/^(You|Cierzo team):/).map(({ props }) => props['aria-label']);
  expect(labels).toEqual([
    expect.stringContaining('Hello'),
    expect.stringContaining('Thank you'),
    expect.stringContaining('One more thing'),
  ]);
});

test('a poll asks only for messages after the last one read', async () => {
  const { server } = await renderSentMessage();
  await advanceTime(THREAD_POLL_MS);
  expect(server.getFeedbackRequests('GET').at(-1).query.since).toBe(server.messages[0].sentAt);
});

test('the settings button announces an unread reply', async () => {
  await renderUnreadReply();
  expect(screen.getByRole('button', { name: 'Settings, 1 unread reply' })).toBeOnTheScreen();
});

test('opening the thread clears the unread mark', async () => {
  await renderUnreadReply();
  await openFeedback();
  await pressButton('Back');
  await pressButton('Back');
  expect(screen.getByRole('button', { name: 'Settings' })).toBeOnTheScreen();
});

test('the thread is readable after a restart without a connection', async () => {
  const app = await renderUnreadReply();
  await app.setOnline(false);
  await app.restart({ path: '/settings/feedback' });
  expect(screen.getByText('Thank you')).toBeOnTheScreen();
});

test('a failed poll is reported in the thread', async () => {
  const { server } = await renderSentMessage();
  server.isReachable = false;
  await advanceTime(THREAD_POLL_MS);
  expect(screen.getByText(/can't check for replies/)).toBeOnTheScreen();
});

test.each([
  ['14 minutes', 14 * MINUTE_MS, 0],
  ['16 minutes', 16 * MINUTE_MS, 1],
  ['31 days', 31 * DAY_MS, 0],
])(
  'outside the thread, resuming after %s (%d ms) makes %d requests',
  async (_name, durationMs, expectedCount) => {
    const { server } = await renderUnreadReply();
    server.requests.length = 0;
    await resumeAfter(durationMs);
    expect(server.getRequests('/feedback')).toHaveLength(expectedCount);
  },
);

test('replies are not polled in the background', async () => {
  const { server } = await renderSentMessage();
  await setAppState('background');
  server.requests.length = 0;
  await advanceTime(60 * MINUTE_MS);
  expect(server.getRequests('/feedback')).toEqual([]);
});
