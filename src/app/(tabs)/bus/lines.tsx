import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LineList } from '@/components/bus/LineList';
import { NetworkPlaceholder } from '@/components/common/NetworkPlaceholder';
import { CardScrollView, StackScreen } from '@/components/common/StackScreen';
import { useBusNetwork } from '@/hooks/useBusNetwork';

export default function BusLinesRoute(): ReactElement {
  const { t } = useTranslation();
  const network = useBusNetwork();
  return (
    <StackScreen
      title={t('bus.lines.title')}
      subtitle={network && t('bus.lines.count', { count: network.lines.length })}
    >
      {/* A star adds a row to "My lines" above; the row under the rider's finger must stay there. */}
      <CardScrollView maintainVisibleContentPosition={{ minIndexForVisible: 0 }}>
        {network ? <LineList network={network} /> : <NetworkPlaceholder />}
      </CardScrollView>
    </StackScreen>
  );
}
