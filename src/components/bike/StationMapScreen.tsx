import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { FeedStatusBanner, type DatedFeed } from '@/components/common/FeedStatus';
import { MapScreen } from '@/components/map/MapScreen';
import type { BikeResource } from '@/domain/bikeStations';
import { NEIGHBORHOOD_ZOOM } from '@/domain/mapCamera';
import { useIsFeedStale } from '@/hooks/useIsFeedStale';
import { useMapCamera } from '@/hooks/useMapCamera';
import { SCREEN_MARGIN } from '@/theme/layout';
import type { BikeStation } from '@/types/models';

import { ResourceSwitch, StationMap } from './StationMap';
import { NumberedStationRow } from './StationRow';

interface StationMapScreenProps {
  stations: BikeStation[];
  feed: DatedFeed;
  initialStationId?: string;
  initialResource: BikeResource;
}

/** Pressing a marker shows its station in a card, which opens it. */
export function StationMapScreen(props: StationMapScreenProps): ReactElement {
  const { stations, feed, initialStationId, initialResource } = props;
  const size = useWindowDimensions();
  const isStale = useIsFeedStale(feed);
  const [resource, setResource] = useState(initialResource);
  const [stationId, setStationId] = useState(initialStationId);
  const station = stations.find(({ id }) => id === stationId);
  const [camera, setCamera] = useMapCamera(
    () => station && { lat: station.lat, lon: station.lon, zoom: NEIGHBORHOOD_ZOOM },
  );

  return (
    <MapScreen
      mode="bike"
      filter={
        <View style={styles.switch}>
          <ResourceSwitch resource={resource} onChange={setResource} />
        </View>
      }
      footer={
        // An empty footer would still take the touches of a strip of the map.
        (station || isStale || feed.problem) && (
          <>
            {station && (
              <Card>
                <NumberedStationRow station={station} isStale={isStale} hasChevron />
              </Card>
            )}
            <FeedStatusBanner feed={feed} content="counts" />
          </>
        )
      }
      onRecenter={setCamera}
    >
      <StationMap
        camera={camera}
        size={size}
        onCameraChange={setCamera}
        stations={stations}
        selectedStation={station}
        resource={resource}
        isStale={isStale}
        onStationPress={({ id }) => setStationId(id)}
      />
    </MapScreen>
  );
}

const styles = StyleSheet.create({
  switch: { alignSelf: 'center', minWidth: 210, marginTop: 4, marginHorizontal: SCREEN_MARGIN },
});
