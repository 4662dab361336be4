import type { Position } from '@/domain/geo';
import { isPrecisePosition } from '@/domain/walk';
import { useDeviceStore } from '@/stores/deviceStore';

/** The rider's position when it is accurate enough to show a distance. */
export function usePrecisePosition(): Position | null {
  return useDeviceStore(({ position }) => (position && isPrecisePosition(position) ? position : null));
}
