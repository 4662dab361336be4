import { useRouter } from 'expo-router';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Card } from '@/components/common/Card';
import { LineBadge } from '@/components/common/LineBadge';
import { ListRow } from '@/components/common/ListRow';
import { fitCamera, type Camera, type Size } from '@/domain/mapCamera';
import { useMapCamera } from '@/hooks/useMapCamera';
import type { MapRoute } from '@/services/mapTypes';
import { MAP_COLORS, MARKER_COLORS, useMapScheme } from '@/theme/mapColors';
import type { BusLine, BusPole } from '@/types/models';

import { ClusteredMap, type MarkerDescription } from './ClusteredMap';
import { createOutlinedRoutes } from './createOutlinedRoutes';
import { LineFilter } from './LineFilter';
import { MapScreen } from './MapScreen';

/** From this zoom, the poles on opposite sides of a street can be told apart. */
const POLE_ZOOM = 16;
/** One line has few enough poles to show them all along its whole route. */
const LINE_POLE_ZOOM = 11;
/** Below this zoom, full-size symbols would hide the route. */
const FULL_SIZE_POLE_ZOOM = 14.5;
const NETWORK_ROUTE_WIDTH = 3;
const LINE_PADDING = 32;
/** The search box, the filter, the line's card and the tab bar. */
const CONTROLS_HEIGHT = 360;

function getLinePoles(line: BusLine, poles: readonly BusPole[]): BusPole[] {
  return poles.filter(({ lineIds }) => lineIds.includes(line.id));
}

function fitLine(line: BusLine, poles: readonly BusPole[], { width, height }: Size): Camera {
  return fitCamera(getLinePoles(line, poles), { width, height: height - CONTROLS_HEIGHT }, LINE_PADDING);
}

/** Reversed, so that the day lines are drawn over the night lines that share their streets. */
function createNetworkRoutes(lines: readonly BusLine[]): MapRoute[] {
  return [...lines]
    .reverse()
    .flatMap(({ id, color, directions }) =>
      directions.map(({ dir, shape }) => ({ id: `${id}:${dir}`, color, width: NETWORK_ROUTE_WIDTH, shape })),
    );
}

interface BusMapScreenProps {
  lines: BusLine[];
  poles: BusPole[];
  /** The line to filter by at first. */
  lineId?: string;
  /** The pole to centre on and mark. */
  poleId?: string;
}

export function BusMapScreen({ lines, poles, lineId, poleId }: BusMapScreenProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const size = useWindowDimensions();
  const mapColors = MAP_COLORS[useMapScheme()];
  const [selectedLineId, setSelectedLineId] = useState(lineId);
  const line = lines.find(({ id }) => id === selectedLineId);
  const linkedPole = poles.find(({ id }) => id === poleId);

  const [camera, setCamera] = useMapCamera(() => {
    if (linkedPole) return { lat: linkedPole.lat, lon: linkedPole.lon, zoom: POLE_ZOOM };
    return line && fitLine(line, poles, size);
  });
  const shownPoles = useMemo(() => (line ? getLinePoles(line, poles) : poles), [line, poles]);
  const routes = useMemo(() => {
    if (!line) return createNetworkRoutes(lines);
    const shapes = line.directions.map(({ shape }) => shape);
    return createOutlinedRoutes(shapes, line.color, mapColors);
  }, [line, lines, mapColors]);

  const selectLine = (newLine: BusLine | undefined): void => {
    setSelectedLineId(newLine?.id);
    if (newLine) setCamera(fitLine(newLine, poles, size));
  };
  const poleShape = line && camera.zoom < FULL_SIZE_POLE_ZOOM ? 'waypoint' : 'pole';
  const describePole = useCallback(
    ({ id, number, street }: BusPole): MarkerDescription => ({
      shape: id === poleId ? 'pole' : poleShape,
      color: line && id !== poleId ? line.color : MARKER_COLORS.pole,
      label: t('map.pole', { number, street }),
    }),
    [t, poleId, poleShape, line],
  );

  return (
    <MapScreen
      mode="bus"
      filter={<LineFilter lines={lines} linkedLineId={lineId} selectedLine={line} onChange={selectLine} />}
      footer={
        line && (
          <Card>
            <ListRow
              leading={<LineBadge code={line.code} color={line.color} />}
              title={line.name}
              subtitle={t('map.poleCount', { count: shownPoles.length })}
              hasChevron
              onPress={() => router.navigate(`/bus/line/${line.id}`)}
            />
          </Card>
        )
      }
      onRecenter={setCamera}
    >
      <ClusteredMap
        camera={camera}
        size={size}
        onCameraChange={setCamera}
        items={shownPoles}
        selectedItem={shownPoles.find((pole) => pole === linkedPole)}
        minItemZoom={line ? LINE_POLE_ZOOM : POLE_ZOOM}
        routes={routes}
        describeItem={describePole}
        describeCluster={({ length }) => ({
          text: String(length),
          label: t('map.poleCount', { count: length }),
        })}
        onItemPress={({ id }) => router.navigate(`/bus/board/${id}`)}
      />
    </MapScreen>
  );
}
