import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NetworkPlaceholder } from '@/components/common/NetworkPlaceholder';
import { CardScrollView, StackScreen } from '@/components/common/StackScreen';
import { LineStopList } from '@/components/tram/LineStopList';
import { useNetwork } from '@/hooks/useNetwork';

export default function TramLineRoute(): ReactElement {
  const { t } = useTranslation();
  const stops = useNetwork().data?.tramStops;
  return (
    <StackScreen title={t('tram.line')} subtitle={stops && t('tram.stopCount', { count: stops.length })}>
      {stops ? (
        <LineStopList stops={stops} />
      ) : (
        <CardScrollView>
          <NetworkPlaceholder />
        </CardScrollView>
      )}
    </StackScreen>
  );
}
