import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SCREEN_MARGIN } from '@/theme/layout';
import { useColors } from '@/theme/theme';

import { EmptyState } from './EmptyState';
import type { IconName } from './Icon';
import { PillButton } from './PillButton';

interface MessageScreenProps {
  icon: IconName;
  title: string;
  message: string;
  actionLabel: string;
  onAction: () => void;
}

/** A whole screen with one message and one way forward. */
export function MessageScreen({ actionLabel, onAction, ...content }: MessageScreenProps): ReactElement {
  const colors = useColors();
  return (
    <LinearGradient colors={colors.gradient} style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState {...content}>
          <PillButton variant="filled" label={actionLabel} onPress={onAction} />
        </EmptyState>
      </ScrollView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: SCREEN_MARGIN, paddingVertical: 64 },
});
