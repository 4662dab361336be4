import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { LineBadge } from '@/components/common/LineBadge';
import { useSavedLineStore } from '@/stores/savedLineStore';
import { SCREEN_MARGIN, TOUCH_TARGET } from '@/theme/layout';
import { MAP_CONTROL_SHADOW } from '@/theme/mapColors';
import { useColors } from '@/theme/theme';
import type { BusLine } from '@/types/models';

interface FilterChipProps extends PropsWithChildren {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

function FilterChip({ label, isSelected, onPress, children }: FilterChipProps): ReactElement {
  const colors = useColors();
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <View style={[styles.chip, { backgroundColor: colors.card }]}>
        {isSelected && (
          <View style={styles.check}>
            <Icon name="check-bold" color={colors.accent} size={16} />
          </View>
        )}
        {children}
      </View>
    </Pressable>
  );
}

interface LineFilterProps {
  lines: readonly BusLine[];
  /** The line that the map was opened for. It comes first, so that it needs no scrolling. */
  linkedLineId?: string;
  selectedLine: BusLine | undefined;
  onChange: (line: BusLine | undefined) => void;
}

/** The rider's saved lines, "All lines", then the other lines. */
export function LineFilter({ lines, linkedLineId, selectedLine, onChange }: LineFilterProps): ReactElement {
  const { t } = useTranslation();
  const savedLines = useSavedLineStore((state) => state.lines);
  const leadingIds = new Set([linkedLineId, ...savedLines.map(({ lineId }) => lineId)]);
  const leadingLines = [...leadingIds].flatMap((lineId) => lines.filter(({ id }) => id === lineId));

  const renderLine = (line: BusLine): ReactElement => {
    const isSelected = line.id === selectedLine?.id;
    return (
      <FilterChip
        key={line.id}
        label={t('map.line', { code: line.code, name: line.name })}
        isSelected={isSelected}
        onPress={() => onChange(isSelected ? undefined : line)}
      >
        <LineBadge code={line.code} color={line.color} />
      </FilterChip>
    );
  };

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={styles.chips}
    >
      {leadingLines.map(renderLine)}
      <FilterChip label={t('map.allLines')} isSelected={!selectedLine} onPress={() => onChange(undefined)}>
        <AppText variant="label" style={styles.allLines}>
          {t('map.allLines')}
        </AppText>
      </FilterChip>
      {lines.filter(({ id }) => !leadingIds.has(id)).map(renderLine)}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0 },
  chips: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 4, gap: 6, alignItems: 'center' },
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    padding: 3,
    borderRadius: 11,
    boxShadow: MAP_CONTROL_SHADOW,
  },
  check: { paddingLeft: 5, paddingRight: 3 },
  allLines: { paddingHorizontal: 6, paddingVertical: 5 },
  pressed: { opacity: 0.6 },
});
