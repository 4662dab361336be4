import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useGoBack } from '@/hooks/useGoBack';
import { WHITE } from '@/theme/colors';
import { CARD_GAP, SCREEN_MARGIN, TOUCH_TARGET } from '@/theme/layout';
import { useColors } from '@/theme/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface StackScreenProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
}

/** A pushed screen: a fixed gradient header with a back button. The child fills the rest. */
export function StackScreen({ title, subtitle, actions, children }: StackScreenProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const goBack = useGoBack();
  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <LinearGradient colors={colors.gradient} style={[styles.header, { paddingTop: insets.top }]}>
        <IconButton icon="chevron-left" label={t('common.back')} onPress={goBack} />
        <View accessible role="heading" style={styles.titles}>
          <AppText variant="cardTitle" color={WHITE} maxFontSizeMultiplier={1.5}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="secondary" color={WHITE} maxFontSizeMultiplier={1.5}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {actions}
      </LinearGradient>
      {children}
    </View>
  );
}

/** The scrolling column of cards of a `StackScreen`. */
export function CardScrollView({ contentContainerStyle, ...props }: ScrollViewProps): ReactElement {
  return <ScrollView {...props} contentContainerStyle={[styles.cards, contentContainerStyle]} />;
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 10, paddingBottom: 6 },
  titles: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: 4 },
  cards: { padding: SCREEN_MARGIN, gap: CARD_GAP },
});
