import { useRouter } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionLabel } from '@/components/common/SectionLabel';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { ServiceHoursCard } from '@/components/common/ServiceHoursCard';
import { CardScrollView, StackScreen } from '@/components/common/StackScreen';
import { RouteMapCard } from '@/components/map/RouteMapCard';
import { getBusTimetableKey } from '@/domain/busBoard';
import { findDirection, getDirectionName, getDirectionPoles, type BusNetwork } from '@/domain/busLines';
import { useOpenBusRoute } from '@/hooks/useOpenBusRoute';
import { playLightHaptic } from '@/services/haptics';
import { rememberLineDirection, useSavedLineStore } from '@/stores/savedLineStore';
import { WHITE } from '@/theme/colors';
import type { BusDirection, BusLine } from '@/types/models';

import { LinePoleList } from './LinePoleList';
import { LineStarButton } from './LineStarButton';

interface LineDetailScreenProps {
  network: BusNetwork;
  line: BusLine;
}

interface DirectionDetailProps extends LineDetailScreenProps {
  direction: BusDirection;
}

function DirectionDetail({ network, line, direction }: DirectionDetailProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const openRoute = useOpenBusRoute(network);
  const poles = useMemo(() => getDirectionPoles(network, direction), [network, direction]);
  const route = { lineId: line.id, dir: direction.dir };
  const poleCount = t('bus.line.poleCount', { count: new Set(poles).size });
  const [origin] = poles;

  return (
    <>
      <RouteMapCard
        color={line.color}
        shape={direction.shape}
        poles={poles}
        onPress={() => router.navigate({ pathname: '/bus/map', params: { lineId: line.id } })}
      />
      {origin && <ServiceHoursCard timetableKey={getBusTimetableKey({ ...route, poleId: origin.id })} />}
      <SectionLabel>
        {line.directions.length > 1 ? poleCount : `${t('bus.line.loop')} · ${poleCount}`}
      </SectionLabel>
      <LinePoleList
        poles={poles}
        lineColor={line.color}
        onSelect={({ id }) => openRoute({ ...route, poleId: id })}
      />
    </>
  );
}

/** One line, in the direction that the rider last chose for it. */
export function LineDetailScreen({ network, line }: LineDetailScreenProps): ReactElement {
  const { t } = useTranslation();
  const savedDir = useSavedLineStore(({ lines }) => lines.find(({ lineId }) => lineId === line.id)?.lastDir);
  const [dir, setDir] = useState(savedDir);
  const direction = findDirection(line, dir);

  const pickDirection = (newDir: number): void => {
    playLightHaptic();
    setDir(newDir);
    rememberLineDirection(line.id, newDir);
  };

  return (
    <StackScreen
      title={t('bus.lines.name', { code: line.code })}
      subtitle={line.name}
      actions={<LineStarButton lineId={line.id} dir={direction?.dir} color={WHITE} />}
    >
      {direction && (
        <CardScrollView>
          {line.directions.length > 1 && (
            <SegmentedControl
              options={line.directions.map((option) => ({
                value: option.dir,
                label: t('departures.to', { destination: getDirectionName(network, line, option) }),
              }))}
              value={direction.dir}
              onChange={pickDirection}
            />
          )}
          <DirectionDetail network={network} line={line} direction={direction} />
        </CardScrollView>
      )}
    </StackScreen>
  );
}
