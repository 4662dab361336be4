import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { ListCard } from '@/components/common/ListCard';
import { SectionLabel } from '@/components/common/SectionLabel';
import { InfoRow } from '@/components/settings/InfoRow';
import { SettingsPage } from '@/components/settings/SettingsPage';

const SENT_TOPICS = [
  { name: 'stops', icon: 'bus-stop' },
  { name: 'area', icon: 'grid' },
  { name: 'feedback', icon: 'message-text-outline' },
  { name: 'widgets', icon: 'widgets-outline' },
  { name: 'maps', icon: 'map-outline' },
  { name: 'address', icon: 'web' },
] as const;

const KEPT_TOPICS = [
  { name: 'position', icon: 'crosshairs-gps' },
  { name: 'choices', icon: 'cellphone-lock' },
] as const;

export default function PrivacyRoute(): ReactElement {
  const { t } = useTranslation();
  const renderTopic = ({ name, icon }: (typeof SENT_TOPICS | typeof KEPT_TOPICS)[number]): ReactElement => (
    <InfoRow
      key={name}
      icon={icon}
      title={t(`settings.privacy.topics.${name}.title`)}
      text={t(`settings.privacy.topics.${name}.text`)}
    />
  );
  return (
    <SettingsPage title={t('settings.privacy.title')}>
      <EmptyState
        icon="shield-lock-outline"
        title={t('settings.privacy.summaryTitle')}
        message={t('settings.privacy.summary')}
      />
      <SectionLabel>{t('settings.privacy.sent')}</SectionLabel>
      <ListCard>{SENT_TOPICS.map(renderTopic)}</ListCard>
      <SectionLabel>{t('settings.privacy.kept')}</SectionLabel>
      <ListCard>{KEPT_TOPICS.map(renderTopic)}</ListCard>
    </SettingsPage>
  );
}
