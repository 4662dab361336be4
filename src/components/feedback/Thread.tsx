import { useIsFocused } from 'expo-router';
import { Fragment, useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, type ScrollViewInstance } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { EmptyState } from '@/components/common/EmptyState';
import { useFeedbackReplies } from '@/hooks/useFeedbackReplies';
import { formatLongDate } from '@/i18n/formatDate';
import { useServices } from '@/providers/ServicesContext';
import { countUnreadReplies, markRepliesRead, useFeedbackStore } from '@/stores/feedbackStore';
import { CARD_GAP, SCREEN_MARGIN } from '@/theme/layout';
import { SECOND_MS } from '@/utils/duration';

import { FailedMessageActions } from './FailedMessageActions';
import { MessageBubble } from './MessageBubble';

const POLL_INTERVAL_MS = 30 * SECOND_MS;

/** The conversation, oldest first, scrolled to its last message. */
export function Thread(): ReactElement {
  const { t, i18n } = useTranslation();
  const { appVersion } = useServices();
  const scrollView = useRef<ScrollViewInstance>(null);
  const isFocused = useIsFocused();
  const messages = useFeedbackStore((state) => state.messages);
  const unreadCount = useFeedbackStore(countUnreadReplies);
  const { hasFailed } = useFeedbackReplies({ isEnabled: isFocused, intervalMs: POLL_INTERVAL_MS });

  useEffect(() => {
    if (isFocused && unreadCount > 0) markRepliesRead();
  }, [isFocused, unreadCount]);

  const isEmpty = messages.length === 0;
  const dates = messages.map(({ sentAt }) => formatLongDate(i18n.language, sentAt));
  const scrollToLastMessage = (): void => {
    if (!isEmpty) scrollView.current?.scrollToEnd({ animated: false });
  };

  return (
    <ScrollView
      ref={scrollView}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      onContentSizeChange={scrollToLastMessage}
      onLayout={scrollToLastMessage}
    >
      {isEmpty && (
        <EmptyState
          icon="message-text-outline"
          title={t('feedback.empty.title')}
          message={t('feedback.empty.message')}
        />
      )}
      <AppText variant="secondary" style={styles.note}>
        {t('feedback.audience', { appVersion })}
      </AppText>
      {messages.map((message, index) => (
        <Fragment key={message.id}>
          {dates[index] !== dates[index - 1] && (
            <AppText variant="section" style={styles.note}>
              {dates[index]}
            </AppText>
          )}
          <MessageBubble message={message} />
          {message.status === 'failed' && <FailedMessageActions messageId={message.id} />}
        </Fragment>
      ))}
      {hasFailed && (
        <AppText variant="secondary" style={styles.note}>
          {t('feedback.repliesUnavailable')}
        </AppText>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { padding: SCREEN_MARGIN, gap: CARD_GAP },
  note: { marginHorizontal: SCREEN_MARGIN, marginVertical: 4, textAlign: 'center' },
});
