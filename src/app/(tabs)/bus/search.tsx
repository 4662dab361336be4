import type { ReactElement } from 'react';

import { PoleSearchRow } from '@/components/bus/PoleSearchRow';
import { NetworkPlaceholder } from '@/components/common/NetworkPlaceholder';
import { SearchScreen } from '@/components/search/SearchScreen';
import type { SearchFields } from '@/domain/search';
import { useBusNetwork } from '@/hooks/useBusNetwork';
import type { BusPole } from '@/types/models';

function getSearchFields({ number, street }: BusPole): SearchFields {
  return { number, name: street };
}

export default function PoleSearchRoute(): ReactElement {
  const network = useBusNetwork();
  return (
    <SearchScreen
      mode="bus"
      items={network?.poles}
      getFields={getSearchFields}
      renderItem={(pole) => network && <PoleSearchRow network={network} pole={pole} />}
      placeholder={<NetworkPlaceholder />}
    />
  );
}
