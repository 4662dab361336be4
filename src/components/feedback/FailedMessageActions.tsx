import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppDialog } from '@/components/common/AppDialog';
import { PillButton } from '@/components/common/PillButton';
import { DestructiveButton } from '@/components/settings/DestructiveButton';
import { discardMessage, resendMessage } from '@/stores/feedbackStore';

interface FailedMessageActionsProps {
  messageId: string;
}

export function FailedMessageActions({ messageId }: FailedMessageActionsProps): ReactElement {
  const { t } = useTranslation();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  return (
    <View style={styles.actions}>
      <PillButton
        variant="text"
        label={t('feedback.discard.action')}
        onPress={() => setIsDialogVisible(true)}
      />
      <PillButton icon="refresh" label={t('feedback.resend')} onPress={() => resendMessage(messageId)} />
      <AppDialog
        isVisible={isDialogVisible}
        title={t('feedback.discard.title')}
        message={t('feedback.discard.message')}
        action={
          <DestructiveButton
            label={t('feedback.discard.confirm')}
            onPress={() => discardMessage(messageId)}
          />
        }
        onDismiss={() => setIsDialogVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: -4, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: 4 },
});
