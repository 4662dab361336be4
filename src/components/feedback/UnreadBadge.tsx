import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { BASE_COLORS } from '@/theme/colors';

interface UnreadBadgeProps {
  count: number;
  style?: StyleProp<ViewStyle>;
}

/** Amber, which stands out on every tab's gradient. The button around it carries the spoken label. */
export function UnreadBadge({ count, style }: UnreadBadgeProps): ReactElement | null {
  if (count === 0) return null;
  return (
    <View aria-hidden style={[styles.badge, style]}>
      <AppText variant="caption" color={BASE_COLORS.light.text} maxFontSizeMultiplier={1.2}>
        {count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 19,
    minHeight: 19,
    paddingHorizontal: 5,
    borderRadius: 10,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: BASE_COLORS.dark.star,
    pointerEvents: 'none',
  },
});
