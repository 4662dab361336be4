import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/AppText';
import { ListCard } from '@/components/common/ListCard';
import { ListRow } from '@/components/common/ListRow';
import { SectionLabel } from '@/components/common/SectionLabel';
import { CardScrollView, StackScreen } from '@/components/common/StackScreen';
import { IconTile } from '@/components/settings/IconTile';
import { TargetRow } from '@/components/widgets/TargetRow';
import { useServices } from '@/providers/ServicesContext';
import { TRANSPORT_MODES } from '@/stores/settingsStore';
import { SCREEN_MARGIN } from '@/theme/layout';

const PLATFORM = Platform.OS === 'ios' ? 'ios' : 'android';

const INSTRUCTIONS = {
  ios: [
    { icon: 'widgets-outline', key: 'ios.homeScreen' },
    { icon: 'lock-outline', key: 'ios.lockScreen' },
    { icon: 'toggle-switch-outline', key: 'ios.controls' },
  ],
  android: [
    { icon: 'widgets-outline', key: 'android.homeScreen' },
    { icon: 'lock-outline', key: 'android.lockScreen' },
  ],
} as const;

export default function WidgetsRoute(): ReactElement {
  const { t } = useTranslation();
  const { widgets } = useServices();
  const insets = useSafeAreaInsets();
  const { data: placedWidgets = [] } = useQuery({
    queryKey: ['placedWidgets'],
    queryFn: () => widgets.getPlacedWidgets(),
  });

  return (
    <StackScreen title={t('widgets.title')}>
      <CardScrollView contentContainerStyle={{ paddingBottom: insets.bottom + SCREEN_MARGIN }}>
        <SectionLabel>{t('widgets.settings.defaults')}</SectionLabel>
        <ListCard>
          {TRANSPORT_MODES.map((mode) => (
            <TargetRow key={mode} mode={mode} widgetId={mode} />
          ))}
        </ListCard>
        <AppText variant="secondary" style={styles.hint}>
          {t(`widgets.settings.${PLATFORM}.defaultsHint`)}
        </AppText>

        {placedWidgets.length > 0 && (
          <>
            <SectionLabel>{t('widgets.settings.placed')}</SectionLabel>
            <ListCard>
              {placedWidgets.map((widget) => (
                <TargetRow key={widget.widgetId} {...widget} />
              ))}
            </ListCard>
          </>
        )}

        <SectionLabel>{t('widgets.settings.howTo')}</SectionLabel>
        <ListCard>
          {INSTRUCTIONS[PLATFORM].map(({ icon, key }) => (
            <ListRow
              key={key}
              leading={<IconTile icon={icon} />}
              title={t(`widgets.settings.${key}.title`)}
              subtitle={t(`widgets.settings.${key}.steps`)}
            />
          ))}
        </ListCard>
      </CardScrollView>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  hint: { marginHorizontal: 4 },
});
