import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TOUCH_TARGET } from '@/theme/layout';
import { useColors } from '@/theme/theme';

import { AppText } from './AppText';
import { LineBadge } from './LineBadge';

interface DepartureHeadingProps {
  lineCode: string;
  lineColor: string;
  destination: string;
  isStale?: boolean;
}

export function DepartureHeading({
  lineCode,
  lineColor,
  destination,
  isStale,
}: DepartureHeadingProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={styles.row}>
      <LineBadge code={lineCode} color={lineColor} />
      <AppText
        variant="cardTitle"
        maxFontSizeMultiplier={2}
        color={isStale ? colors.secondaryText : colors.text}
        style={styles.title}
      >
        {t('departures.to', { destination })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // The right margin is the space of the card's direction button.
  row: {
    minHeight: TOUCH_TARGET,
    marginRight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 9,
  },
  title: { flex: 1 },
});
