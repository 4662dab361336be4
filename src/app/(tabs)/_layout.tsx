import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, MODE_ICONS } from '@/components/common/Icon';
import { TRANSPORT_MODES, updateSettings } from '@/stores/settingsStore';
import { ACCENT_COLORS } from '@/theme/colors';
import { useColors } from '@/theme/theme';
import { TEXT_STYLES } from '@/theme/typography';

const TAB_BAR_HEIGHT = 56;

export default function TabsLayout(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const scheme = useTheme().dark ? 'dark' : 'light';

  return (
    <Tabs
      // Android's back button leaves the app from any tab, since any tab can be the first one shown.
      backBehavior="none"
      screenOptions={{
        headerShown: false,
        tabBarHideOnKeyboard: true,
        // iOS shows a large label on long press instead, as its own tab bars do.
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: colors.secondaryText,
        tabBarLabelStyle: styles.label,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      {TRANSPORT_MODES.map((mode) => {
        const { accent } = ACCENT_COLORS[mode][scheme];
        return (
          <Tabs.Screen
            key={mode}
            name={mode}
            listeners={{ focus: () => updateSettings({ lastTab: mode }) }}
            options={{
              title: t(`common.modes.${mode}`),
              tabBarActiveTintColor: accent,
              tabBarIcon: ({ focused }) => (
                <Icon name={MODE_ICONS[mode]} color={focused ? accent : colors.secondaryText} size={28} />
              ),
            }}
          />
        );
      })}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  label: { ...TEXT_STYLES.caption, fontWeight: 'normal' },
});
