import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/theme/theme';

import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message: string;
}

/** Says what happened. `children` are the buttons for the next step. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  const colors = useColors();
  return (
    <Card style={styles.card}>
      <View style={[styles.iconCircle, { backgroundColor: colors.background }]}>
        <Icon name={icon} color={colors.accent} size={44} />
      </View>
      <View accessible style={styles.text}>
        <AppText variant="heading" style={styles.centered}>
          {title}
        </AppText>
        <AppText color={colors.secondaryText} style={styles.centered}>
          {message}
        </AppText>
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 24, gap: 14 },
  iconCircle: {
    width: 84,
    height: 84,
    borderRadius: 42,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { gap: 8 },
  centered: { textAlign: 'center' },
  actions: { gap: 6 },
});
