import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { TOUCH_TARGET } from '@/theme/layout';
import { useColors } from '@/theme/theme';

interface AttachmentToggleProps {
  name: string;
  isAttached: boolean;
  maxFontScale: number;
  onToggle: () => void;
}

export function AttachmentToggle({
  name,
  isAttached,
  maxFontScale,
  onToggle,
}: AttachmentToggleProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const color = isAttached ? colors.accent : colors.secondaryText;
  return (
    <Pressable
      role="checkbox"
      aria-checked={isAttached}
      aria-label={t('feedback.attach', { name })}
      onPress={onToggle}
      style={({ pressed }) => [styles.toggle, pressed && styles.pressed]}
    >
      <Icon name={isAttached ? 'checkbox-marked-circle' : 'checkbox-blank-circle-outline'} color={color} />
      <AppText variant="label" color={color} maxFontSizeMultiplier={maxFontScale} style={styles.label}>
        {t('feedback.attach', { name })}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  toggle: { flexShrink: 1, minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: 8 },
  label: { flexShrink: 1, paddingVertical: 6 },
  pressed: { opacity: 0.6 },
});
