import { useState } from 'react';

import { CITY_CAMERA, type Camera } from '@/domain/mapCamera';

import { useRiderCamera } from './useRiderCamera';

/** A map's camera. Until it is set, it shows the rider, or the city when there is no position. */
export function useMapCamera(getInitialCamera: () => Camera | undefined): [Camera, (camera: Camera) => void] {
  const riderCamera = useRiderCamera();
  const [camera, setCamera] = useState(getInitialCamera);
  return [camera ?? riderCamera ?? CITY_CAMERA, setCamera];
}
