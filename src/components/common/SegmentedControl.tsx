import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { TOUCH_TARGET } from '@/theme/layout';
import { useColors } from '@/theme/theme';

import { AppText } from './AppText';
import { Card } from './Card';

const INSET = 3;
const SEGMENT_RADIUS = TOUCH_TARGET / 2;

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Draws a flat track, for use inside a card. */
  isInset?: boolean;
}

/** One choice among a few. Unlike Paper's segmented buttons, the segments stack when their labels do not fit. */
export function SegmentedControl<Value extends string | number>(
  props: SegmentedControlProps<Value>,
): ReactElement {
  const { options, value, onChange, isInset } = props;
  const colors = useColors();
  return (
    <Card style={[styles.card, isInset && { backgroundColor: colors.background, boxShadow: 'none' }]}>
      <View role="radiogroup" style={styles.segments}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Pressable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              aria-label={option.label}
              onPress={() => onChange(option.value)}
              style={({ pressed }) => [
                styles.segment,
                pressed && { backgroundColor: colors.highlight },
                isSelected && { backgroundColor: colors.accent },
              ]}
            >
              <AppText
                variant="rowTitle"
                color={isSelected ? colors.inverseText : colors.text}
                style={styles.label}
              >
                {option.label}
              </AppText>
            </Pressable>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: SEGMENT_RADIUS + INSET, padding: INSET },
  segments: { flexDirection: 'row', flexWrap: 'wrap' },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    borderRadius: SEGMENT_RADIUS,
    paddingHorizontal: 12,
    paddingVertical: 4,
    justifyContent: 'center',
  },
  label: { textAlign: 'center' },
});
