import { Fragment, memo, useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type MapView from 'react-native-maps';
import { Polyline, type Region } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { getBounds, getZoomForSpan, isSameCamera, type Camera, type Size } from '@/domain/mapCamera';
import { MAP_COLORS, useMapScheme } from '@/theme/mapColors';

import type { MapMarker, MapRoute, MapViewProps } from '../../mapTypes';
import { ClusteringMapView } from './ClusteringMapView';
import { GOOGLE_MAP_STYLES } from './googleMapStyles';
import { NativeMarker } from './NativeMarker';

const CAMERA_ANIMATION_MS = 350;
/** A map shows a requested zoom of 16 as 15.99, which the clustering library would floor to 15. */
const ZOOM_MARGIN = 0.05;
/** Less than the share of `size.height` that the view has, so that the width sets the zoom. */
const REGION_HEIGHT_RATIO = 0.7;

/** Apple Maps has no zoom levels, so the camera is a region. */
function toRegion(camera: Camera, { width, height }: Size): Region {
  const { west, south, east, north } = getBounds(
    { ...camera, zoom: camera.zoom + ZOOM_MARGIN },
    { width, height: REGION_HEIGHT_RATIO * height },
  );
  return {
    latitude: camera.lat,
    longitude: camera.lon,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

const NativeRoute = memo(function NativeRoute(props: MapRoute & { zIndex: number }): ReactElement {
  const { shape, color, width, zIndex } = props;
  return (
    <Polyline
      coordinates={shape.map(([latitude, longitude]) => ({ latitude, longitude }))}
      strokeColor={color}
      strokeWidth={width}
      zIndex={zIndex}
    />
  );
});

/** Apple Maps on iOS and Google Maps on Android. The provider learns the viewport and nothing else. */
export function NativeMapView(props: MapViewProps): ReactElement {
  const { camera, size, markers, rider, clustering, routes, MarkerSymbol, onCameraChange, onMarkerPress } =
    props;
  const scheme = useMapScheme();
  const isMotionReduced = useReducedMotion();
  const map = useRef<MapView>(null);
  const shownCamera = useRef(camera);
  const [initialRegion] = useState(() => toRegion(camera, size));
  const [isReady, setIsReady] = useState(false);
  const isInteractive = onCameraChange !== undefined;

  // A new callback on each render would rebuild the cluster index and render every marker.
  const latestOnMarkerPress = useRef(onMarkerPress);
  useEffect(() => {
    latestOnMarkerPress.current = onMarkerPress;
  });
  const pressMarker = useCallback((marker: MapMarker) => latestOnMarkerPress.current?.(marker), []);

  useEffect(() => {
    if (!isReady || isSameCamera(camera, shownCamera.current)) return;
    shownCamera.current = camera;
    map.current?.animateToRegion(toRegion(camera, size), isMotionReduced ? 0 : CAMERA_ANIMATION_MS);
  }, [camera, size, isReady, isMotionReduced]);

  const reportRegion = ({ latitude, longitude, longitudeDelta }: Region): void => {
    // Before its first layout, Google Maps reports an empty region.
    if (!isReady || !onCameraChange || longitudeDelta <= 0) return;
    shownCamera.current = { lat: latitude, lon: longitude, zoom: getZoomForSpan(longitudeDelta, size.width) };
    onCameraChange(shownCamera.current);
  };

  return (
    <ClusteringMapView
      mapRef={map}
      markers={markers}
      clustering={clustering}
      MarkerSymbol={MarkerSymbol}
      onSymbolPress={pressMarker}
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={reportRegion}
      userInterfaceStyle={scheme}
      customMapStyle={GOOGLE_MAP_STYLES[scheme]}
      loadingBackgroundColor={MAP_COLORS[scheme].land}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      // The rider is a marker, so the provider's own location service stays off.
      showsUserLocation={false}
      showsMyLocationButton={false}
      showsPointsOfInterests={false}
      showsIndoors={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
    >
      {/* Apple Maps ignores `zIndex` and draws a new or changed route on top, so all remount in order. */}
      <Fragment key={routes.map(({ id, color }) => id + color).join()}>
        {routes.map((route, index) => (
          <NativeRoute key={route.id} {...route} zIndex={index} />
        ))}
      </Fragment>
      {rider && <NativeMarker {...rider} MarkerSymbol={MarkerSymbol} onPress={pressMarker} />}
    </ClusteringMapView>
  );
}
