import type { Walk } from '@/domain/walk';
import type { BusPole } from '@/types/models';

import { useWalks } from './useWalks';

export function usePoleWalk({ id, lat, lon }: BusPole): Walk | null {
  return useWalks([{ mode: 'bus', id, lat, lon }])[0] ?? null;
}
