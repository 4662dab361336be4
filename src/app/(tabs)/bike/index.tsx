import type { ReactElement } from 'react';

import { ModeHeader } from '@/components/common/ModeHeader';
import { TabScreen } from '@/components/common/TabScreen';

export default function BikeRoute(): ReactElement {
  return <TabScreen header={<ModeHeader mode="bike" />} />;
}
