import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { useColors } from '@/theme/theme';

import { Card } from './Card';

const NOTCH_SIZE = 22;

interface SummaryCardProps extends PropsWithChildren {
  /** Shown below the dashed line; usually a `StatusStrip`. */
  footer?: ReactNode;
  /** The colour behind the card, when it is not the screen's background. */
  notchColor?: string;
}

/** The ticket-shaped card that holds a tab's main figure. */
export function SummaryCard({ children, footer, notchColor }: SummaryCardProps): ReactElement {
  const colors = useColors();
  const notchStyle = [styles.notch, { backgroundColor: notchColor ?? colors.background }];
  return (
    <Card>
      {children}
      {footer ? (
        <View>
          {footer}
          <View style={styles.divider}>
            <Svg width="100%" height={2}>
              <Line
                x1={0}
                y1={1}
                x2="100%"
                y2={1}
                stroke={colors.divider}
                strokeWidth={2}
                strokeDasharray="6 4"
              />
            </Svg>
          </View>
          <View style={[notchStyle, styles.leftNotch]} />
          <View style={[notchStyle, styles.rightNotch]} />
        </View>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  divider: { position: 'absolute', top: -1, left: 0, right: 0 },
  notch: {
    position: 'absolute',
    top: -NOTCH_SIZE / 2,
    width: NOTCH_SIZE,
    height: NOTCH_SIZE,
    borderRadius: NOTCH_SIZE / 2,
  },
  leftNotch: { left: -NOTCH_SIZE / 2 },
  rightNotch: { right: -NOTCH_SIZE / 2 },
});
