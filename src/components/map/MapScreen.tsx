import { useIsFocused, useRouter } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/common/IconButton';
import { SearchBoxButton, type SearchMode } from '@/components/search/SearchBox';
import { CITY_CAMERA, type Camera } from '@/domain/mapCamera';
import { useRiderCamera } from '@/hooks/useRiderCamera';
import { CARD_GAP, SCREEN_MARGIN } from '@/theme/layout';
import { MAP_COLORS, MAP_CONTROL_SHADOW, useMapScheme } from '@/theme/mapColors';
import { useColors } from '@/theme/theme';

/** The provider's logo and legal link are along the bottom edge and must stay visible. */
const ATTRIBUTION_HEIGHT = 32;

interface MapScreenProps extends PropsWithChildren {
  mode: SearchMode;
  /** Shown under the search box, across the whole width. */
  filter?: ReactNode;
  /** Cards at the bottom of the map. */
  footer?: ReactNode;
  onRecenter: (camera: Camera) => void;
}

/** A map that fills the screen, under floating controls. The child is the map. */
export function MapScreen({ mode, filter, footer, onRecenter, children }: MapScreenProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const scheme = useMapScheme();
  const isFocused = useIsFocused();
  const riderCamera = useRiderCamera();

  return (
    <View style={[styles.screen, { backgroundColor: MAP_COLORS[scheme].land }]}>
      {/* The screen stays mounted under the next one, whose header needs the light style again. */}
      {isFocused && <StatusBar style={scheme === 'light' ? 'dark' : 'light'} />}
      {/* Before the map in the tree, so that a screen reader reaches the controls before the markers. */}
      <View style={[styles.controls, { paddingTop: insets.top + 6 }]}>
        <View style={styles.search}>
          <SearchBoxButton mode={mode} onPress={() => router.navigate(`/${mode}/search`)} />
        </View>
        {filter}
        <View style={styles.footer}>
          <IconButton
            icon={riderCamera ? 'crosshairs-gps' : 'city-variant-outline'}
            label={riderCamera ? t('map.recenter') : t('map.recenterCity')}
            color={colors.accent}
            onPress={() => onRecenter(riderCamera ?? CITY_CAMERA)}
            style={[styles.recenter, { backgroundColor: colors.card }]}
          />
          {footer ? (
            <ScrollView
              alwaysBounceVertical={false}
              style={styles.cards}
              contentContainerStyle={styles.cardsContent}
            >
              {footer}
            </ScrollView>
          ) : null}
        </View>
      </View>
      <View style={StyleSheet.absoluteFill}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  controls: { flex: 1, zIndex: 1, pointerEvents: 'box-none' },
  search: { marginHorizontal: SCREEN_MARGIN, marginBottom: 4 },
  footer: {
    flex: 1,
    justifyContent: 'flex-end',
    paddingBottom: ATTRIBUTION_HEIGHT,
    pointerEvents: 'box-none',
  },
  // At large text sizes the cards would cover the map and the controls, so they scroll.
  cards: { flexGrow: 0, maxHeight: '55%', marginBottom: -CARD_GAP },
  cardsContent: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: CARD_GAP, gap: CARD_GAP },
  recenter: { alignSelf: 'flex-end', marginRight: SCREEN_MARGIN, boxShadow: MAP_CONTROL_SHADOW },
});
