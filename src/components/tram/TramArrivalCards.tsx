import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/common/Card';
import { DepartureCard } from '@/components/common/DepartureCard';
import { Skeleton } from '@/components/common/Skeleton';
import { SummarySkeleton } from '@/components/common/SummarySkeleton';
import { getTramDepartures, TRAM_LINE_CODE, type TramRoute } from '@/domain/tramLine';
import type { Walk } from '@/domain/walk';
import type { Feed } from '@/hooks/useFeed';
import { TRAM_LINE_COLOR } from '@/theme/colors';
import { CARD_PADDING } from '@/theme/layout';
import type { TramArrivals, TramDirection } from '@/types/models';

import { NoticeBanner } from './NoticeBanner';
import { OtherDirectionCard } from './OtherDirectionCard';
import { TrackCard } from './TrackCard';

interface TramArrivalCardsProps extends PropsWithChildren {
  stopId: string;
  routes: TramRoute[];
  /** One per route. */
  walks: (Walk | null)[];
  feed: Feed<TramArrivals>;
  onPickDirection: (direction: TramDirection) => void;
}

/** Both directions and the track. `children` are banners, shown under the first card. */
export function TramArrivalCards(props: TramArrivalCardsProps): ReactElement {
  const { stopId, routes, walks, feed, onPickDirection, children } = props;
  const { data, problem } = feed;
  if (!data && !problem) {
    return (
      <>
        <SummarySkeleton />
        {routes.length > 1 && (
          <Card style={styles.directionSkeleton}>
            <Skeleton width="60%" height={16} />
            <Skeleton width="40%" height={12} />
          </Card>
        )}
        <TrackCard lanes={routes.map((route) => ({ route, list: null }))} />
      </>
    );
  }

  const lanes = routes.map((route) => ({
    route,
    list: data ? getTramDepartures(data, stopId, route.direction) : null,
    timetableKey: { mode: 'tram', stopId, lineId: TRAM_LINE_CODE, direction: route.direction } as const,
  }));
  const [primary, other] = lanes;
  const switchDirection = other && ((): void => onPickDirection(other.route.direction));
  return (
    <>
      {primary && (
        <DepartureCard
          subject={{ mode: 'tram', lineCode: TRAM_LINE_CODE, destination: primary.route.terminusName }}
          lineColor={TRAM_LINE_COLOR}
          list={primary.list}
          timetableKey={primary.timetableKey}
          walk={walks[0] ?? null}
          feed={feed}
          onSwitchDirection={switchDirection}
        />
      )}
      {children}
      {data && <NoticeBanner arrivals={data} />}
      {other && (
        <OtherDirectionCard
          route={other.route}
          list={other.list}
          timetableKey={other.timetableKey}
          walk={walks[1] ?? null}
          hasOwnPlatformName={other.route.platform.name !== primary?.route.platform.name}
          onPress={switchDirection}
        />
      )}
      {data && <TrackCard lanes={lanes} />}
    </>
  );
}

const styles = StyleSheet.create({
  directionSkeleton: { height: 62, paddingHorizontal: CARD_PADDING, justifyContent: 'center', gap: 7 },
});
