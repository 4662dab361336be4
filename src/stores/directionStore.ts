import { number, object, string } from 'yup';

import { incrementDirectionUsage, type DirectionUsage } from '@/domain/directionMemory';
import { TRAM_DIRECTIONS } from '@/domain/tramLine';

import { createPersistedStore } from './createPersistedStore';
import { createListParser } from './storedFields';

const usageSchema = object({
  stopId: string().required(),
  direction: string().oneOf(TRAM_DIRECTIONS).required(),
  count: number().required(),
  lastUsed: string().required(),
});

export const useDirectionStore = createPersistedStore<{ history: DirectionUsage[] }>({
  name: 'directions',
  version: 1,
  fields: { history: createListParser(usageSchema) },
});

export function recordDirectionPick(pick: Omit<DirectionUsage, 'count'>): void {
  useDirectionStore.setState(({ history }) => ({ history: incrementDirectionUsage(history, pick) }));
}
