import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { FavoriteButton } from '@/components/common/FavoriteButton';
import { LineBadge } from '@/components/common/LineBadge';
import { getScheduledRoutes } from '@/domain/busBoard';
import { getPoleLines, type BusNetwork } from '@/domain/busLines';
import { getDistanceMeters } from '@/domain/geo';
import { useOpenItem } from '@/hooks/useOpenItem';
import { usePrecisePosition } from '@/hooks/usePrecisePosition';
import { formatDistance, formatSpokenDistance } from '@/i18n/formatWalk';
import { getPoleShortcut } from '@/stores/busSelection';
import { CARD_PADDING, TOUCH_TARGET } from '@/theme/layout';
import { useColors } from '@/theme/theme';
import type { BusPole } from '@/types/models';

const MAX_DESTINATION_COUNT = 2;

interface PoleSearchRowProps {
  network: BusNetwork;
  pole: BusPole;
}

export function PoleSearchRow({ network, pole }: PoleSearchRowProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const openItem = useOpenItem();
  const position = usePrecisePosition();
  const shortcut = getPoleShortcut(pole);
  const poleNumber = t('common.poleNumber', { number: pole.number });
  const distanceMeters = position && getDistanceMeters(position, pole);
  const lines = getPoleLines(network, pole);
  // The poles on the two sides of a street often share a name and every line.
  const destinations = [...new Set(getScheduledRoutes(network, pole).map(({ destination }) => destination))];
  const destinationText =
    destinations.length > 0 &&
    t('departures.to', { destination: destinations.slice(0, MAX_DESTINATION_COUNT).join(', ') });

  const spokenParts = [
    pole.street,
    poleNumber,
    distanceMeters !== null && formatSpokenDistance(t, distanceMeters),
    t('bus.lines.spokenList', { count: lines.length, codes: lines.map(({ code }) => code).join(', ') }),
    destinationText,
  ];
  return (
    <View>
      <Pressable
        role="button"
        aria-label={spokenParts.filter(Boolean).join(', ')}
        onPress={() => openItem(shortcut)}
        style={({ pressed }) => [styles.row, pressed && { backgroundColor: colors.highlight }]}
      >
        <AppText variant="rowTitle">{pole.street}</AppText>
        <View style={styles.details}>
          <AppText variant="label" color={colors.secondaryText}>
            {distanceMeters === null ? poleNumber : `${poleNumber} · ${formatDistance(t, distanceMeters)}`}
          </AppText>
          {destinationText && (
            <AppText variant="secondary" numberOfLines={1} style={styles.destinationText}>
              {destinationText}
            </AppText>
          )}
        </View>
        <View style={styles.badges}>
          {lines.map(({ id, code, color }) => (
            <LineBadge key={id} code={code} color={color} isSmall />
          ))}
        </View>
      </Pressable>
      <View style={styles.star}>
        <FavoriteButton shortcut={shortcut} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 11, paddingLeft: CARD_PADDING, paddingRight: TOUCH_TARGET + CARD_PADDING },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 10 },
  destinationText: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
  badges: { marginTop: 6, flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
  star: { position: 'absolute', top: 0, bottom: 0, right: 8, justifyContent: 'center' },
});
