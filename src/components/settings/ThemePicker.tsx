import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { THEME_SETTINGS, updateSettings, useSettingsStore } from '@/stores/settingsStore';
import { useColors } from '@/theme/theme';

import { ThemePreview } from './ThemePreview';

export function ThemePicker(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const selectedTheme = useSettingsStore((settings) => settings.theme);
  return (
    <View role="radiogroup" aria-label={t('settings.theme.title')} style={styles.options}>
      {THEME_SETTINGS.map((theme) => {
        const isSelected = theme === selectedTheme;
        const color = isSelected ? colors.accent : colors.secondaryText;
        return (
          <Pressable
            key={theme}
            role="radio"
            aria-checked={isSelected}
            aria-label={t(`settings.theme.${theme}`)}
            onPress={() => updateSettings({ theme })}
            style={({ pressed }) => [styles.option, pressed && styles.pressed]}
          >
            <View style={[styles.frame, { borderColor: isSelected ? colors.accent : 'transparent' }]}>
              <View style={[styles.preview, { borderColor: colors.divider }]}>
                <ThemePreview scheme={theme === 'dark' ? 'dark' : 'light'} />
                {theme === 'system' && (
                  <View style={styles.rightHalf}>
                    <View style={styles.fullWidth}>
                      <ThemePreview scheme="dark" />
                    </View>
                  </View>
                )}
              </View>
            </View>
            <View style={styles.label}>
              {isSelected && <Icon name="check-circle" color={color} size={16} />}
              <AppText variant="label" color={color} maxFontSizeMultiplier={1.4}>
                {t(`settings.theme.${theme}`)}
              </AppText>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { marginHorizontal: -4, flexDirection: 'row', gap: 4 },
  option: { flex: 1, gap: 6 },
  pressed: { opacity: 0.6 },
  frame: { padding: 2, borderRadius: 15, borderWidth: 2 },
  preview: { height: 70, borderRadius: 11, borderWidth: 1, overflow: 'hidden' },
  rightHalf: { position: 'absolute', top: 0, bottom: 0, right: 0, width: '50%', overflow: 'hidden' },
  fullWidth: { position: 'absolute', top: 0, bottom: 0, right: 0, width: '200%' },
  label: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 4,
  },
});
