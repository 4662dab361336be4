import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/common/ListCard';
import { SectionLabel } from '@/components/common/SectionLabel';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { LANGUAGE_SETTINGS, updateSettings, useSettingsStore } from '@/stores/settingsStore';

import { SettingField } from './SettingField';
import { ThemePicker } from './ThemePicker';

export function AppearanceSection(): ReactElement {
  const { t } = useTranslation();
  const selectedLanguage = useSettingsStore((settings) => settings.language);
  return (
    <>
      <SectionLabel>{t('settings.appearance')}</SectionLabel>
      <ListCard>
        <SettingField title={t('settings.theme.title')}>
          <ThemePicker />
        </SettingField>
        <SettingField title={t('settings.language.title')}>
          <SegmentedControl
            isInset
            options={LANGUAGE_SETTINGS.map((value) => ({ value, label: t(`settings.language.${value}`) }))}
            value={selectedLanguage}
            onChange={(language) => updateSettings({ language })}
          />
        </SettingField>
      </ListCard>
    </>
  );
}
