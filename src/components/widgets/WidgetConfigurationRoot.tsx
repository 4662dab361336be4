import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { WidgetConfigurationScreenProps } from 'react-native-android-widget';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { useWidgetPublishing } from '@/hooks/useWidgetPublishing';
import { AccentProvider } from '@/providers/AccentProvider';
import { LanguageProvider } from '@/providers/LanguageProvider';
import { ServicesContext } from '@/providers/ServicesContext';
import { StartupProvider } from '@/providers/StartupProvider';
import { ThemeProvider } from '@/providers/ThemeProvider';
import type { Services } from '@/services/types';
import type { WidgetKey } from '@/stores/widgetStore';
import { WHITE } from '@/theme/colors';
import { useColors } from '@/theme/theme';
import { toWidgetKey } from '@/widgets/android/widgetNames';

import { TargetPicker } from './TargetPicker';

type ConfigurationScreenProps = WidgetKey & Pick<WidgetConfigurationScreenProps, 'setResult'>;

function ConfigurationScreen({ mode, widgetId, setResult }: ConfigurationScreenProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  // The rider can add a widget before ever opening the app.
  useWidgetPublishing();

  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <StatusBar style="light" />
      <LinearGradient colors={colors.gradient} style={[styles.header, { paddingTop: insets.top }]}>
        <IconButton icon="close" label={t('common.cancel')} onPress={() => setResult('cancel')} />
        <AppText variant="cardTitle" role="heading" color={WHITE} maxFontSizeMultiplier={1.5}>
          {t(`widgets.settings.widgetName.${mode}`)}
        </AppText>
      </LinearGradient>
      <TargetPicker mode={mode} widgetId={widgetId} onDone={() => setResult('ok')} />
    </View>
  );
}

interface WidgetConfigurationRootProps extends WidgetConfigurationScreenProps {
  services: Services;
}

/** The root of Android's widget configuration activity, which runs outside the router. */
export function WidgetConfigurationRoot(props: WidgetConfigurationRootProps): ReactElement {
  const key = toWidgetKey(props.widgetInfo);
  return (
    <ServicesContext value={props.services}>
      <SafeAreaProvider>
        <StartupProvider>
          <LanguageProvider>
            <ThemeProvider>
              <AccentProvider accentName={key.mode}>
                <ConfigurationScreen {...key} setResult={props.setResult} />
              </AccentProvider>
            </ThemeProvider>
          </LanguageProvider>
        </StartupProvider>
      </SafeAreaProvider>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 4, paddingHorizontal: 10, paddingBottom: 6 },
});
