import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { ACCENT_COLORS, WHITE } from '@/theme/colors';
import { BUTTON_HEIGHT, CARD_GAP } from '@/theme/layout';
import { useColors } from '@/theme/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface PillButtonProps extends Omit<PressableProps, 'children' | 'style'> {
  label: string;
  icon?: IconName;
  /** The `light` variants are for the brand gradient. */
  variant?: 'filled' | 'outlined' | 'text' | 'lightFilled' | 'lightText';
  style?: StyleProp<ViewStyle>;
}

/** Unlike Paper's button, its label wraps at large text sizes. */
export function PillButton({
  label,
  icon,
  variant = 'outlined',
  style,
  ...props
}: PillButtonProps): ReactElement {
  const colors = useColors();
  const { color, ...surface } = {
    filled: { color: colors.inverseText, backgroundColor: colors.accent },
    outlined: { color: colors.accent, backgroundColor: colors.card, borderColor: colors.divider },
    text: { color: colors.accent },
    lightFilled: { color: ACCENT_COLORS.brand.light.accent, backgroundColor: WHITE },
    lightText: { color: WHITE },
  }[variant];

  return (
    <Pressable
      role="button"
      aria-label={label}
      {...props}
      style={({ pressed }) => [styles.button, surface, style, (pressed || props.disabled) && styles.dimmed]}
    >
      {icon && <Icon name={icon} color={color} size={19} />}
      <AppText variant="rowTitle" color={color} style={styles.label}>
        {label}
      </AppText>
    </Pressable>
  );
}

interface PillButtonRowProps {
  children: ReactElement[];
}

/** Equal-width buttons that stack when their labels do not fit side by side. */
export function PillButtonRow({ children }: PillButtonRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {children.map((child, index) => (
        <View key={index} style={styles.rowItem}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    borderRadius: BUTTON_HEIGHT / 2,
    borderWidth: 1,
    borderColor: 'transparent',
    paddingHorizontal: 14,
    paddingVertical: 6,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 7,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  dimmed: { opacity: 0.6 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: CARD_GAP },
  rowItem: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
