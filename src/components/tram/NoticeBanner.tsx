import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { IconButton } from '@/components/common/IconButton';
import { dismissNotices, useNoticeStore } from '@/stores/noticeStore';
import { useColors } from '@/theme/theme';

interface NoticeBannerProps {
  notices: string[];
}

/** The operator's service notices, until the rider dismisses them. A changed text appears again. */
export function NoticeBanner({ notices }: NoticeBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const colors = useColors();
  const dismissedNotices = useNoticeStore((state) => state.dismissedNotices);
  const newNotices = notices.filter((notice) => !dismissedNotices.includes(notice));
  if (newNotices.length === 0) return null;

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
