import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import type { MarkerAppearance } from '@/services/mapTypes';
import { WHITE } from '@/theme/colors';
import { TOUCH_TARGET } from '@/theme/layout';
import { CLUSTER_HALO_COLOR, RIDER_HALO_COLOR } from '@/theme/mapColors';
import { FONTS } from '@/theme/typography';

const SELECTED_DIAMETER = 38;

const SHAPES: Record<MarkerAppearance['shape'], { diameter: number; halo?: ViewStyle }> = {
  cluster: { diameter: 35, halo: createCircle(TOUCH_TARGET, CLUSTER_HALO_COLOR) },
  count: { diameter: 31 },
  pole: { diameter: 17 },
  waypoint: { diameter: 10 },
  rider: { diameter: 17, halo: createCircle(36, RIDER_HALO_COLOR) },
};

function createCircle(diameter: number, backgroundColor: string): ViewStyle {
  return { width: diameter, height: diameter, borderRadius: diameter / 2, backgroundColor };
}

/** Every symbol occupies one touch target, because a native marker does not follow a change of size. */
export function MarkerSymbol({ shape, color, text, isSelected }: MarkerAppearance): ReactElement {
  const { diameter, halo } = SHAPES[shape];
  // Hollow, so that a pole is not mistaken for the rider and stands out on a route of its own colour.
  const isHollow = (shape === 'pole' || shape === 'waypoint') && !isSelected;
  return (
    <View collapsable={false} style={styles.target}>
      {halo && <View style={[styles.halo, halo]} />}
      {isSelected && <View style={[styles.halo, createCircle(TOUCH_TARGET, color)]} />}
      <View
        style={[
          styles.symbol,
          createCircle(isSelected ? SELECTED_DIAMETER : diameter, isHollow ? WHITE : color),
          isHollow && { borderColor: color, borderWidth: diameter / 4 },
        ]}
      >
        {shape === 'pole' && isSelected && <Icon name="bus" color={WHITE} size={20} />}
        {text !== undefined && (
          <AppText
            color={WHITE}
            maxFontSizeMultiplier={1}
            style={[styles.text, isSelected && styles.selectedText, text.length > 2 && styles.longText]}
          >
            {text}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  target: { width: TOUCH_TARGET, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  halo: { position: 'absolute' },
  symbol: { borderWidth: 2.5, borderColor: WHITE, alignItems: 'center', justifyContent: 'center' },
  text: { fontFamily: FONTS.figure, fontSize: 16, lineHeight: 19 },
  selectedText: { fontSize: 20, lineHeight: 24 },
  longText: { fontSize: 13 },
});
