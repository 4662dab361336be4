import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { CARD_PADDING, CARD_RADIUS } from '@/theme/layout';
import { useColors } from '@/theme/theme';

import { AppText } from './AppText';
import { PillButton } from './PillButton';

interface AppDialogProps extends PropsWithChildren {
  isVisible: boolean;
  title: string;
  message?: string;
  /** A button above Cancel. */
  action?: ReactNode;
  onDismiss: () => void;
}

/** A question with Cancel. `children` are its options, usually `ListRow`s. */
export function AppDialog({
  isVisible,
  title,
  message,
  action,
  onDismiss,
  children,
}: AppDialogProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Portal>
      <Dialog
        visible={isVisible}
        onDismiss={onDismiss}
        style={[styles.dialog, { borderColor: colors.divider }]}
      >
        <ScrollView style={styles.scrollView}>
          <View style={styles.text}>
            <AppText variant="heading" role="heading">
              {title}
            </AppText>
            {message ? <AppText color={colors.secondaryText}>{message}</AppText> : null}
          </View>
          <View style={styles.options}>{children}</View>
          <View style={styles.buttons}>
            {action}
            <PillButton label={t('common.cancel')} onPress={onDismiss} />
          </View>
        </ScrollView>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { maxHeight: '85%', borderWidth: 1, borderRadius: CARD_RADIUS + 6 },
  scrollView: { flexGrow: 0 },
  text: { paddingHorizontal: CARD_PADDING + 6, paddingBottom: 8, gap: 8 },
  options: { paddingHorizontal: 6 },
  buttons: { padding: CARD_PADDING + 6, paddingTop: 10, gap: 8 },
});
