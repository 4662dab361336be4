import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildPosition } from '../builders/geo';
import { GRAN_VIA, PLAZA_ESPANA } from '../builders/tram';
import { advanceTime, flushPendingWork, pressButton, pressElement, setAppState } from '../renderApp';
import { getComposer, renderFeedback, sendMessage, typeMessage } from './feedbackHarness';

const position = buildPosition(PLAZA_ESPANA, { east: 200 });

function getDraftWrites() {
  return AsyncStorage.setItem.mock.calls.filter(([key]) => key === 'cierzo.feedbackDraft');
}

test('says that a message reaches the team and not the operators', async () => {
  await renderFeedback();
  expect(screen.getByText(/people who make Cierzo, not the tram, bus or Bizi operators/)).toBeOnTheScreen();
});

test('a sent message appears in the thread and leaves the composer empty', async () => {
  await renderFeedback();
  await sendMessage('The tram is early');
  expect(screen.getByLabelText('You: The tram is early. Sent 08:30')).toBeOnTheScreen();
  expect(getComposer()).toHaveDisplayValue('');
});

test('a message carries the app version and no stop by default', async () => {
  const { server } = await renderFeedback({ position });
  await sendMessage('Hello');
  expect(server.messages[0].context).toEqual({ appVersion: '1.2.3' });
});

test('attaches the nearest stop on request', async () => {
  const { server } = await renderFeedback({ position });
  await pressElement(screen.getByRole('checkbox', { name: 'Attach Plaza España' }));
  await sendMessage('Hello');
  expect(server.messages[0].context).toEqual({ appVersion: '1.2.3', stopId: PLAZA_ESPANA.id, mode: 'tram' });
  expect(screen.getByLabelText(/Attached: Plaza España/)).toBeOnTheScreen();
});

test('offers the stop that the rider picked instead of the nearest', async () => {
  await renderFeedback({ position, path: `/tram/${GRAN_VIA.id}` });
  expect(screen.getByRole('checkbox', { name: 'Attach Gran Vía' })).toBeOnTheScreen();
});

test('offers no attachment when no stop was on screen', async () => {
  await renderFeedback();
  expect(screen.queryByRole('checkbox')).toBeNull();
});

test('trims the text and normalises its line ends', async () => {
  const { server } = await renderFeedback();
  await sendMessage('  first\r\nsecond \n');
  expect(server.getBodies()).toEqual(['first\nsecond']);
});

test('blank text is explained and not sent', async () => {
  const { server } = await renderFeedback();
  await sendMessage(' \n\u0085 ');
  expect(screen.getByText('Write a message first.')).toBeOnTheScreen();
  expect(server.getRequests('/feedback')).toEqual([]);
});

test('2,000 emoji count as 2,000 characters', async () => {
  const { server } = await renderFeedback();
  await typeMessage('🚋'.repeat(2000));
  expect(screen.getByText('2000 / 2000')).toBeOnTheScreen();
  await pressButton('Send');
  expect(server.messages).toHaveLength(1);
});

test('oversized text is explained as soon as it is pasted', async () => {
  await renderFeedback();
  await typeMessage('a'.repeat(2001));
  expect(screen.getByText(/^1 character too long/)).toBeOnTheScreen();
});

test('oversized text is kept and not sent', async () => {
  const { server } = await renderFeedback();
  await sendMessage('a'.repeat(2001));
  expect(getComposer()).toHaveDisplayValue('a'.repeat(2001));
  expect(server.getRequests('/feedback')).toEqual([]);
});

test('a double tap sends one message', async () => {
  const { server } = await renderFeedback();
  await typeMessage('Hello');
  const button = screen.getByRole('button', { name: 'Send' });
  await act(() => {
    button.props.onClick({ nativeEvent: {} });
    button.props.onClick({ nativeEvent: {} });
  });
  await flushPendingWork();
  expect(server.getBodies()).toEqual(['Hello']);
});

test('a draft survives leaving the screen at once', async () => {
  await renderFeedback();
  await typeMessage('Half a thou');
  await pressButton('Back');
  await pressButton(/^Feedback/);
  expect(getComposer()).toHaveDisplayValue('Half a thou');
});

test('a draft survives a restart', async () => {
  const app = await renderFeedback();
  await typeMessage('Half a thou');
  await advanceTime(1000);
  await app.restart({ path: '/settings/feedback' });
  expect(getComposer()).toHaveDisplayValue('Half a thou');
});

test('a draft is stored when the app leaves the foreground', async () => {
  await renderFeedback();
  await typeMessage('Half a thou');
  await setAppState('background');
  expect(await AsyncStorage.getItem('cierzo.feedbackDraft')).toContain('Half a thou');
});

test('continuous typing causes one storage write', async () => {
  await renderFeedback();
  AsyncStorage.setItem.mockClear();
  for (const text of ['H', 'He', 'Hel', 'Hell', 'Hello']) {
    await fireEvent.changeText(getComposer(), text);
    await advanceTime(300);
  }
  await advanceTime(1000);
  expect(getDraftWrites()).toHaveLength(1);
});

test('a sent message does not return as a draft', async () => {
  const app = await renderFeedback();
  await typeMessage('Hello');
  await advanceTime(1000);
  await pressButton('Send');
  await app.restart({ path: '/settings/feedback' });
  expect(getComposer()).toHaveDisplayValue('');
});
