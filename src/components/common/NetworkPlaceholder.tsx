import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useNetwork } from '@/hooks/useNetwork';

import { FeedErrorState } from './FeedStatus';
import { SummarySkeleton } from './SummarySkeleton';

/** The content of a screen until the stops and lines have been downloaded for the first time. */
export function NetworkPlaceholder(): ReactElement {
  const { t } = useTranslation();
  const { problem, refresh } = useNetwork();
  if (!problem) return <SummarySkeleton />;
  return (
    <FeedErrorState problem={problem} message={t(`common.networkUnavailable.${problem}`)} onRetry={refresh} />
  );
}
