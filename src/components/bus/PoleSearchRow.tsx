import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { FavoriteButton } from '@/components/common/FavoriteButton';
import { LineBadge } from '@/components/common/LineBadge';
import { getDistanceMeters } from '@/domain/geo';
import { useOpenItem } from '@/hooks/useOpenItem';
import { usePrecisePosition } from '@/hooks/usePrecisePosition';
import { formatDistance, formatSpokenDistance } from '@/i18n/formatWalk';
import { getPoleShortcut } from '@/stores/busSelection';
import { CARD_PADDING, TOUCH_TARGET } from '@/theme/layout';
import { useColors } from '@/theme/theme';
import type { BusLine, BusPole } from '@/types/models';

interface PoleSearchRowProps {
  pole: BusPole;
  lines: BusLine[];
}

export function PoleSearchRow({ pole, lines }: PoleSearchRowProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const openItem = useOpenItem();
  const position = usePrecisePosition();
  const shortcut = getPoleShortcut(pole);
  const poleNumber = t('common.poleNumber', { number: pole.number });
  const distanceMeters = position && getDistanceMeters(position, pole);

  const spokenParts = [
    pole.street,
    poleNumber,
    distanceMeters !== null && formatSpokenDistance(t, distanceMeters),
    t('bus.lines.spokenList', { count: lines.length, codes: lines.map(({ code }) => code).join(', ') }),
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
        <AppText variant="secondary">
          {distanceMeters === null ? poleNumber : `${poleNumber} · ${formatDistance(t, distanceMeters)}`}
        </AppText>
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
  badges: { marginTop: 6, flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
  star: { position: 'absolute', top: 0, bottom: 0, right: 8, justifyContent: 'center' },
});
