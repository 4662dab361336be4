import type { PropsWithChildren, ReactElement } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import type { Size } from '@/domain/mapCamera';
import { SCREEN_MARGIN } from '@/theme/layout';
import { MAP_CONTROL_SHADOW } from '@/theme/mapColors';
import { useColors } from '@/theme/theme';

export const MAP_PREVIEW_HEIGHT = 172;

/** The size of a `MapPreviewCard` in a screen's column of cards. */
export function useMapPreviewSize(): Size {
  return { width: useWindowDimensions().width - 2 * SCREEN_MARGIN, height: MAP_PREVIEW_HEIGHT };
}

interface MapPreviewCardProps extends PropsWithChildren {
  label: string;
  onPress: () => void;
}

/** One button over a map that takes no touches, so that the screen scrolls when it is dragged. */
export function MapPreviewCard({ label, onPress, children }: MapPreviewCardProps): ReactElement {
  const colors = useColors();
  return (
    <Card>
      <View aria-hidden style={styles.map}>
        {children}
      </View>
      <Pressable role="button" aria-label={label} onPress={onPress} style={StyleSheet.absoluteFill}>
        {({ pressed }) => (
          <View style={[styles.expand, { backgroundColor: pressed ? colors.divider : colors.card }]}>
            <Icon name="arrow-expand" color={colors.accent} size={19} />
          </View>
        )}
      </Pressable>
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: MAP_PREVIEW_HEIGHT, pointerEvents: 'none' },
  expand: {
    position: 'absolute',
    top: 10,
    right: 10,
    padding: 8,
    borderRadius: 18,
    boxShadow: MAP_CONTROL_SHADOW,
  },
});
