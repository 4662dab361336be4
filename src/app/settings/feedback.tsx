import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { StackScreen } from '@/components/common/StackScreen';
import { Composer } from '@/components/feedback/Composer';
import { Thread } from '@/components/feedback/Thread';
import { useColors } from '@/theme/theme';

export default function FeedbackRoute(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    // An edge-to-edge Android window is not resized for the keyboard, so it needs the padding too.
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the inset that the composer leaves for the home bar.
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.screen, { backgroundColor: colors.card }]}
    >
      <StackScreen title={t('feedback.title')} subtitle={t('feedback.team')}>
        <Thread />
        <Composer />
      </StackScreen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
