import type { ReactElement } from 'react';

import { ModeStack } from '@/components/common/ModeStack';

export default function BikeLayout(): ReactElement {
  return <ModeStack mode="bike" />;
}
