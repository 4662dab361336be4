import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { summarizeDepartures, type DepartureList } from '@/domain/departureSummary';
import type { Walk } from '@/domain/walk';
import { useClockSelector } from '@/hooks/useClockSelector';
import {
  formatDepartureTime,
  formatEmptySummary,
  formatSpokenSummary,
  type DepartureSubject,
} from '@/i18n/formatDepartures';
import { CARD_PADDING } from '@/theme/layout';
import { useColors } from '@/theme/theme';

import { AppText } from './AppText';
import { DepartureFigures } from './DepartureFigures';
import { DepartureHeading } from './DepartureHeading';
import { FeedStatusBanner, FeedStatusStrip, type DatedFeed } from './FeedStatus';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { SummaryCard } from './SummaryCard';
import { VerdictStrip } from './VerdictStrip';

interface DepartureCardProps {
  subject: DepartureSubject;
  lineColor: string;
  list: DepartureList;
  walk: Walk | null;
  feed: DatedFeed;
  onSwitchDirection?: () => void;
}

/** The next tram or bus of one line and direction, with the verdict or the reason why there is none. */
export function DepartureCard(props: DepartureCardProps): ReactElement {
  const { subject, lineColor, list, walk, feed, onSwitchDirection } = props;
  const { t } = useTranslation();
  const colors = useColors();
  const summary = useClockSelector((nowMs) => summarizeDepartures(list, walk, nowMs));
  const { countdowns, verdict, isStale } = summary;
  const [next, ...later] = countdowns;
  const laterTimes = later.map(formatDepartureTime).join(' · ');
  const feedStatus = isStale || feed.problem ? <FeedStatusStrip feed={feed} /> : null;

  return (
    <>
      <SummaryCard footer={verdict ? <VerdictStrip verdict={verdict} /> : feedStatus}>
        <View accessible aria-label={formatSpokenSummary(t, subject, summary)} style={styles.body}>
          <DepartureHeading
            lineCode={subject.lineCode}
            lineColor={lineColor}
            destination={next?.destination ?? subject.destination}
            isStale={isStale}
          />
          {next ? (
            <DepartureFigures
              next={next}
              caption={laterTimes && t('departures.then', { times: laterTimes })}
              isStale={isStale}
            />
          ) : (
            <View style={styles.empty}>
              <Icon name={isStale ? 'clock-alert-outline' : 'sleep'} color={colors.secondaryText} size={40} />
              <AppText variant="heading" style={styles.emptyText}>
                {formatEmptySummary(t, subject.mode, isStale)}
              </AppText>
            </View>
          )}
        </View>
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
  body: { paddingHorizontal: CARD_PADDING, paddingTop: 10, paddingBottom: 2 },
  switchButton: { position: 'absolute', top: 10, right: 12 },
  empty: { minHeight: 112, paddingBottom: 8, flexDirection: 'row', alignItems: 'center', gap: 14 },
  emptyText: { flex: 1 },
});
