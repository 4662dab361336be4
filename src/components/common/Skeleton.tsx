import type { ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { useColors } from '@/theme/theme';

interface SkeletonProps {
  width: DimensionValue;
  height: number;
}

/** Occupies the space of text that is loading. */
export function Skeleton({ width, height }: SkeletonProps): ReactElement {
  const colors = useColors();
  return <View style={[styles.block, { width, height, backgroundColor: colors.divider }]} />;
}

const styles = StyleSheet.create({
  block: { borderRadius: 8, opacity: 0.6 },
});
