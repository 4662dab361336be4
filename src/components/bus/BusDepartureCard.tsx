import type { ReactElement } from 'react';

import { DepartureCard } from '@/components/common/DepartureCard';
import type { DatedFeed } from '@/components/common/FeedStatus';
import { getBusTimetableKey, type BoardEntry } from '@/domain/busBoard';
import { findOppositeRoute, type BusNetwork } from '@/domain/busLines';
import type { Walk } from '@/domain/walk';
import { useBusEntryBadge } from '@/hooks/useBusEntryStatus';
import { usePrecisePosition } from '@/hooks/usePrecisePosition';
import { playLightHaptic } from '@/services/haptics';
import { selectBusRoute } from '@/stores/busSelection';
import { rememberLineDirection } from '@/stores/savedLineStore';

interface BusDepartureCardProps {
  network: BusNetwork;
  entry: BoardEntry;
  walk: Walk | null;
  feed: DatedFeed;
}

/** The next bus of one line. Its direction button moves to the pole of the other direction. */
export function BusDepartureCard({ network, entry, walk, feed }: BusDepartureCardProps): ReactElement {
  const { lineCode, lineColor } = useBusEntryBadge(entry);
  const position = usePrecisePosition();
  const oppositeRoute = findOppositeRoute(network, entry, position);

  const switchDirection =
    oppositeRoute &&
    ((): void => {
      playLightHaptic();
      rememberLineDirection(oppositeRoute.lineId, oppositeRoute.dir);
      selectBusRoute(network, oppositeRoute);
    });

  return (
    <DepartureCard
      subject={{ mode: 'bus', lineCode, destination: entry.destination }}
      lineColor={lineColor}
      list={entry.list}
      timetableKey={getBusTimetableKey(entry)}
      walk={walk}
      feed={feed}
      onSwitchDirection={switchDirection ?? undefined}
    />
  );
}
