import { screen } from '@testing-library/react-native';

import { advanceTime, flushPendingWork, pressButton, setAppState } from '../renderApp';
import { renderFeedback, sendMessage } from './feedbackHarness';

/** The four retries wait 5, 10, 20 and 40 s. */
const ALL_RETRIES_MS = 76_000;

function queryResendButton() {
  return screen.queryByRole('button', { name: 'Resend' });
}

async function renderRejectedMessage(status, headers) {
  const app = await renderFeedback();
  app.server.rejectPosts(status, headers);
  await sendMessage('Hello');
  return app;
}

afterEach(() => AbortSignal.timeout.mockRestore?.());

test('a message written offline waits without a request', async () => {
  const app = await renderFeedback();
  await app.setOnline(false);
  await sendMessage('Hello');
  await advanceTime(ALL_RETRIES_MS);
  expect(screen.getByText('Will be sent when you are back online')).toBeOnTheScreen();
  expect(app.server.getRequests('/feedback')).toEqual([]);
});

test('pending messages are sent in order on reconnection', async () => {
  const app = await renderFeedback();
  await app.setOnline(false);
  await sendMessage('First');
  await sendMessage('Second');
  await app.setOnline(true);
  await advanceTime(10);
  expect(app.server.getBodies()).toEqual(['First', 'Second']);
});

test('a later message does not overtake one that awaits a retry', async () => {
  const { server } = await renderRejectedMessage(500);
  server.acceptPosts();
  await sendMessage('Second');
  await advanceTime(5010);
  expect(server.getBodies()).toEqual(['Hello', 'Second']);
});

test('a pending message is sent after a restart, from any screen', async () => {
  const app = await renderRejectedMessage(500);
  app.server.acceptPosts();
  await app.restart();
  expect(app.server.getBodies()).toEqual(['Hello']);
});

test('the delay doubles after each failure', async () => {
  const { server } = await renderRejectedMessage(500);
  const requestCounts = [];
  for (const durationMs of [4900, 200, 9800, 200]) {
    await advanceTime(durationMs);
    requestCounts.push(server.getFeedbackRequests('POST').length);
  }
  expect(requestCounts).toEqual([1, 2, 2, 3]);
});

test('a retry keeps the message id', async () => {
  const { server } = await renderRejectedMessage(500);
  await advanceTime(5010);
  const [first, second] = server.getFeedbackRequests('POST');
  expect(second.body).toEqual(first.body);
});

test('a message fails after five failures', async () => {
  const { server } = await renderRejectedMessage(500);
  await advanceTime(2 * ALL_RETRIES_MS);
  expect(screen.getByText('Not sent: our server is not answering')).toBeOnTheScreen();
  expect(server.getFeedbackRequests('POST')).toHaveLength(5);
});

test.each([
  [422, 'Not sent: our server refused it'],
  [429, 'Not sent: too many in a row. Wait a while'],
])('a message fails at once on HTTP %d', async (status, expectedText) => {
  await renderRejectedMessage(status);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('the page of a captive portal does not count as delivery', async () => {
  const { server } = await renderFeedback();
  server.handlers['POST /feedback'] = () => new Response('<html>Sign in</html>');
  await sendMessage('Hello');
  expect(screen.getByText('Sending…')).toBeOnTheScreen();
});

test('a send times out after 10 s', async () => {
  await renderFeedback();
  const createTimeoutSignal = jest.spyOn(AbortSignal, 'timeout');
  await sendMessage('Hello');
  expect(createTimeoutSignal).toHaveBeenNthCalledWith(1, 10_000);
});

test('waits for as long as Retry-After asks', async () => {
  const { server } = await renderRejectedMessage(503, { 'Retry-After': '60' });
  server.acceptPosts();
  await advanceTime(59_000);
  expect(server.messages).toEqual([]);
  await advanceTime(1100);
  expect(server.getBodies()).toEqual(['Hello']);
});

test("the server's overall limit does not use up the attempts", async () => {
  const { server } = await renderRejectedMessage(503, { 'Retry-After': '1' });
  await advanceTime(10_000);
  expect(server.getFeedbackRequests('POST').length).toBeGreaterThan(5);
  expect(queryResendButton()).toBeNull();
});

test('losing the connection during a send does not use up the attempts', async () => {
  const app = await renderFeedback();
  let post = app.server.deferNextPost();
  await sendMessage('Hello');
  for (let attempt = 0; attempt < 5; attempt += 1) {
    await app.setOnline(false);
    post.reject(new Error('Network request failed'));
    await flushPendingWork();
    post = app.server.deferNextPost();
    await app.setOnline(true);
  }
  expect(app.server.getFeedbackRequests('POST')).toHaveLength(6);
  expect(queryResendButton()).toBeNull();
});

test('nothing is retried in the background', async () => {
  const { server } = await renderRejectedMessage(500);
  await setAppState('background');
  await advanceTime(ALL_RETRIES_MS);
  expect(server.getRequests('/feedback')).toHaveLength(1);
});

test('a failed message can be resent', async () => {
  const { server } = await renderRejectedMessage(429);
  server.acceptPosts();
  await pressButton('Resend');
  expect(server.getBodies()).toEqual(['Hello']);
  expect(queryResendButton()).toBeNull();
});

test('a failed message can be discarded after a question', async () => {
  await renderRejectedMessage(422);
  await pressButton('Discard');
  await pressButton('Discard message');
  expect(screen.queryByText('Hello')).toBeNull();
});

test('a failed message does not block the next one', async () => {
  const { server } = await renderRejectedMessage(422);
  server.acceptPosts();
  await sendMessage('Second');
  expect(server.getBodies()).toEqual(['Second']);
});

test('Settings points out a failed message', async () => {
  await renderRejectedMessage(422);
  await pressButton('Back');
  expect(screen.getByRole('button', { name: 'Feedback, A message was not sent' })).toBeOnTheScreen();
});
