import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { FeedProblem } from '@/domain/freshness';
import { useClockSelector } from '@/hooks/useClockSelector';
import type { Feed } from '@/hooks/useFeed';
import { useIsFeedStale } from '@/hooks/useIsFeedStale';
import { useRefresh } from '@/hooks/useRefresh';
import { formatPastInstant } from '@/utils/formatTime';

import { Card } from './Card';
import { EmptyState } from './EmptyState';
import type { IconName } from './Icon';
import { PillButton } from './PillButton';
import { StatusStrip } from './StatusStrip';

export type DatedFeed = Feed<{ fetchedAt: string }>;

const PROBLEM_ICONS: Record<FeedProblem | 'updating', IconName> = {
  offline: 'cloud-off-outline',
  sourceError: 'alert-circle-outline',
  updating: 'history',
};

interface RetryButtonProps {
  onRetry: () => Promise<unknown>;
  variant: 'filled' | 'outlined';
}

function RetryButton({ onRetry, variant }: RetryButtonProps): ReactElement {
  const { t } = useTranslation();
  const { isRefreshing, refresh } = useRefresh(onRetry);
  return (
    <PillButton
      label={t('common.retry')}
      variant={variant}
      disabled={isRefreshing}
      aria-busy={isRefreshing}
      onPress={refresh}
      style={styles.retry}
    />
  );
}

interface FeedStatusProps {
  feed: DatedFeed;
  /** What the figures are. */
  content?: 'times' | 'counts';
}

/** Why the figures are not live, their time, and Retry. */
export function FeedStatusStrip({ feed, content = 'times' }: FeedStatusProps): ReactElement {
  const { t } = useTranslation();
  const { data, problem, refresh } = feed;
  const time = useClockSelector((nowMs) => data && formatPastInstant(Date.parse(data.fetchedAt), nowMs));
  const state = problem ?? 'updating';
  return (
    <StatusStrip
      tone="neutral"
      icon={PROBLEM_ICONS[state]}
      title={t(`common.problems.${state}`)}
      subtitle={time && t(`common.${content}AsOf`, { time })}
      action={<RetryButton onRetry={refresh} variant="outlined" />}
    />
  );
}

/** A `FeedStatusStrip` above a list, while its cached data is stale or its updates fail. */
export function FeedStatusBanner({ feed, content }: FeedStatusProps): ReactElement | null {
  const isDataStale = useIsFeedStale(feed);
  if (!feed.problem && !isDataStale) return null;
  return (
    <Card>
      <FeedStatusStrip feed={feed} content={content} />
    </Card>
  );
}

interface FeedErrorStateProps {
  problem: FeedProblem;
  message?: string;
  onRetry: () => Promise<unknown>;
}

/** Replaces the content when a request failed and nothing is cached. */
export function FeedErrorState({ problem, message, onRetry }: FeedErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={PROBLEM_ICONS[problem]}
      title={t(`common.problems.${problem}`)}
      message={message ?? t(`common.problemHints.${problem}`)}
    >
      <RetryButton onRetry={onRetry} variant="filled" />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  retry: { paddingHorizontal: 18 },
});
