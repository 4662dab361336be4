import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { CARD_SHADOW } from '@/theme/colors';
import { CARD_RADIUS } from '@/theme/layout';
import { useColors } from '@/theme/theme';

export function Card({ style, ...props }: ViewProps): ReactElement {
  const colors = useColors();
  return <View {...props} style={[styles.card, { backgroundColor: colors.card }, style]} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: CARD_RADIUS, boxShadow: CARD_SHADOW, overflow: 'hidden' },
});
