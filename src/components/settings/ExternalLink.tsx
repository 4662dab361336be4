import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Pressable, StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { showToast } from '@/services/showToast';
import { TOUCH_TARGET } from '@/theme/layout';
import { useColors } from '@/theme/theme';

interface ExternalLinkProps {
  label: string;
  url: string;
}

export function ExternalLink({ label, url }: ExternalLinkProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const openUrl = (): void => {
    Linking.openURL(url).catch(() => showToast(t('settings.sources.linkFailed'), 'error'));
  };
  return (
    <Pressable
      role="link"
      aria-label={label}
      onPress={openUrl}
      style={({ pressed }) => [styles.link, { backgroundColor: colors.highlight }, pressed && styles.pressed]}
    >
      <AppText variant="label" color={colors.accent} style={styles.label}>
        {label}
      </AppText>
      <Icon name="open-in-new" color={colors.accent} size={16} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: 11,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  label: { flex: 1 },
  pressed: { opacity: 0.6 },
});
