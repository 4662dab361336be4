import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ACCENT_COLORS, BASE_COLORS, WHITE, type ColorScheme } from '@/theme/colors';

interface ThemePreviewProps {
  scheme: ColorScheme;
}

/** The Tram tab in miniature. It fills its parent. */
export function ThemePreview({ scheme }: ThemePreviewProps): ReactElement {
  const { background, card, text, secondaryText, tones } = BASE_COLORS[scheme];
  return (
    <View style={[styles.screen, { backgroundColor: background }]}>
      <View style={[styles.header, { backgroundColor: ACCENT_COLORS.tram[scheme].gradient[0] }]}>
        <View style={styles.title} />
      </View>
      <View style={[styles.card, { backgroundColor: card }]}>
        <View style={styles.figures}>
          <View style={[styles.minutes, { backgroundColor: text }]} />
          <View style={[styles.time, { backgroundColor: secondaryText }]} />
        </View>
        <View style={[styles.verdict, { backgroundColor: tones.success.fill }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { height: 30, padding: 8 },
  title: { width: '45%', height: 5, borderRadius: 3, backgroundColor: WHITE },
  card: { marginTop: -11, marginHorizontal: 7, borderRadius: 6, overflow: 'hidden' },
  figures: { padding: 6, flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between' },
  minutes: { width: 12, height: 16, borderRadius: 3 },
  time: { width: 18, height: 5, borderRadius: 3 },
  verdict: { height: 10 },
});
