import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import { FeedStatusBanner, FeedStatusStrip, type DatedFeed } from '@/components/common/FeedStatus';
import { StatusStrip } from '@/components/common/StatusStrip';
import { SummaryCard } from '@/components/common/SummaryCard';
import {
  ALTERNATIVE_RADIUS_METERS,
  BIKE_RESOURCES,
  findAlternative,
  getAvailableCount,
  type BikeResource,
} from '@/domain/bikeStations';
import { useIsFeedStale } from '@/hooks/useIsFeedStale';
import { useDeviceStore } from '@/stores/deviceStore';
import type { BikeStation } from '@/types/models';

import { AlternativeStrip } from './AlternativeStrip';
import { RESOURCE_ICONS, StationCounts } from './StationCounts';

/** So few can be gone within the walk and the age of the counts. */
const LOW_COUNT = 2;

function AvailabilityStrip({ station }: { station: BikeStation }): ReactElement {
  const { t } = useTranslation();
  const lowResource = BIKE_RESOURCES.find((resource) => station[resource] <= LOW_COUNT);
  return lowResource ? (
    <StatusStrip
      tone="warning"
      icon={RESOURCE_ICONS[lowResource]}
      title={t(`bike.low.${lowResource}`, { count: station[lowResource] })}
      subtitle={t('bike.low.hint')}
    />
  ) : (
    <StatusStrip
      tone="success"
      icon="check-circle-outline"
      title={t('bike.available.title')}
      subtitle={t('bike.available.hint')}
    />
  );
}

interface StationCardProps {
  station: BikeStation;
  stations: BikeStation[];
  /** The stations by the rider's walk. Empty when `station` is not near the rider. */
  walkOrder: BikeStation[];
  feed: DatedFeed;
}

/** An active station's counts, and where to go when it has no bikes or no docks. */
export function StationCard({ station, stations, walkOrder, feed }: StationCardProps): ReactElement {
  const { t } = useTranslation();
  const isStale = useIsFeedStale(feed);
  const position = useDeviceStore((device) => device.position);
  const isNearRider = walkOrder.length > 0;
  const origin = isNearRider && position ? position : station;
  const isLive = !isStale && !feed.problem;

  const shortages = BIKE_RESOURCES.filter((resource) => getAvailableCount(station, resource) === 0)
    .map((resource) => ({ resource, alternative: findAlternative(stations, origin, resource, walkOrder) }))
    // Only live data can show that a whole neighbourhood has none.
    .filter(({ alternative }) => alternative || isLive);

  const renderShortage = (resource: BikeResource, alternative: BikeStation | undefined): ReactElement =>
    alternative ? (
      <AlternativeStrip
        shownStation={station}
        alternative={alternative}
        need={resource}
        isNearRider={isNearRider}
        isStale={isStale}
      />
    ) : (
      <StatusStrip
        tone="error"
        icon="map-marker-off-outline"
        title={t(`bike.none.${resource}`, { distance: ALTERNATIVE_RADIUS_METERS / 1000 })}
        subtitle={t('bike.none.hint')}
      />
    );

  const renderFooter = (): ReactElement | ReactElement[] => {
    if (shortages.length === 0) {
      return isLive ? (
        <AvailabilityStrip station={station} />
      ) : (
        <FeedStatusStrip feed={feed} content="counts" />
      );
    }
    return shortages.map(({ resource, alternative }, index) => (
      <Fragment key={resource}>
        {index > 0 && <Divider bold />}
        {renderShortage(resource, alternative)}
      </Fragment>
    ));
  };

  return (
    <>
      <SummaryCard footer={renderFooter()}>
        <StationCounts station={station} isStale={isStale} />
      </SummaryCard>
      {shortages.length > 0 && <FeedStatusBanner feed={feed} content="counts" />}
    </>
  );
}
