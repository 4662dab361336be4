import type { TramDirection } from '@/types/models';

export interface DirectionUsage {
  stopId: string;
  direction: TramDirection;
  count: number;
  lastUsed: string;
}

/** The direction picked most often at the stop. A tie goes to the most recent. */
export function getPreferredDirection(
  history: readonly DirectionUsage[],
  stopId: string,
): TramDirection | undefined {
  return history
    .filter((usage) => usage.stopId === stopId)
    .sort((a, b) => b.count - a.count || Date.parse(b.lastUsed) - Date.parse(a.lastUsed))[0]?.direction;
}

export function incrementDirectionUsage(
  history: readonly DirectionUsage[],
  pick: Omit<DirectionUsage, 'count'>,
): DirectionUsage[] {
  const previous = history.find(
    ({ stopId, direction }) => stopId === pick.stopId && direction === pick.direction,
  );
  return [...history.filter((usage) => usage !== previous), { ...pick, count: (previous?.count ?? 0) + 1 }];
}
