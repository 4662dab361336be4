import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import type { IconName } from '@/components/common/Icon';
import type { Tone } from '@/theme/colors';
import { CARD_PADDING } from '@/theme/layout';
import { useColors } from '@/theme/theme';

import { IconTile } from './IconTile';

interface InfoRowProps extends PropsWithChildren {
  icon: IconName;
  tone?: Tone;
  title: string;
  text: string;
}

/** A titled paragraph in a card. `children` follow it, usually a link. */
export function InfoRow({ icon, tone, title, text, children }: InfoRowProps): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.row}>
      <View style={styles.heading}>
        <IconTile icon={icon} tone={tone} />
        <AppText variant="cardTitle" role="heading" style={styles.title}>
          {title}
        </AppText>
      </View>
      <AppText color={colors.secondaryText}>{text}</AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { padding: CARD_PADDING, gap: 8 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  title: { flex: 1 },
});
