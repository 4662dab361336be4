import { fireEvent, screen } from '@testing-library/react-native';
import { useEffect, useImperativeHandle, useState } from 'react';
import { Dimensions, View } from 'react-native';

import { getBounds } from '@/domain/mapCamera';

// A mock of react-native-maps, with queries. Everything above it, the clustering library included, is real.

const TAB_BAR_HEIGHT = 83;

export const animateToRegion = jest.fn();
export const onMarkerRender = jest.fn();
export const onMarkerMount = jest.fn();
export const onPolylineMount = jest.fn();

export default function MapView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ animateToRegion }));
  return <View testID="native-map" {...props} />;
}

export function Marker(props) {
  const { identifier } = props;
  onMarkerRender(identifier);
  useEffect(() => void onMarkerMount(identifier), [identifier]);
  return <View testID="native-marker" {...props} />;
}

export function Polyline({ strokeColor }) {
  const [initialColor] = useState(strokeColor);
  useEffect(() => void onPolylineMount(initialColor), [initialColor]);
  return null;
}

export function getNativeMap() {
  return screen.getByTestId('native-map', { includeHiddenElements: true });
}

export function getMarkers() {
  return screen.getAllByTestId('native-marker', { includeHiddenElements: true }).map(({ props }) => props);
}

export function getMarkerIds() {
  return getMarkers().map(({ identifier }) => identifier);
}

/** The bounds that a full-screen map shows. */
export function getViewportBounds(camera) {
  const { width, height } = Dimensions.get('window');
  return getBounds(camera, { width, height: height - TAB_BAR_HEIGHT });
}

export async function reportRegion(region) {
  await fireEvent(getNativeMap(), 'regionChangeComplete', region);
}

/** Reports the end of a pan or a pinch. */
export async function reportCamera(camera) {
  const { west, south, east, north } = getViewportBounds(camera);
  await reportRegion({
    latitude: camera.lat,
    longitude: camera.lon,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  });
}

/** Ends the last animation slightly short of its zoom, as a native map does. */
export async function finishAnimation() {
  const [region] = animateToRegion.mock.lastCall;
  await reportRegion({ ...region, longitudeDelta: 1.01 * region.longitudeDelta });
}
