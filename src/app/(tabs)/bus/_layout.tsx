import type { ReactElement } from 'react';

import { ModeStack } from '@/components/common/ModeStack';

export default function BusLayout(): ReactElement {
  return <ModeStack mode="bus" />;
}
