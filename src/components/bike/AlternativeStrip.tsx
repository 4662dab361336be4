import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusStrip } from '@/components/common/StatusStrip';
import { getAvailableCount, type BikeResource } from '@/domain/bikeStations';
import { useOpenStation } from '@/hooks/useOpenStation';
import { toWalkDestination } from '@/hooks/useStationRanking';
import { useWalks } from '@/hooks/useWalks';
import { formatAmount, formatProximity } from '@/i18n/formatStations';
import type { BikeStation } from '@/types/models';

import { RESOURCE_ICONS } from './StationCounts';

interface AlternativeStripProps {
  shownStation: BikeStation;
  alternative: BikeStation;
  /** What `shownStation` lacks: one resource, or `active` when it is out of service. */
  need: BikeResource | 'active';
  /** True when `alternative` is the nearest to the rider, and not to `shownStation`. */
  isNearRider: boolean;
  isStale: boolean;
}

/** Where to go instead. Pressing it opens that station. */
export function AlternativeStrip(props: AlternativeStripProps): ReactElement {
  const { shownStation, alternative, need, isNearRider, isStale } = props;
  const { t } = useTranslation();
  const openStation = useOpenStation();
  const [walk = null] = useWalks(isNearRider ? [toWalkDestination(alternative)] : []);

  const resource = need === 'active' ? 'bikes' : need;
  const amount = formatAmount(t, resource, getAvailableCount(alternative, resource));
  const title = t('bike.alternative.title', { amount, station: alternative.name });
  const reason = t(`bike.alternative.${need}`);
  const proximity = formatProximity(t, alternative, walk, shownStation);
  return (
    <StatusStrip
      tone={isStale ? 'neutral' : 'success'}
      icon={RESOURCE_ICONS[resource]}
      title={title}
      subtitle={`${reason} · ${proximity.text}`}
      spokenLabel={`${title}. ${reason}, ${proximity.spokenText}`}
      onPress={() => openStation(alternative)}
    />
  );
}
