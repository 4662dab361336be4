import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { GRADIENT_SHADE, WHITE } from '@/theme/colors';
import { TOUCH_TARGET } from '@/theme/layout';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface HeaderChip {
  icon: IconName;
  label: string;
  /** Makes the chip a button with a close mark. */
  dismissal?: { hint: string; onPress: () => void };
}

export interface HeaderSubtitle {
  icon?: IconName;
  text: string;
  spokenText?: string;
}

interface TabHeaderProps {
  chip: HeaderChip | null;
  title: string;
  subtitle: HeaderSubtitle | null;
  /** The number of icon buttons that share the chip's row. */
  actionCount: number;
}

export function TabHeader({ chip, title, subtitle, actionCount }: TabHeaderProps): ReactElement {
  const spokenTitle = [title, subtitle?.spokenText ?? subtitle?.text].filter(Boolean).join(', ');
  return (
    <>
      <View style={[styles.chipRow, { marginRight: actionCount * TOUCH_TARGET - 8 }]}>
        {chip && (
          <Pressable
            role={chip.dismissal && 'button'}
            focusable={!!chip.dismissal}
            aria-label={[chip.label, chip.dismissal?.hint].filter(Boolean).join('. ')}
            onPress={chip.dismissal?.onPress}
            style={({ pressed }) => [styles.chipTarget, pressed && chip.dismissal && styles.pressed]}
          >
            <View style={styles.chip}>
              <Icon name={chip.icon} color={WHITE} size={15} />
              <AppText variant="caption" color={WHITE} maxFontSizeMultiplier={1.4} style={styles.shrinking}>
                {chip.label}
              </AppText>
              {chip.dismissal && <Icon name="close" color={WHITE} size={15} />}
            </View>
          </Pressable>
        )}
      </View>
      <View accessible role="heading" aria-label={spokenTitle}>
        <AppText variant="screenTitle" color={WHITE} maxFontSizeMultiplier={1.4}>
          {title}
        </AppText>
        <View style={styles.subtitle}>
          {subtitle?.icon && <Icon name={subtitle.icon} color={WHITE} size={18} />}
          <AppText color={WHITE} style={styles.shrinking}>
            {subtitle?.text}
          </AppText>
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  chipRow: { minHeight: TOUCH_TARGET, flexDirection: 'row' },
  chipTarget: { flexShrink: 1, justifyContent: 'center', paddingVertical: 4 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: 13,
    backgroundColor: GRADIENT_SHADE,
  },
  pressed: { opacity: 0.6 },
  subtitle: { minHeight: 22, flexDirection: 'row', alignItems: 'center', gap: 4 },
  shrinking: { flexShrink: 1 },
});
