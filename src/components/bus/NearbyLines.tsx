import { useRouter } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/common/ListCard';
import { SectionLabel } from '@/components/common/SectionLabel';
import { findRouteEntry } from '@/domain/busBoard';
import { getNearbySavedLines, isNightTime, type BusNetwork, type NearbyLine } from '@/domain/busLines';
import { isWithinWalkingRange } from '@/domain/walk';
import { useBusBoard } from '@/hooks/useBusBoard';
import { useClockSelector } from '@/hooks/useClockSelector';
import { usePoleWalk } from '@/hooks/usePoleWalk';
import { usePrecisePosition } from '@/hooks/usePrecisePosition';
import { formatSpokenWalk, formatWalkTime } from '@/i18n/formatWalk';
import { selectBusRoute } from '@/stores/busSelection';
import { useSavedLineStore } from '@/stores/savedLineStore';
import type { BusPole } from '@/types/models';

import { BoardRow } from './BoardRow';
import { SavedLinesHint } from './SavedLinesHint';

interface NearbyLineRowProps extends NearbyLine {
  network: BusNetwork;
}

function NearbyLineRow({ network, line, direction, pole }: NearbyLineRowProps): ReactElement | null {
  const { t } = useTranslation();
  const { board, isLoading } = useBusBoard(network, pole);
  const walk = usePoleWalk(pole);
  const entry = findRouteEntry(board, { poleId: pole.id, lineId: line.id, dir: direction.dir });
  if (!entry) return null;

  return (
    <BoardRow
      entry={entry}
      isLoading={isLoading}
      poleDescription={{
        text: walk ? `${formatWalkTime(t, walk)} · ${pole.street}` : pole.street,
        spokenText: walk ? `${pole.street}, ${formatSpokenWalk(t, walk)}` : pole.street,
      }}
      onPress={() => selectBusRoute(network, entry)}
    />
  );
}

interface NearbyLinesProps {
  network: BusNetwork;
  /** Stands for the rider's position when that is unknown or far away. */
  shownPole: BusPole;
}

/** The next bus of the rider's saved lines, each at its own nearest pole. */
export function NearbyLines({ network, shownPole }: NearbyLinesProps): ReactElement | null {
  const { t } = useTranslation();
  const router = useRouter();
  const savedLines = useSavedLineStore((state) => state.lines);
  const position = usePrecisePosition();
  const isNight = useClockSelector(isNightTime);
  const origin = position && isWithinWalkingRange(position, shownPole) ? position : shownPole;
  const nearbyLines = useMemo(
    () => getNearbySavedLines(network, savedLines, origin, isNight),
    [network, savedLines, origin, isNight],
  );
  if (savedLines.length > 0 && nearbyLines.length === 0) return null;

  return (
    <>
      <SectionLabel>{t('bus.lines.savedNearby')}</SectionLabel>
      <ListCard>
        {savedLines.length === 0 && <SavedLinesHint onPress={() => router.navigate('/bus/lines')} />}
        {nearbyLines.map((nearbyLine) => (
          <NearbyLineRow key={nearbyLine.line.id} network={network} {...nearbyLine} />
        ))}
      </ListCard>
    </>
  );
}
