import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FavoriteButton } from '@/components/common/FavoriteButton';
import type { DatedFeed } from '@/components/common/FeedStatus';
import { ListCard } from '@/components/common/ListCard';
import { LocationBanner } from '@/components/common/LocationBanner';
import { SectionLabel } from '@/components/common/SectionLabel';
import { SelectionHeader } from '@/components/common/SelectionHeader';
import { TabScreen } from '@/components/common/TabScreen';
import { getNearestStations, isActiveStation, LISTED_STATION_COUNT } from '@/domain/bikeStations';
import { getDistanceMeters } from '@/domain/geo';
import type { SelectionReason } from '@/domain/selection';
import { useIsFeedStale } from '@/hooks/useIsFeedStale';
import { toStationShortcut } from '@/hooks/useOpenStation';
import { usePrecisePosition } from '@/hooks/usePrecisePosition';
import { toWalkDestination, type StationWalk } from '@/hooks/useStationRanking';
import { useWalks } from '@/hooks/useWalks';
import { formatProximity } from '@/i18n/formatStations';
import { WHITE } from '@/theme/colors';
import type { BikeStation } from '@/types/models';

import { OutOfServiceCard } from './OutOfServiceCard';
import { StationCard } from './StationCard';
import { StationMapCard } from './StationMapCard';
import { StationRow } from './StationRow';

interface StationScreenProps {
  station: BikeStation;
  reason: SelectionReason;
  stations: BikeStation[];
  /** The stations around the rider, shortest walk first. */
  ranking: StationWalk[];
  feed: DatedFeed;
  searchButton: ReactNode;
  onSearch: () => void;
}

export function StationScreen(props: StationScreenProps): ReactElement {
  const { station, reason, stations, ranking, feed, searchButton, onSearch } = props;
  const { t } = useTranslation();
  const isStale = useIsFeedStale(feed);
  const position = usePrecisePosition();
  const [walk = null] = useWalks([toWalkDestination(station)]);

  const walkable = ranking.filter((entry) => entry.walk);
  const riderRows = walkable.slice(0, LISTED_STATION_COUNT);
  // By distance, because a station that is out of service is in no row.
  const isNearRider =
    position !== null &&
    riderRows.some((row) => getDistanceMeters(position, station) <= getDistanceMeters(position, row.station));
  const otherStations = stations.filter(({ id }) => id !== station.id);
  const neighbors = getNearestStations(otherStations, station, LISTED_STATION_COUNT);
  const hasRiderRows = riderRows.length > 0;
  const rows = hasRiderRows ? riderRows : neighbors.map((neighbor) => ({ station: neighbor, walk: null }));
  const walkOrder = isNearRider ? walkable.map((entry) => entry.station) : [];

  return (
    <TabScreen
      header={
        <SelectionHeader
          mode="bike"
          reason={reason}
          title={station.name}
          number={station.postNumber}
          destination={station}
          walk={walk}
          actionCount={3}
        />
      }
      actions={
        <>
          <FavoriteButton shortcut={toStationShortcut(station)} color={WHITE} />
          {searchButton}
        </>
      }
      onRefresh={feed.refresh}
    >
      {isActiveStation(station) ? (
        <StationCard station={station} stations={stations} walkOrder={walkOrder} feed={feed} />
      ) : (
        <OutOfServiceCard
          station={station}
          alternative={walkOrder[0] ?? neighbors[0]}
          isNearRider={isNearRider}
          feed={feed}
        />
      )}
      <LocationBanner mode="bike" reason={reason} destination={station} onChoose={onSearch} />
      {rows.length > 0 && !rows.some((row) => row.station.id === station.id) && (
        <SectionLabel>{hasRiderRows ? t('bike.nearRider') : t('bike.nearStation')}</SectionLabel>
      )}
      <ListCard>
        {rows.map((row) => (
          <StationRow
            key={row.station.id}
            station={row.station}
            detail={formatProximity(t, row.station, row.walk, station)}
            isStale={isStale}
          />
        ))}
      </ListCard>
      <StationMapCard
        station={station}
        stations={isNearRider ? walkOrder.slice(0, LISTED_STATION_COUNT) : neighbors}
        riderPosition={isNearRider ? position : null}
        isStale={isStale}
      />
    </TabScreen>
  );
}
