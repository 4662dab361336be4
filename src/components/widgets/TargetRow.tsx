import { LinearGradient } from 'expo-linear-gradient';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { Icon, MODE_ICONS } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { useWidgetCatalog } from '@/hooks/useWidgetCatalog';
import { findConfig, getTarget, useWidgetStore, type WidgetKey } from '@/stores/widgetStore';
import { ACCENT_COLORS, WHITE } from '@/theme/colors';

import { formatTarget } from './formatTarget';

/** A mode's default or a placed widget, with its current target. Opens the picker. */
export function TargetRow({ mode, widgetId }: WidgetKey): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const scheme = useTheme().dark ? 'dark' : 'light';
  const configs = useWidgetStore((state) => state.configs);
  const items = useWidgetCatalog(mode).data;

  const isDefault = widgetId === mode;
  const name = formatTarget(t, mode, getTarget(configs, { mode, widgetId }), items);
  return (
    <ListRow
      title={isDefault ? t(`common.modes.${mode}`) : t(`widgets.settings.widgetName.${mode}`)}
      subtitle={
        isDefault || findConfig(configs, widgetId) ? name : t('widgets.settings.followsDefault', { name })
      }
      leading={
        <LinearGradient colors={ACCENT_COLORS[mode][scheme].gradient} style={styles.tile}>
          <Icon name={MODE_ICONS[mode]} color={WHITE} size={21} />
        </LinearGradient>
      }
      hasChevron
      onPress={() => router.push({ pathname: '/settings/widget-target', params: { mode, widgetId } })}
    />
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 36,
    height: 36,
    borderRadius: 11,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
