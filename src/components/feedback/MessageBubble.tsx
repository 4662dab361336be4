import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { BrandMark } from '@/components/common/BrandMark';
import { Card } from '@/components/common/Card';
import { Icon, MODE_ICONS, type IconName } from '@/components/common/Icon';
import type { ThreadMessage } from '@/domain/feedback';
import { useDeviceStore } from '@/stores/deviceStore';
import { useColors } from '@/theme/theme';
import { formatClockTime } from '@/utils/formatTime';

const STATUS_ICONS: Record<ThreadMessage['status'], IconName> = {
  pending: 'clock-outline',
  sent: 'check',
  failed: 'alert-circle',
};

interface MessageBubbleProps {
  message: ThreadMessage;
}

export function MessageBubble({ message }: MessageBubbleProps): ReactElement {
  const { body, attachment, status, failureReason = 'unreachable' } = message;
  const { t } = useTranslation();
  const colors = useColors();
  const isOnline = useDeviceStore((device) => device.isOnline);
  const isReply = message.from === 'team';
  const time = formatClockTime(Date.parse(message.sentAt));
  const statusText = {
    pending: t(isOnline ? 'feedback.status.sending' : 'feedback.status.waiting'),
    sent: isReply ? time : t('feedback.status.sent', { time }),
    failed: t(`feedback.failures.${failureReason}`),
  }[status];
  const statusColor = status === 'failed' ? colors.tones.error.text : colors.secondaryText;
  const ownTone =
    status === 'failed' ? colors.tones.error : { text: colors.inverseText, fill: colors.accent };
  const { text, fill } = isReply ? colors.tones.neutral : ownTone;
  const spokenLabel = [
    `${t(isReply ? 'feedback.team' : 'feedback.you')}: ${body}`,
    attachment && t('feedback.attached', { name: attachment.name }),
    statusText,
  ];

  return (
    <View
      accessible
      aria-label={spokenLabel.filter(Boolean).join('. ')}
      style={[styles.message, isReply ? styles.reply : styles.own]}
    >
      <Card
        style={[styles.bubble, isReply ? styles.replyBubble : styles.ownBubble, { backgroundColor: fill }]}
      >
        {isReply && (
          <View style={styles.row}>
            <BrandMark color={colors.accent} size={16} />
            <AppText variant="label" color={colors.accent} style={styles.shrinking}>
              {t('feedback.team')}
            </AppText>
          </View>
        )}
        <AppText selectable color={text}>
          {body}
        </AppText>
        {attachment && (
          <View style={[styles.row, styles.attachment, { borderColor: text }]}>
            <Icon name={MODE_ICONS[attachment.mode]} color={text} size={16} />
            <AppText variant="label" color={text} style={styles.shrinking}>
              {attachment.name}
            </AppText>
          </View>
        )}
      </Card>
      <View style={[styles.row, styles.status]}>
        {!isReply && <Icon name={STATUS_ICONS[status]} color={statusColor} size={14} />}
        <AppText variant="caption" color={statusColor} style={styles.shrinking}>
          {statusText}
        </AppText>
      </View>
    </View>
  );
}

const TAIL_RADIUS = 5;

const styles = StyleSheet.create({
  message: { maxWidth: '86%', gap: 4 },
  reply: { alignSelf: 'flex-start', alignItems: 'flex-start' },
  own: { alignSelf: 'flex-end', alignItems: 'flex-end' },
  bubble: { maxWidth: '100%', paddingHorizontal: 14, paddingVertical: 10, gap: 4 },
  replyBubble: { borderBottomLeftRadius: TAIL_RADIUS },
  ownBubble: { borderBottomRightRadius: TAIL_RADIUS },
  row: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 5 },
  attachment: {
    alignSelf: 'flex-start',
    marginVertical: 3,
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: 13,
    borderWidth: 1,
  },
  status: { paddingHorizontal: 4 },
  shrinking: { flexShrink: 1 },
});
