import type { ReactElement } from 'react';

import { BusTab } from '@/components/bus/BusTab';
import { ModeHeader } from '@/components/common/ModeHeader';
import { NetworkPlaceholder } from '@/components/common/NetworkPlaceholder';
import { TabScreen } from '@/components/common/TabScreen';
import { useBusNetwork } from '@/hooks/useBusNetwork';

export default function BusRoute(): ReactElement {
  const network = useBusNetwork();
  if (network) return <BusTab network={network} />;
  return (
    <TabScreen header={<ModeHeader mode="bus" />}>
      <NetworkPlaceholder />
    </TabScreen>
  );
}
