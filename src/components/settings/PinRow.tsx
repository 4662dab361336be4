import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PIN_ICONS } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { ListRow } from '@/components/common/ListRow';
import { PinLabelDialog } from '@/components/tram/PinLabelDialog';
import type { PinLabel, PinnedStop } from '@/domain/pins';
import { useNetwork } from '@/hooks/useNetwork';
import { showToast } from '@/services/showToast';
import { relabelPin, removePin } from '@/stores/pinStore';
import { useColors } from '@/theme/theme';

import { IconTile } from './IconTile';

interface PinRowProps {
  pin: PinnedStop;
}

export function PinRow({ pin }: PinRowProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const stops = useNetwork().data?.tramStops;
  const stop = stops?.find(({ id }) => id === pin.stopId);
  const isUnavailable = stops !== undefined && !stop;
  const name = stop?.name ?? t('settings.pins.unnamed', { id: pin.stopId });
  const label = t(`location.pinLabels.${pin.label}`);
  const subtitle = isUnavailable ? `${label} · ${t('common.unavailable')}` : label;

  const selectLabel = (newLabel: PinLabel): void => {
    relabelPin(pin.id, newLabel);
    setIsDialogVisible(false);
  };
  const unpinStop = (): void => {
    removePin(pin.id);
    showToast(t('tram.pin.removed', { stop: name }));
  };

  return (
    <>
      <ListRow
        leading={
          isUnavailable ? (
            <IconTile icon="alert-outline" tone="warning" />
          ) : (
            <IconTile icon={PIN_ICONS[pin.label]} />
          )
        }
        title={name}
        subtitle={subtitle}
        spokenLabel={`${name}, ${subtitle}. ${t('settings.pins.relabel')}`}
        onPress={() => setIsDialogVisible(true)}
        action={
          <IconButton
            icon="trash-can-outline"
            label={t('settings.pins.remove', { stop: name })}
            color={colors.secondaryText}
            onPress={unpinStop}
          />
        }
      />
      <PinLabelDialog
        isVisible={isDialogVisible}
        title={name}
        message={t('settings.pins.labelQuestion')}
        onSelect={selectLabel}
        onDismiss={() => setIsDialogVisible(false)}
      />
    </>
  );
}
