import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { UnreadBadge } from '@/components/feedback/UnreadBadge';
import { countUnreadReplies, useFeedbackStore } from '@/stores/feedbackStore';

import { IconButton } from './IconButton';

export function SettingsButton(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const unreadCount = useFeedbackStore(countUnreadReplies);
  const unreadSuffix = unreadCount > 0 ? `, ${t('feedback.unread', { count: unreadCount })}` : '';
  return (
    <View>
      <IconButton
        icon="cog-outline"
        label={t('common.settings') + unreadSuffix}
        onPress={() => router.navigate('/settings')}
      />
      <UnreadBadge count={unreadCount} style={styles.badge} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: 2, right: 0 },
});
