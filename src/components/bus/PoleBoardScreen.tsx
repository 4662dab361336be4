import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { FavoriteButton } from '@/components/common/FavoriteButton';
import { FeedStatusBanner, type DatedFeed } from '@/components/common/FeedStatus';
import { IconButton } from '@/components/common/IconButton';
import { ListCard } from '@/components/common/ListCard';
import { CardScrollView, StackScreen } from '@/components/common/StackScreen';
import { getBusTimetableKey, type BoardEntry } from '@/domain/busBoard';
import type { BusNetwork } from '@/domain/busLines';
import { useBusBoard } from '@/hooks/useBusBoard';
import { useClockSelector } from '@/hooks/useClockSelector';
import { useOpenBusRoute } from '@/hooks/useOpenBusRoute';
import { usePoleWalk } from '@/hooks/usePoleWalk';
import { useRefresh } from '@/hooks/useRefresh';
import { useTimetableDays } from '@/hooks/useTimetableDays';
import { formatWalkTime } from '@/i18n/formatWalk';
import { getPoleShortcut } from '@/stores/busSelection';
import { WHITE } from '@/theme/colors';
import { useColors } from '@/theme/theme';
import type { BusPole } from '@/types/models';
import { MINUTE_MS } from '@/utils/duration';
import { formatPastInstant } from '@/utils/formatTime';

import { BoardRow } from './BoardRow';
import { NoDeparturesState } from './NoDeparturesState';

interface BoardFooterProps {
  feed: DatedFeed;
  firstEntry: BoardEntry;
}

function BoardFooter({ feed: { data }, firstEntry }: BoardFooterProps): ReactElement {
  const { t } = useTranslation();
  const hasTimetable = useTimetableDays(getBusTimetableKey(firstEntry)).length > 0;
  const text = useClockSelector((nowMs) => {
    if (!data) return hasTimetable ? t('bus.board.timetableOnly') : '';
    const fetchedAtMs = Date.parse(data.fetchedAt);
    if (nowMs - fetchedAtMs < MINUTE_MS) return t('bus.board.updatedNow');
    return t('bus.board.updatedAt', { time: formatPastInstant(fetchedAtMs, nowMs) });
  });
  return (
    <AppText variant="secondary" style={styles.footer}>
      {text}
    </AppText>
  );
}

interface PoleBoardScreenProps {
  network: BusNetwork;
  pole: BusPole;
}

/** Every line at a pole with its next two buses. */
export function PoleBoardScreen({ network, pole }: PoleBoardScreenProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const router = useRouter();
  const openRoute = useOpenBusRoute(network);
  const { board, feed, isLoading } = useBusBoard(network, pole);
  const { isRefreshing, refresh } = useRefresh(feed.refresh);
  const walk = usePoleWalk(pole);
  const [firstEntry] = board;

  return (
    <StackScreen
      title={pole.street}
      subtitle={[t('common.poleNumber', { number: pole.number }), walk && formatWalkTime(t, walk)]
        .filter(Boolean)
        .join(' · ')}
      actions={
        <>
          <FavoriteButton shortcut={getPoleShortcut(pole)} color={WHITE} />
          <IconButton
            icon="map-outline"
            label={t('bus.board.showOnMap')}
            onPress={() => router.navigate({ pathname: '/bus/map', params: { poleId: pole.id } })}
          />
        </>
      }
    >
      <CardScrollView
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refresh}
            tintColor={colors.secondaryText}
            colors={[colors.accent]}
            progressBackgroundColor={colors.card}
          />
        }
      >
        <FeedStatusBanner feed={feed} />
        {!firstEntry ? (
          <NoDeparturesState />
        ) : (
          <>
            <ListCard>
              {board.map((entry) => (
                <BoardRow
                  key={entry.key}
                  entry={entry}
                  isLoading={isLoading}
                  onPress={() => openRoute(entry)}
                />
              ))}
            </ListCard>
            {!isLoading && <BoardFooter feed={feed} firstEntry={firstEntry} />}
          </>
        )}
      </CardScrollView>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  footer: { marginTop: 4, textAlign: 'center' },
});
