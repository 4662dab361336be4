import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/theme/theme';

interface RouteSegmentProps {
  color: string;
  isFirst: boolean;
  isLast: boolean;
  isMarked: boolean;
}

/** One row's part of a vertical line diagram. It stretches to the height of its row. */
export function RouteSegment({ color, isFirst, isLast, isMarked }: RouteSegmentProps): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.container}>
      <View
        style={[
          styles.line,
          { top: isFirst ? '50%' : 0, bottom: isLast ? '50%' : 0, backgroundColor: color },
        ]}
      />
      <View style={[styles.stop, { borderColor: color, backgroundColor: isMarked ? color : colors.card }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch', width: 20, alignItems: 'center', justifyContent: 'center' },
  line: { position: 'absolute', width: 6 },
  stop: { width: 19, height: 19, borderRadius: 10, borderWidth: 4 },
});
