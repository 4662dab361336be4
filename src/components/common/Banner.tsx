import type { ReactElement } from 'react';

import { Card } from './Card';
import { StatusStrip, type StatusStripProps } from './StatusStrip';

export function Banner(props: StatusStripProps): ReactElement {
  return (
    <Card>
      <StatusStrip {...props} />
    </Card>
  );
}
