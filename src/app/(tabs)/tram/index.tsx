import type { ReactElement } from 'react';

import { ModeHeader } from '@/components/common/ModeHeader';
import { NetworkPlaceholder } from '@/components/common/NetworkPlaceholder';
import { TabScreen } from '@/components/common/TabScreen';
import { TramTab } from '@/components/tram/TramTab';
import { useNetwork } from '@/hooks/useNetwork';

export default function TramRoute(): ReactElement {
  const { data: network } = useNetwork();
  if (network) return <TramTab stops={network.tramStops} />;
  return (
    <TabScreen header={<ModeHeader mode="tram" />}>
      <NetworkPlaceholder />
    </TabScreen>
  );
}
