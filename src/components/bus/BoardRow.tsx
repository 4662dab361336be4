import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LineBadge } from '@/components/common/LineBadge';
import { ListRow } from '@/components/common/ListRow';
import { MinutesFigure } from '@/components/common/MinutesFigure';
import { Skeleton } from '@/components/common/Skeleton';
import type { BoardEntry } from '@/domain/busBoard';
import { useBusEntryStatus } from '@/hooks/useBusEntryStatus';

interface BoardRowProps {
  entry: BoardEntry;
  isLoading: boolean;
  /** Where to board, for a row that is not under its pole's name. It replaces the second bus. */
  poleDescription?: { text: string; spokenText: string };
  onPress: () => void;
}

/** One line with its next two buses, or its timetable when it has no estimate. */
export function BoardRow({ entry, isLoading, poleDescription, onPress }: BoardRowProps): ReactElement {
  const { t } = useTranslation();
  const status = useBusEntryStatus(entry, isLoading);
  const { next, following } = status;
  const size = poleDescription ? 'small' : 'row';

  const followingText =
    following && t('bus.thenMinutes', { minutes: `${following.isProjected ? '~' : ''}${following.minutes}` });
  const subtitleLines = [
    poleDescription?.text ?? followingText,
    !next && !isLoading && status.fallbackText,
    // The screen's own banner dates only the figures of its pole.
    next && poleDescription && status.asOfText,
  ];

  return (
    <ListRow
      leading={<LineBadge code={status.lineCode} color={status.lineColor} />}
      title={t('departures.to', { destination: status.destination })}
      subtitle={subtitleLines.filter(Boolean).join('\n')}
      spokenLabel={[status.spokenLabel, poleDescription?.spokenText].filter(Boolean).join('. ')}
      trailing={
        (next || isLoading) && (
          <View style={[styles.figure, size === 'row' && styles.largeFigure]}>
            {next ? (
              <MinutesFigure countdown={next} size={size} isStale={status.isStale} />
            ) : (
              <Skeleton width={48} height={26} />
            )}
          </View>
        )
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  figure: { justifyContent: 'center' },
  largeFigure: { minHeight: 52 },
});
