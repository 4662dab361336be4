import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/common/ListCard';
import { ListRow } from '@/components/common/ListRow';
import { SectionLabel } from '@/components/common/SectionLabel';
import { usePinStore } from '@/stores/pinStore';

import { IconTile } from './IconTile';
import { PinRow } from './PinRow';

export function PinsSection(): ReactElement {
  const { t } = useTranslation();
  const pins = usePinStore((state) => state.pins);
  return (
    <>
      <SectionLabel>{t('settings.pins.title')}</SectionLabel>
      <ListCard>
        {pins.map((pin) => (
          <PinRow key={pin.id} pin={pin} />
        ))}
        {pins.length === 0 && (
          <ListRow
            leading={<IconTile icon="pin-outline" />}
            title={t('settings.pins.empty')}
            subtitle={t('settings.pins.emptyHint', { button: t('tram.pin.toggle') })}
          />
        )}
      </ListCard>
    </>
  );
}
