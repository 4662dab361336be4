import { useEffect } from 'react';

import { getDistanceMeters, type Position } from '@/domain/geo';
import { useServices } from '@/providers/ServicesContext';
import { useDeviceStore } from '@/stores/deviceStore';
import { SECOND_MS } from '@/utils/duration';

const FIRST_FIX_TIMEOUT_MS = 3 * SECOND_MS;
/** A smaller change of position or accuracy alters no figure, so it is not worth a render. */
const MIN_CHANGE_METERS = 5;

function updatePosition(position: Position): void {
  const previous = useDeviceStore.getState().position;
  const isUnchanged =
    previous !== null &&
    getDistanceMeters(previous, position) < MIN_CHANGE_METERS &&
    Math.abs(previous.accuracyMeters - position.accuracyMeters) < MIN_CHANGE_METERS;
  if (!isUnchanged) useDeviceStore.setState({ position, isLocating: false });
}

/** The app's one location watch. Screens read its result from the device store. */
export function useLocationTracking(): void {
  const { location } = useServices();
  const isForeground = useDeviceStore((device) => device.isForeground);
  const isGranted = useDeviceStore((device) => device.locationPermission === 'granted');

  useEffect(() => {
    if (!isForeground) return;
    void location
      .getPermission()
      .then((locationPermission) => useDeviceStore.setState({ locationPermission }));
  }, [location, isForeground]);

  useEffect(() => {
    if (!isForeground || !isGranted) return;

    let isWatching = true;
    const timeout = setTimeout(() => useDeviceStore.setState({ isLocating: false }), FIRST_FIX_TIMEOUT_MS);
    const unsubscribe = location.watchPosition(updatePosition);
    void location.getRecentPosition().then((position) => {
      if (isWatching && position && !useDeviceStore.getState().position) updatePosition(position);
    });

    return () => {
      isWatching = false;
      clearTimeout(timeout);
      unsubscribe();
      // The rider may be elsewhere when the watch restarts.
      useDeviceStore.setState({ position: null, isLocating: true });
    };
  }, [location, isForeground, isGranted]);
}
