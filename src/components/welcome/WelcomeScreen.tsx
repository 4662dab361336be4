import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/AppText';
import { BrandMark } from '@/components/common/BrandMark';
import { PillButton } from '@/components/common/PillButton';
import { useLocationRequest } from '@/hooks/useLocationRequest';
import { updateSettings } from '@/stores/settingsStore';
import { WHITE } from '@/theme/colors';
import { useColors } from '@/theme/theme';

import { ExampleCard } from './ExampleCard';

function completeOnboarding(): void {
  updateSettings({ hasCompletedOnboarding: true });
}

/** Explains the location permission before the system asks for it. */
export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { requestPermission } = useLocationRequest();

  return (
    <LinearGradient colors={colors.gradient} style={[styles.screen, { paddingTop: insets.top }]}>
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + 12 }]}>
        <View style={styles.introduction}>
          <View style={styles.brand}>
            <BrandMark color={WHITE} size={40} />
            <AppText variant="screenTitle" color={WHITE} maxFontSizeMultiplier={1.4}>
              {t('common.appName')}
            </AppText>
          </View>
          <AppText variant="display" role="heading" color={WHITE} maxFontSizeMultiplier={1.3}>
            {t('welcome.title')}
          </AppText>
          <ExampleCard />
          <AppText color={WHITE}>{t('welcome.privacy')}</AppText>
        </View>
        <PillButton
          variant="lightFilled"
          label={t('welcome.useLocation')}
          onPress={() => void requestPermission().finally(completeOnboarding)}
          style={styles.mainButton}
        />
        <PillButton variant="lightText" label={t('welcome.chooseManually')} onPress={completeOnboarding} />
      </ScrollView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: 24, gap: 6 },
  introduction: { flexGrow: 1, justifyContent: 'center', paddingVertical: 24, gap: 24 },
  brand: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  mainButton: { minHeight: 52, borderRadius: 26 },
});
