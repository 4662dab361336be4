import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '@/components/common/PillButton';
import { findActivePin, PIN_RADIUS_METERS, type PinLabel } from '@/domain/pins';
import { usePrecisePosition } from '@/hooks/usePrecisePosition';
import { useServices } from '@/providers/ServicesContext';
import { getNowMs } from '@/stores/clockStore';
import { addPin, removePin, usePinStore } from '@/stores/pinStore';
import { setManualId } from '@/stores/selectionStore';
import type { TramStop } from '@/types/models';
import { playLightHaptic } from '@/services/haptics';
import { showToast } from '@/services/showToast';

import { PinLabelDialog } from './PinLabelDialog';

interface PinButtonProps {
  stop: TramStop;
  /** The name of the platform on screen. */
  name: string;
}

/** The "Always use here" toggle. */
export function PinButton({ stop, name }: PinButtonProps): ReactElement {
  const { t } = useTranslation();
  const { createId } = useServices();
  const position = usePrecisePosition();
  const activePin = usePinStore(({ pins }) => findActivePin(pins, stop.id, position));
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  const pinStop = (label: PinLabel): void => {
    const { lat, lon } = position ?? stop;
    const createdAt = new Date(getNowMs()).toISOString();
    addPin({
      id: createId(),
      mode: 'tram',
      stopId: stop.id,
      lat,
      lon,
      radius_m: PIN_RADIUS_METERS,
      label,
      createdAt,
    });
    // With a position, the new pin selects the stop.
    if (position) setManualId('tram', null);
    setIsDialogVisible(false);
    playLightHaptic();
    showToast(t('tram.pin.added', { stop: name }));
  };

  const togglePin = (): void => {
    if (!activePin) return setIsDialogVisible(true);
    removePin(activePin.id);
    playLightHaptic();
    showToast(t('tram.pin.removed', { stop: name }));
  };

  return (
    <>
      <PillButton
        role="switch"
        aria-checked={!!activePin}
        variant={activePin ? 'filled' : 'outlined'}
        icon={activePin ? 'pin' : 'pin-outline'}
        label={t('tram.pin.toggle')}
        onPress={togglePin}
      />
      <PinLabelDialog
        isVisible={isDialogVisible}
        title={t('tram.pin.title', { stop: name })}
        message={t(position ? 'tram.pin.message' : 'tram.pin.messageWithoutLocation', {
          radius: PIN_RADIUS_METERS,
        })}
        onSelect={pinStop}
        onDismiss={() => setIsDialogVisible(false)}
      />
    </>
  );
}
