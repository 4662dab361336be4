import type { ReactElement } from 'react';

import { NumberedStationRow } from '@/components/bike/StationRow';
import { StationsPlaceholder } from '@/components/bike/StationsPlaceholder';
import { SearchScreen } from '@/components/search/SearchScreen';
import type { SearchFields } from '@/domain/search';
import { useBikeStations } from '@/hooks/useBikeStations';
import { useIsFeedStale } from '@/hooks/useIsFeedStale';
import type { BikeStation } from '@/types/models';

function getSearchFields({ postNumber, name }: BikeStation): SearchFields {
  return { number: postNumber, name };
}

export default function BikeSearchRoute(): ReactElement {
  const feed = useBikeStations();
  const isStale = useIsFeedStale(feed);
  return (
    <SearchScreen
      mode="bike"
      items={feed.data?.stations}
      getFields={getSearchFields}
      renderItem={(station) => <NumberedStationRow station={station} isStale={isStale} />}
      placeholder={<StationsPlaceholder feed={feed} layout="list" />}
    />
  );
}
