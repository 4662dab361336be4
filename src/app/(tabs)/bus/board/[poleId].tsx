import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { MissingItemScreen } from '@/components/bus/MissingItemScreen';
import { PoleBoardScreen } from '@/components/bus/PoleBoardScreen';
import { useBusNetwork } from '@/hooks/useBusNetwork';

export default function PoleBoardRoute(): ReactElement {
  const { poleId } = useLocalSearchParams<{ poleId: string }>();
  const network = useBusNetwork();
  const pole = network?.polesById.get(poleId);
  if (!network || !pole) return <MissingItemScreen kind="pole" id={poleId} hasNetwork={!!network} />;
  return <PoleBoardScreen network={network} pole={pole} />;
}
