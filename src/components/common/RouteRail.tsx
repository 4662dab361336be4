import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/theme/theme';

interface RouteRailProps {
  color: string;
  isFirst: boolean;
  isLast: boolean;
  isMarked: boolean;
}

/** One row's part of a vertical line diagram. It stretches to the height of its row. */
export function RouteRail({ color, isFirst, isLast, isMarked }: RouteRailProps): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.container}>
      <View
        style={[
          styles.rail,
          { top: isFirst ? '50%' : 0, bottom: isLast ? '50%' : 0, backgroundColor: color },
        ]}
      />
      <View style={[styles.stop, { borderColor: color, backgroundColor: isMarked ? color : colors.card }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch', width: 20, alignItems: 'center', justifyContent: 'center' },
  rail: { position: 'absolute', width: 6 },
  stop: { width: 19, height: 19, borderRadius: 10, borderWidth: 4 },
});
