import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StackScreen } from '@/components/common/StackScreen';
import { TargetPicker } from '@/components/widgets/TargetPicker';
import { useGoBack } from '@/hooks/useGoBack';
import { AccentProvider } from '@/providers/AccentProvider';
import { TRANSPORT_MODES } from '@/stores/settingsStore';

export default function WidgetTargetRoute(): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const params = useLocalSearchParams<{ mode?: string; widgetId?: string }>();
  const mode = TRANSPORT_MODES.find((candidate) => candidate === params.mode);
  if (!mode) return <Redirect href="/settings/widgets" />;

  return (
    <AccentProvider accentName={mode}>
      <StackScreen title={t(`widgets.settings.widgetName.${mode}`)} subtitle={t('widgets.picker.subtitle')}>
        <TargetPicker mode={mode} widgetId={params.widgetId ?? mode} onDone={goBack} />
      </StackScreen>
    </AccentProvider>
  );
}
