import { useMemo } from 'react';

import { getBusBoard, type BoardEntry } from '@/domain/busBoard';
import type { BusNetwork } from '@/domain/busLines';
import type { BusEstimates, BusPole } from '@/types/models';

import { useBusEstimates } from './useBusEstimates';
import type { Feed } from './useFeed';

interface BusBoard {
  /** Lists the pole's lines before any response, and when there is none. */
  board: BoardEntry[];
  feed: Feed<BusEstimates>;
  isLoading: boolean;
}

export function useBusBoard(network: BusNetwork, pole: BusPole): BusBoard {
  const feed = useBusEstimates(pole.id);
  const { data, problem } = feed;
  const board = useMemo(() => getBusBoard(network, pole, data), [network, pole, data]);
  return { board, feed, isLoading: !data && !problem };
}
