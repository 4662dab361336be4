import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/theme/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';

export function DoubleUnitBadge(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: colors.text }]}>
      <Icon name="link-variant" color={colors.inverseText} size={14} />
      <AppText variant="caption" color={colors.inverseText}>
        {t('departures.doubleUnit')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: 7,
  },
});
