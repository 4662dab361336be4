import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { LineDetailScreen } from '@/components/bus/LineDetailScreen';
import { MissingItemScreen } from '@/components/bus/MissingItemScreen';
import { useBusNetwork } from '@/hooks/useBusNetwork';

export default function BusLineRoute(): ReactElement {
  const { lineId } = useLocalSearchParams<{ lineId: string }>();
  const network = useBusNetwork();
  const line = network?.linesById.get(lineId);
  if (!network || !line) return <MissingItemScreen kind="line" id={lineId} hasNetwork={!!network} />;
  return <LineDetailScreen key={line.id} network={network} line={line} />;
}
