import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/common/Icon';
import type { Tone } from '@/theme/colors';
import { useColors } from '@/theme/theme';

interface IconTileProps {
  icon: IconName;
  /** The accent colour by default. */
  tone?: Tone;
}

export function IconTile({ icon, tone }: IconTileProps): ReactElement {
  const colors = useColors();
  const { text, fill } = tone ? colors.tones[tone] : { text: colors.accent, fill: colors.highlight };
  return (
    <View style={[styles.tile, { backgroundColor: fill }]}>
      <Icon name={icon} color={text} size={21} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 36, height: 36, borderRadius: 11, alignItems: 'center', justifyContent: 'center' },
});
