import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Switch } from 'react-native-paper';

import { ListCard } from '@/components/common/ListCard';
import { ListRow } from '@/components/common/ListRow';
import { SectionLabel } from '@/components/common/SectionLabel';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { METERS_PER_MINUTE, WALKING_PACES } from '@/domain/walk';
import { updateSettings, useSettingsStore } from '@/stores/settingsStore';

import { SettingField } from './SettingField';

export function WalkingSection(): ReactElement {
  const { t } = useTranslation();
  const pace = useSettingsStore((settings) => settings.walkingPace);
  const isRoutingEnabled = useSettingsStore((settings) => settings.isStreetRoutingEnabled);
  return (
    <>
      <SectionLabel>{t('settings.walking')}</SectionLabel>
      <ListCard>
        <SettingField
          title={t('settings.pace.title')}
          detail={t('settings.pace.detail', { meters: METERS_PER_MINUTE[pace] })}
        >
          <SegmentedControl
            isInset
            options={WALKING_PACES.map((value) => ({ value, label: t(`settings.pace.${value}`) }))}
            value={pace}
            onChange={(walkingPace) => updateSettings({ walkingPace })}
          />
        </SettingField>
        <ListRow
          title={t('settings.routing.title')}
          subtitle={t(isRoutingEnabled ? 'settings.routing.on' : 'settings.routing.off')}
          action={
            <Switch
              accessible
              accessibilityLabel={t('settings.routing.title')}
              value={isRoutingEnabled}
              hitSlop={10}
              onValueChange={(isStreetRoutingEnabled) => updateSettings({ isStreetRoutingEnabled })}
              style={styles.switch}
            />
          }
        />
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  switch: { marginRight: 8 },
});
