import { act, screen } from '@testing-library/react-native';

/** The props of the `FakeMapView` of the topmost screen. */
export function getMapProps() {
  return screen.getAllByTestId('map', { includeHiddenElements: true }).at(-1).props;
}

export function getMarkerLabels() {
  return getMapProps().markers.map(({ label }) => label);
}

/** Reports the end of a pan or a pinch. */
export async function moveCamera(changes) {
  const { camera, onCameraChange } = getMapProps();
  await act(() => onCameraChange({ ...camera, ...changes }));
}
