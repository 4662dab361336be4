import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { BIKE_RESOURCES, getAvailableCount, isActiveStation } from '@/domain/bikeStations';
import { getDistanceMeters } from '@/domain/geo';
import { useOpenStation } from '@/hooks/useOpenStation';
import { usePrecisePosition } from '@/hooks/usePrecisePosition';
import { formatSpokenCounts, type SpokenText } from '@/i18n/formatStations';
import { formatDistance, formatSpokenDistance } from '@/i18n/formatWalk';
import { useColors } from '@/theme/theme';
import type { BikeStation } from '@/types/models';

import { getCountColor } from './StationCounts';

interface RowCountsProps {
  station: BikeStation;
  isStale: boolean;
}

function RowCounts({ station, isStale }: RowCountsProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  if (!isActiveStation(station)) {
    const { text, fill } = colors.tones.warning;
    return (
      <View style={[styles.badge, { backgroundColor: fill }]}>
        <Icon name="wrench-outline" color={text} size={14} />
        <AppText variant="caption" color={text} style={styles.badgeText}>
          {t('bike.outOfService')}
        </AppText>
      </View>
    );
  }
  return (
    <View style={styles.counts}>
      {BIKE_RESOURCES.map((resource) => {
        const count = getAvailableCount(station, resource);
        return (
          <View key={resource} style={styles.count}>
            <AppText variant="smallFigure" color={getCountColor(colors, count, isStale)}>
              {count}
            </AppText>
            <AppText variant="caption">{t(`bike.shortUnits.${resource}`, { count })}</AppText>
          </View>
        );
      })}
    </View>
  );
}

interface StationRowProps extends RowCountsProps {
  detail: SpokenText;
  hasChevron?: boolean;
}

/** A station with both counts. Pressing it shows the station on the Bike tab. */
export function StationRow({ station, detail, isStale, hasChevron }: StationRowProps): ReactElement {
  const { t } = useTranslation();
  const openStation = useOpenStation();
  const spokenCounts = isActiveStation(station) ? formatSpokenCounts(t, station) : t('bike.outOfService');
  return (
    <ListRow
      title={station.name}
      subtitle={detail.text}
      spokenLabel={`${station.name}, ${spokenCounts}, ${detail.spokenText}`}
      trailing={<RowCounts station={station} isStale={isStale} />}
      hasChevron={hasChevron}
      onPress={() => openStation(station)}
    />
  );
}

/** A `StationRow` with the post number and the straight line from the rider. */
export function NumberedStationRow(props: Omit<StationRowProps, 'detail'>): ReactElement {
  const { t } = useTranslation();
  const position = usePrecisePosition();
  const number = props.station.postNumber;
  const detail = { text: t('bike.number', { number }), spokenText: t('bike.spokenNumber', { number }) };
  if (!position) return <StationRow {...props} detail={detail} />;

  const distanceMeters = getDistanceMeters(position, props.station);
  const text = `${detail.text} · ${formatDistance(t, distanceMeters)}`;
  const spokenText = `${detail.spokenText}, ${formatSpokenDistance(t, distanceMeters)}`;
  return <StationRow {...props} detail={{ text, spokenText }} />;
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', flexWrap: 'wrap', maxWidth: '100%', columnGap: 8 },
  count: { minWidth: 64, flexDirection: 'row', alignItems: 'baseline', justifyContent: 'flex-end', gap: 3 },
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 9,
    paddingVertical: 5,
    borderRadius: 13,
  },
  badgeText: { flexShrink: 1 },
});
