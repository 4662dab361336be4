import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListCard } from '@/components/common/ListCard';
import { ListRow } from '@/components/common/ListRow';
import { SectionLabel } from '@/components/common/SectionLabel';
import { UnreadBadge } from '@/components/feedback/UnreadBadge';
import { AppearanceSection } from '@/components/settings/AppearanceSection';
import { AppSignature } from '@/components/settings/AppSignature';
import { DeleteDataRow } from '@/components/settings/DeleteDataRow';
import { IconTile } from '@/components/settings/IconTile';
import { PinsSection } from '@/components/settings/PinsSection';
import { SettingsPage } from '@/components/settings/SettingsPage';
import { WalkingSection } from '@/components/settings/WalkingSection';
import { countUnreadReplies, useFeedbackStore } from '@/stores/feedbackStore';

export default function SettingsRoute(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const unreadCount = useFeedbackStore(countUnreadReplies);
  const hasFailedMessage = useFeedbackStore(({ messages }) =>
    messages.some(({ status }) => status === 'failed'),
  );
  const feedbackHint = t(hasFailedMessage ? 'feedback.failedHint' : 'feedback.hint');

  return (
    <SettingsPage title={t('common.settings')}>
      <ListCard>
        <ListRow
          leading={
            <View>
              <IconTile icon="message-text-outline" tone={hasFailedMessage ? 'error' : undefined} />
              <UnreadBadge count={unreadCount} style={styles.badge} />
            </View>
          }
          title={t('feedback.title')}
          subtitle={unreadCount > 0 ? t('feedback.unread', { count: unreadCount }) : feedbackHint}
          hasChevron
          onPress={() => router.navigate('/settings/feedback')}
        />
        <ListRow
          leading={<IconTile icon="widgets-outline" />}
          title={t('settings.widgets.title')}
          subtitle={t('settings.widgets.hint')}
          hasChevron
          onPress={() => router.navigate('/settings/widgets')}
        />
      </ListCard>
      <WalkingSection />
      <PinsSection />
      <AppearanceSection />
      <SectionLabel>{t('settings.data')}</SectionLabel>
      <ListCard>
        <ListRow
          leading={<IconTile icon="shield-lock-outline" />}
          title={t('settings.privacy.title')}
          hasChevron
          onPress={() => router.navigate('/settings/privacy')}
        />
        <ListRow
          leading={<IconTile icon="database-outline" />}
          title={t('settings.sources.title')}
          hasChevron
          onPress={() => router.navigate('/settings/sources')}
        />
        <DeleteDataRow />
      </ListCard>
      <AppSignature />
    </SettingsPage>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: -6, right: -7 },
});
