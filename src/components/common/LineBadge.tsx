import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getBadgeColors } from '@/theme/badgeColors';
import { useColors } from '@/theme/theme';

import { AppText } from './AppText';

interface LineBadgeProps {
  code: string;
  color: string;
  isSmall?: boolean;
}

export function LineBadge({ code, color, isSmall = false }: LineBadgeProps): ReactElement {
  const colors = useColors();
  const { textColor, needsOutline } = getBadgeColors(color, colors.card);
  const borderColor = needsOutline ? colors.secondaryText : color;
  return (
    <View style={[styles.badge, isSmall && styles.small, { backgroundColor: color, borderColor }]}>
      <AppText variant={isSmall ? 'caption' : 'badge'} color={textColor} maxFontSizeMultiplier={1.4}>
        {code}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 37,
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderRadius: 8,
    borderWidth: 1,
    alignItems: 'center',
  },
  small: { minWidth: 27, paddingHorizontal: 4, paddingVertical: 1, borderRadius: 6 },
});
