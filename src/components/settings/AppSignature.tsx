import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { BrandMark } from '@/components/common/BrandMark';
import { useServices } from '@/providers/ServicesContext';
import { useColors } from '@/theme/theme';

/** The app's name, version and disclaimer. */
export function AppSignature(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { appVersion } = useServices();
  return (
    <View accessible style={styles.signature}>
      <BrandMark color={colors.accent} size={30} />
      <AppText variant="rowTitle">{`${t('common.appName')} ${appVersion}`}</AppText>
      <AppText variant="secondary" style={styles.disclaimer}>
        {t('settings.disclaimer')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  signature: { alignItems: 'center', gap: 3, paddingTop: 14, paddingHorizontal: 16 },
  disclaimer: { textAlign: 'center' },
});
