import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactElement, ReactNode, Ref } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View, type ScrollViewInstance } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRefresh } from '@/hooks/useRefresh';
import { WHITE } from '@/theme/colors';
import { CARD_GAP, HEADER_OVERLAP, SCREEN_MARGIN } from '@/theme/layout';
import { useColors } from '@/theme/theme';

import { SettingsButton } from './SettingsButton';

interface TabScreenProps extends PropsWithChildren {
  /** A `TabHeader`. */
  header: ReactNode;
  /** Icon buttons before the settings button. */
  actions?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  scrollViewRef?: Ref<ScrollViewInstance>;
}

/** The first screen of a tab: a gradient header that scrolls with a column of cards. */
export function TabScreen({
  header,
  actions,
  onRefresh,
  scrollViewRef,
  children,
}: TabScreenProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { isRefreshing, refresh } = useRefresh(onRefresh);
  const headerColor = { backgroundColor: colors.gradient[0] };

  return (
    <View style={[styles.screen, { paddingTop: insets.top, backgroundColor: colors.background }]}>
      {/* Shows under the status bar and when the rider pulls the content down. */}
      <View style={[styles.overscroll, headerColor]} />
      <ScrollView
        ref={scrollViewRef}
        contentContainerStyle={[styles.scrollContent, { backgroundColor: colors.background }]}
        refreshControl={
          onRefresh && (
            <RefreshControl
              refreshing={isRefreshing}
              onRefresh={refresh}
              tintColor={WHITE}
              colors={[colors.accent]}
              progressBackgroundColor={colors.card}
            />
          )
        }
      >
        <LinearGradient colors={colors.gradient} style={styles.header}>
          {header}
        </LinearGradient>
        <View style={styles.cards}>{children}</View>
        {/* Last in the tree, so that a screen reader reaches the main figure first. */}
        <View style={styles.actions}>
          {actions}
          <SettingsButton />
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  overscroll: { position: 'absolute', top: 0, left: 0, right: 0, height: '50%' },
  scrollContent: { flexGrow: 1 },
  header: { paddingHorizontal: SCREEN_MARGIN + 4, paddingBottom: HEADER_OVERLAP + 13 },
  cards: {
    marginTop: -HEADER_OVERLAP,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: SCREEN_MARGIN,
    gap: CARD_GAP,
  },
  actions: { position: 'absolute', top: 0, right: 10, flexDirection: 'row' },
});
