import { screen } from '@testing-library/react-native';

import { BUS_RIDER_POSITION, buildBusEstimate, createBusServer } from '../builders/bus';
import { renderApp } from '../renderApp';

export const ESTIMATES = [
  buildBusEstimate('21', ['08:39', '08:51']),
  buildBusEstimate('35', ['08:34', '08:45']),
  buildBusEstimate('35', ['08:37'], { poleId: '11', dir: 1 }),
  buildBusEstimate('Ci3', ['08:41'], { poleId: '50' }),
];

/** Opens the Bus tab 120 m from pole 10. Null `estimates` is an outage. */
export function renderBus({ estimates = ESTIMATES, ...options } = {}) {
  return renderApp({
    path: '/bus',
    position: BUS_RIDER_POSITION,
    server: createBusServer(estimates),
    ...options,
  });
}

/** The spoken sentence of the main card: the only one about a bus that is not a button. */
export function getMainCardLabel() {
  const card = screen
    .getAllByLabelText(/^(Bus|Autobús) \w+ (to|a) /)
    .find(({ props }) => props.role !== 'button');
  return card.props['aria-label'];
}

export function getButtonLabels(name) {
  return screen
    .queryAllByRole('button', { name })
    .map(({ props }) => props.accessibilityLabel ?? props['aria-label']);
}
