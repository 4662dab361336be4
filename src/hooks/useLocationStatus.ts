import { isPrecisePosition } from '@/domain/walk';
import { useDeviceStore } from '@/stores/deviceStore';

export type LocationStatus = 'precise' | 'approximate' | 'locating' | 'unavailable' | 'off';

export function useLocationStatus(): LocationStatus {
  return useDeviceStore(({ locationPermission, position, isLocating }) => {
    if (locationPermission === null) return 'locating';
    if (locationPermission !== 'granted') return 'off';
    if (position) return isPrecisePosition(position) ? 'precise' : 'approximate';
    return isLocating ? 'locating' : 'unavailable';
  });
}
