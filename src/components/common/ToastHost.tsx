import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { CARD_PADDING, CARD_RADIUS, SCREEN_MARGIN } from '@/theme/layout';
import { useColors } from '@/theme/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

/** Clears the tab bar. */
const BOTTOM_OFFSET = 72;

interface ToastMessageProps {
  icon: IconName;
  text: string | undefined;
}

function ToastMessage({ icon, text }: ToastMessageProps): ReactElement | null {
  const colors = useColors();
  if (!text) return null;
  return (
    <View role="alert" style={[styles.toast, { backgroundColor: colors.text }]}>
      <Icon name={icon} color={colors.inverseText} />
      <AppText color={colors.inverseText} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1 }) => <ToastMessage icon="check-circle" text={text1} />,
  error: ({ text1 }) => <ToastMessage icon="alert-circle" text={text1} />,
};

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} position="bottom" bottomOffset={insets.bottom + BOTTOM_OFFSET} />;
}

const styles = StyleSheet.create({
  toast: {
    marginHorizontal: SCREEN_MARGIN,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 12,
    borderRadius: CARD_RADIUS,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  text: { flexShrink: 1 },
});
