import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { ListCard } from '@/components/common/ListCard';
import { SectionLabel } from '@/components/common/SectionLabel';
import { ExternalLink } from '@/components/settings/ExternalLink';
import { InfoRow } from '@/components/settings/InfoRow';
import { SettingsPage } from '@/components/settings/SettingsPage';
import { useNetwork } from '@/hooks/useNetwork';
import { formatLongDate } from '@/i18n/formatDate';

/** Each licence requires its `attribution` word for word, so it is not translated. */
const SOURCES = [
  {
    name: 'city',
    icon: 'access-point',
    attribution: 'Origen de los datos: Ayuntamiento de Zaragoza',
    url: 'https://www.zaragoza.es/sede/portal/aviso-legal#condiciones',
  },
  {
    name: 'network',
    icon: 'transit-connection-variant',
    attribution: 'Powered by MITRAMS',
    url: 'https://www.transportes.gob.es/',
  },
  {
    name: 'streets',
    icon: 'walk',
    attribution: '© OpenStreetMap contributors',
    url: 'https://www.openstreetmap.org/copyright',
  },
] as const;

export default function SourcesRoute(): ReactElement {
  const { t, i18n } = useTranslation();
  const network = useNetwork().data;
  return (
    <SettingsPage title={t('settings.sources.title')}>
      <ListCard>
        <InfoRow
          icon="information-outline"
          title={t('settings.sources.unofficial')}
          text={t('settings.disclaimer')}
        />
        <InfoRow
          icon="clock-outline"
          title={t('settings.sources.estimates.title')}
          text={t('settings.sources.estimates.text')}
        />
      </ListCard>
      <SectionLabel>{t('settings.sources.section')}</SectionLabel>
      <ListCard>
        {SOURCES.map(({ name, icon, attribution, url }) => (
          <InfoRow
            key={name}
            icon={icon}
            title={t(`settings.sources.${name}.title`)}
            text={t(`settings.sources.${name}.text`)}
          >
            {name === 'network' && network && (
              <AppText variant="label">
                {t(network.validFrom ? 'settings.sources.validFrom' : 'settings.sources.downloadedOn', {
                  date: formatLongDate(i18n.language, network.validFrom ?? network.fetchedAt),
                })}
              </AppText>
            )}
            <ExternalLink label={attribution} url={url} />
          </InfoRow>
        ))}
        <InfoRow
          icon="bike"
          title={t('settings.sources.bikes.title')}
          text={t('settings.sources.bikes.text')}
        />
      </ListCard>
    </SettingsPage>
  );
}
