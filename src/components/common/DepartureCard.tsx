import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { summarizeDepartures, type DepartureList } from '@/domain/departureSummary';
import type { TimetableKey } from '@/domain/timetable';
import type { Walk } from '@/domain/walk';
import { useClockSelector } from '@/hooks/useClockSelector';
import { useSchedule } from '@/hooks/useSchedule';
import type { DepartureSubject } from '@/i18n/formatDepartures';
import { useColors } from '@/theme/theme';

import { DepartureCardBody } from './DepartureCardBody';
import { FeedStatusBanner, FeedStatusStrip, type DatedFeed } from './FeedStatus';
import { IconButton } from './IconButton';
import { SummaryCard } from './SummaryCard';
import { VerdictStrip } from './VerdictStrip';

interface DepartureCardProps {
  subject: DepartureSubject;
  lineColor: string;
  /** Null when there is no live or cached data for the line. */
  list: DepartureList | null;
  timetableKey: TimetableKey;
  walk: Walk | null;
  feed: DatedFeed;
  onSwitchDirection?: () => void;
}

/** The next tram or bus of one line and direction, with the verdict or the reason why there is none. */
export function DepartureCard(props: DepartureCardProps): ReactElement {
  const { subject, lineColor, list, timetableKey, walk, feed, onSwitchDirection } = props;
  const { t } = useTranslation();
  const colors = useColors();
  const schedule = useSchedule(timetableKey);
  const summary = useClockSelector((nowMs) => summarizeDepartures(list, walk, nowMs));
  const { verdict, isStale } = summary;
  // The feed can answer for other lines and still have nothing for this one.
  const lineFeed: DatedFeed = list
    ? feed
    : { ...feed, data: undefined, problem: feed.problem ?? 'sourceError' };
  const feedStatus = isStale || feed.problem ? <FeedStatusStrip feed={lineFeed} /> : null;

  return (
    <>
      <SummaryCard footer={verdict ? <VerdictStrip verdict={verdict} /> : feedStatus}>
        <DepartureCardBody subject={subject} lineColor={lineColor} summary={summary} schedule={schedule} />
        {onSwitchDirection && (
          <IconButton
            icon="swap-horizontal"
            label={t('departures.switchDirection')}
            color={colors.accent}
            onPress={onSwitchDirection}
            style={[styles.switchButton, { backgroundColor: colors.background }]}
          />
        )}
      </SummaryCard>
      {verdict && <FeedStatusBanner feed={feed} />}
    </>
  );
}

const styles = StyleSheet.create({
  switchButton: { position: 'absolute', top: 10, right: 12 },
});
