import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { LineBadge } from '@/components/common/LineBadge';
import { MinutesFigure } from '@/components/common/MinutesFigure';
import { Skeleton } from '@/components/common/Skeleton';
import type { BoardEntry } from '@/domain/busBoard';
import { useBusEntryStatus } from '@/hooks/useBusEntryStatus';
import { TOUCH_TARGET } from '@/theme/layout';
import { useColors } from '@/theme/theme';

interface LineChipProps {
  entry: BoardEntry;
  isLoading: boolean;
  onPress: () => void;
}

export function LineChip({ entry, isLoading, onPress }: LineChipProps): ReactElement {
  const colors = useColors();
  const { lineCode, lineColor, next, isStale, fallbackText, spokenLabel } = useBusEntryStatus(
    entry,
    isLoading,
  );
  return (
    <Card style={styles.card}>
      <Pressable
        role="button"
        aria-label={spokenLabel}
        onPress={onPress}
        style={({ pressed }) => [styles.chip, pressed && { backgroundColor: colors.highlight }]}
      >
        <LineBadge code={lineCode} color={lineColor} />
        {isLoading && <Skeleton width={38} height={18} />}
        {next && <MinutesFigure countdown={next} size="small" isStale={isStale} />}
        {!isLoading && !next && <AppText variant="caption">{fallbackText}</AppText>}
      </Pressable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: 14 },
  chip: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 6,
    paddingLeft: 8,
    paddingRight: 12,
  },
});
