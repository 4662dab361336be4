import type { ReactElement } from 'react';

import { ModeHeader } from '@/components/common/ModeHeader';
import { TabScreen } from '@/components/common/TabScreen';

export default function BusRoute(): ReactElement {
  return <TabScreen header={<ModeHeader mode="bus" />} />;
}
