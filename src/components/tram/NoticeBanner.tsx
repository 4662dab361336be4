import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { IconButton } from '@/components/common/IconButton';
import { useClockSelector } from '@/hooks/useClockSelector';
import { dismissNotices, useNoticeStore } from '@/stores/noticeStore';
import { useColors } from '@/theme/theme';
import type { TramArrivals } from '@/types/models';
import { HOUR_MS } from '@/utils/duration';

/** A notice outlasts the figures it came with, because it may explain why they stopped. */
const NOTICE_LIFETIME_MS = HOUR_MS;

interface NoticeBannerProps {
  arrivals: TramArrivals;
}

/** The operator's service notices, until the rider dismisses them. A changed text appears again. */
export function NoticeBanner({ arrivals: { notices, fetchedAt } }: NoticeBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const colors = useColors();
  const dismissedNotices = useNoticeStore((state) => state.dismissedNotices);
  const newNotices = notices.filter((notice) => !dismissedNotices.includes(notice));
  const hasExpired = useClockSelector((nowMs) => nowMs - Date.parse(fetchedAt) > NOTICE_LIFETIME_MS);
  if (hasExpired || newNotices.length === 0) return null;

  return (
    <Banner
      tone="warning"
      icon="bullhorn-outline"
      title={t('tram.notice.title')}
      subtitle={newNotices.join('\n')}
      action={
        <IconButton
          icon="close"
          label={t('tram.notice.dismiss')}
          color={colors.tones.warning.text}
          onPress={() => dismissNotices(notices)}
        />
      }
    />
  );
}
