import { useRouter } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/common/IconButton';
import { ModeHeader } from '@/components/common/ModeHeader';
import { SelectionPrompt } from '@/components/common/SelectionPrompt';
import { TabScreen } from '@/components/common/TabScreen';
import { useBikeStations } from '@/hooks/useBikeStations';
import { useSelection } from '@/hooks/useSelection';
import { useStationRanking } from '@/hooks/useStationRanking';
import type { BikeStation } from '@/types/models';

import { StationScreen } from './StationScreen';
import { StationsPlaceholder } from './StationsPlaceholder';

const NO_STATIONS: BikeStation[] = [];

export function BikeTab(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const feed = useBikeStations();
  const stations = feed.data?.stations ?? NO_STATIONS;
  const ranking = useStationRanking(stations);
  // The nearest is decided by the walk, so the shortest walk is the only candidate.
  const nearest = ranking[0]?.station;
  const candidates = useMemo(() => (nearest ? [nearest] : []), [nearest]);
  const selection = useSelection('bike', stations, candidates);

  const openSearch = (): void => router.navigate('/bike/search');
  const searchButton = <IconButton icon="magnify" label={t('search.open')} onPress={openSearch} />;

  if (selection.status === 'selected') {
    return (
      <StationScreen
        station={selection.item}
        reason={selection.reason}
        stations={stations}
        ranking={ranking}
        feed={feed}
        searchButton={searchButton}
        onSearch={openSearch}
      />
    );
  }
  return (
    <TabScreen header={<ModeHeader mode="bike" actionCount={2} />} actions={searchButton}>
      {feed.data && selection.status !== 'locating' ? (
        <SelectionPrompt mode="bike" status={selection.status} items={stations} onChoose={openSearch} />
      ) : (
        <StationsPlaceholder feed={feed} layout="tab" />
      )}
    </TabScreen>
  );
}
