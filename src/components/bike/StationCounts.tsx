import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon, type IconName } from '@/components/common/Icon';
import {
  BIKE_RESOURCES,
  getAvailableCount,
  isResourceEnabled,
  type BikeResource,
} from '@/domain/bikeStations';
import { useClockSelector } from '@/hooks/useClockSelector';
import { formatDataAge, formatSpokenCounts } from '@/i18n/formatStations';
import { CARD_PADDING } from '@/theme/layout';
import { useColors, type Colors } from '@/theme/theme';
import type { BikeStation } from '@/types/models';

export const RESOURCE_ICONS: Record<BikeResource, IconName> = { bikes: 'bike', docks: 'parking' };
export const COUNTS_HEIGHT = 152;

export function getCountColor(colors: Colors, count: number, isStale: boolean): string {
  if (isStale) return colors.secondaryText;
  return count === 0 ? colors.tones.error.text : colors.text;
}

interface StationCountsProps {
  station: BikeStation;
  isStale: boolean;
}

/** The bikes and the free docks in large type, with the age of the counts. */
export function StationCounts({ station, isStale }: StationCountsProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const age = useClockSelector((nowMs) => formatDataAge(t, Date.parse(station.updatedAt), nowMs));
  const disabledResource = BIKE_RESOURCES.find((resource) => !isResourceEnabled(station, resource));
  const notice = disabledResource && t(`bike.disabled.${disabledResource}`);
  const spokenLabel = [formatSpokenCounts(t, station), notice, age.spokenText].filter(Boolean).join(', ');

  return (
    <View accessible aria-label={spokenLabel} style={styles.body}>
      <View style={styles.columns}>
        {BIKE_RESOURCES.map((resource) => {
          const count = getAvailableCount(station, resource);
          const color = getCountColor(colors, count, isStale);
          return (
            <View key={resource} style={styles.column}>
              <AppText variant="countFigure" color={color}>
                {count}
              </AppText>
              <View style={styles.unit}>
                <Icon name={RESOURCE_ICONS[resource]} color={color} size={21} />
                <AppText variant="rowTitle" color={color} maxFontSizeMultiplier={1.6} style={styles.unitText}>
                  {t(`bike.units.${resource}`, { count })}
                </AppText>
              </View>
            </View>
          );
        })}
      </View>
      {notice ? (
        <AppText variant="label" color={colors.tones.error.text}>
          {notice}
        </AppText>
      ) : null}
      <AppText variant="secondary">{age.text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  body: { minHeight: COUNTS_HEIGHT, paddingHorizontal: CARD_PADDING + 2, paddingVertical: 8, gap: 5 },
  columns: { flexDirection: 'row', gap: 24 },
  column: { flex: 1 },
  unit: { flexDirection: 'row', alignItems: 'center', gap: 5, marginTop: -4 },
  unitText: { flexShrink: 1 },
});
