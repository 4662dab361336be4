import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn, LayoutAnimationConfig } from 'react-native-reanimated';

import type { Countdown } from '@/domain/departures';
import { useColors } from '@/theme/theme';

import { AppText } from './AppText';

const VARIANTS = {
  main: { figure: 'mainFigure', now: 'countFigure', unit: 'mainUnit' },
  row: { figure: 'rowFigure', now: 'smallFigure', unit: 'caption' },
  small: { figure: 'smallFigure', now: 'rowTitle', unit: 'caption' },
} as const;

/** Reanimated skips this when the system asks for reduced motion. */
const FIGURE_CHANGE = FadeIn.duration(250);

interface MinutesFigureProps {
  countdown: Pick<Countdown, 'minutes' | 'isProjected'>;
  size: keyof typeof VARIANTS;
  isStale: boolean;
}

/** "6 min", "~16 min" or "Now" */
export function MinutesFigure({ countdown, size, isStale }: MinutesFigureProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { minutes, isProjected } = countdown;
  const variants = VARIANTS[size];
  const staleColor = isStale ? colors.secondaryText : undefined;

  const figure =
    minutes === 0 ? (
      <AppText variant={variants.now} color={staleColor ?? colors.accent}>
        {`${isProjected ? '~' : ''}${t('departures.now')}`}
      </AppText>
    ) : (
      <View style={styles.row}>
        {isProjected && (
          <AppText
            variant={size === 'main' ? 'clockTime' : 'rowTitle'}
            color={staleColor}
            style={styles.tilde}
          >
            ~
          </AppText>
        )}
        <AppText variant={variants.figure} color={staleColor}>
          {minutes}
        </AppText>
        <AppText variant={variants.unit}>{t('departures.minuteUnit')}</AppText>
      </View>
    );
  if (size !== 'main') return figure;

  return (
    <LayoutAnimationConfig skipEntering>
      <View style={styles.mainFigure}>
        <Animated.View key={minutes} entering={FIGURE_CHANGE}>
          {figure}
        </Animated.View>
      </View>
    </LayoutAnimationConfig>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline', gap: 3 },
  tilde: { alignSelf: 'center' },
  mainFigure: { minHeight: 112, justifyContent: 'flex-end' },
});
