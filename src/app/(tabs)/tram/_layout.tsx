import type { ReactElement } from 'react';

import { ModeStack } from '@/components/common/ModeStack';

export default function TramLayout(): ReactElement {
  return <ModeStack mode="tram" />;
}
