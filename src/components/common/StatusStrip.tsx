import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import type { Tone } from '@/theme/colors';
import { CARD_PADDING } from '@/theme/layout';
import { useColors } from '@/theme/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface StatusStripProps {
  tone: Tone;
  icon: IconName;
  title: string;
  subtitle?: string;
  /** Defaults to the title and the subtitle. */
  spokenLabel?: string;
  /** A button at the end of the strip. */
  action?: ReactNode;
  /** Makes the whole strip a button, with a chevron. */
  onPress?: () => void;
}

/** An icon and two lines on a tinted fill: the footer of a `SummaryCard`, or the content of a `Banner`. */
export function StatusStrip(props: StatusStripProps): ReactElement {
  const { tone, icon, title, subtitle, spokenLabel, action, onPress } = props;
  const colors = useColors();
  const { text, fill } = colors.tones[tone];
  return (
    <View style={[styles.strip, { backgroundColor: fill }]}>
      <Pressable
        role={onPress && 'button'}
        focusable={!!onPress}
        aria-label={spokenLabel ?? [title, subtitle].filter(Boolean).join('. ')}
        onPress={onPress}
        style={({ pressed }) => [styles.message, pressed && onPress && styles.pressed]}
      >
        <Icon name={icon} color={text} size={29} />
        <View style={styles.text}>
          <AppText variant="verdict" color={text}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="secondary" color={tone === 'neutral' ? colors.secondaryText : text}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {onPress && <Icon name="chevron-right" color={text} />}
      </Pressable>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    minHeight: 64,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    alignContent: 'center',
    gap: 8,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 9,
  },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 190,
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  text: { flex: 1 },
  pressed: { opacity: 0.6 },
});
