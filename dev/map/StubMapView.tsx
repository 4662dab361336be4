import { useMemo, useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import Svg, { G, Path } from 'react-native-svg';

import { getCoordinatesAtOffset, type Camera } from '@/domain/mapCamera';
import type { MapViewProps } from '@/services/mapTypes';
import { TOUCH_TARGET } from '@/theme/layout';
import { MAP_COLORS, useMapScheme } from '@/theme/mapColors';

import { createPolylinePath, DRAWING_ZOOM, toDrawingPoint } from './drawing';
import { StubBackground } from './StubBackground';
import { useVisibleMarkers } from './useVisibleMarkers';

const MIN_ZOOM = 10;
const MAX_ZOOM = 19;
const WHEEL_PIXELS_PER_ZOOM = 300;

/** A drawn map for the browser preview. It pans by dragging, and zooms by pinching or with the wheel. */
export function StubMapView(props: MapViewProps): ReactElement {
  const { camera, size, routes, MarkerSymbol, onCameraChange, onMarkerPress } = props;
  const markers = useVisibleMarkers(props);
  const colors = MAP_COLORS[useMapScheme()];
  const [height, setHeight] = useState(size.height);
  const [gestureStart, setGestureStart] = useState(camera);
  const paths = useMemo(() => routes.map(({ shape }) => createPolylinePath(shape)), [routes]);

  const zoomFrom = ({ zoom }: Camera, delta: number): void =>
    onCameraChange?.({ ...camera, zoom: Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, zoom + delta)) });
  const pan = usePanGesture({
    runOnJS: true,
    onBegin: () => setGestureStart(camera),
    maxPointers: 1,
    onUpdate: ({ translationX, translationY }) =>
      onCameraChange?.({
        ...camera,
        ...getCoordinatesAtOffset(gestureStart, { x: -translationX, y: -translationY }),
      }),
  });
  const pinch = usePinchGesture({
    runOnJS: true,
    onBegin: () => setGestureStart(camera),
    onUpdate: (event) => zoomFrom(gestureStart, Math.log2(event.scale)),
  });
  const gesture = useSimultaneousGestures(pan, pinch);
  // React Native's types have no wheel event; react-native-web forwards it.
  const wheelProps = {
    onWheel: ({ deltaY }: WheelEvent) => zoomFrom(camera, -deltaY / WHEEL_PIXELS_PER_ZOOM),
  };

  const scale = 2 ** (camera.zoom - DRAWING_ZOOM);
  const center = toDrawingPoint(camera.lat, camera.lon);
  const origin = { x: size.width / 2 - center.x * scale, y: height / 2 - center.y * scale };

  return (
    <GestureDetector gesture={gesture}>
      <View
        {...wheelProps}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height || height)}
        style={[StyleSheet.absoluteFill, styles.map, { backgroundColor: colors.land }]}
      >
        <Svg width={size.width} height={height}>
          <G transform={`translate(${origin.x} ${origin.y}) scale(${scale})`}>
            <StubBackground colors={colors} scale={scale} />
            <G fill="none" strokeLinejoin="round" strokeLinecap="round">
              {routes.map(({ id, color, width }, index) => (
                <Path key={id} d={paths[index]} stroke={color} strokeWidth={width / scale} />
              ))}
            </G>
          </G>
        </Svg>
        {markers.map((marker) => {
          const { id, lat, lon, label, ...appearance } = marker;
          const { x, y } = toDrawingPoint(lat, lon);
          return (
            <Pressable
              key={id}
              role="button"
              aria-label={label}
              // Focusing a marker beyond the edge would scroll the clipped view.
              tabIndex={-1}
              onPress={() => onMarkerPress?.(marker)}
              style={[styles.marker, { left: origin.x + x * scale, top: origin.y + y * scale }]}
            >
              <MarkerSymbol {...appearance} />
            </Pressable>
          );
        })}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden' },
  marker: { position: 'absolute', margin: -TOUCH_TARGET / 2 },
});
