import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { RouteSegment } from '@/components/common/RouteSegment';
import { findNearest } from '@/domain/geo';
import { isPrecisePosition, isWithinWalkingRange } from '@/domain/walk';
import { useDeviceStore } from '@/stores/deviceStore';
import { CARD_PADDING } from '@/theme/layout';
import { useColors } from '@/theme/theme';
import type { BusPole } from '@/types/models';
import { getContrastRatio } from '@/utils/contrast';

/** Below this, a navy line vanishes on the dark card and a white one on the light card. */
const MIN_RAIL_CONTRAST = 1.4;

interface LinePoleListProps {
  /** In the order of travel. */
  poles: BusPole[];
  lineColor: string;
  onSelect: (pole: BusPole) => void;
}

/** The line diagram of one direction, with the pole nearest to the rider marked. */
export function LinePoleList({ poles, lineColor, onSelect }: LinePoleListProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const railColor =
    getContrastRatio(lineColor, colors.card) < MIN_RAIL_CONTRAST ? colors.secondaryText : lineColor;
  const nearestIndex = useDeviceStore(({ position }) => {
    const nearest = position && isPrecisePosition(position) && findNearest(position, poles);
    return nearest && isWithinWalkingRange(position, nearest) ? poles.indexOf(nearest) : null;
  });

  return (
    <Card style={styles.card}>
      {poles.map((pole, index) => {
        const isNearest = index === nearestIndex;
        const spokenParts = [
          pole.street,
          t('common.poleNumber', { number: pole.number }),
          isNearest && t('bus.line.nearest'),
        ];
        return (
          // A loop visits some poles twice.
          <Pressable
            key={`${index}:${pole.id}`}
            role="button"
            aria-label={spokenParts.filter(Boolean).join(', ')}
            onPress={() => onSelect(pole)}
            style={({ pressed }) => [
              styles.row,
              (pressed || isNearest) && { backgroundColor: colors.highlight },
            ]}
          >
            <RouteSegment
              color={railColor}
              isFirst={index === 0}
              isLast={index === poles.length - 1}
              isMarked={isNearest}
            />
            <View style={styles.names}>
              <AppText variant="rowTitle">{pole.street}</AppText>
              {isNearest && (
                <AppText variant="label" color={colors.accent}>
                  {t('bus.line.nearest')}
                </AppText>
              )}
            </View>
            <AppText variant="secondary">{pole.number}</AppText>
          </Pressable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 6 },
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: CARD_PADDING,
    gap: 12,
  },
  names: { flex: 1, paddingVertical: 7 },
});
