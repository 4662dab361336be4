import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Coordinates } from '@/domain/geo';
import type { SelectionReason } from '@/domain/selection';
import { isWithinWalkingRange } from '@/domain/walk';
import { useLocationStatus } from '@/hooks/useLocationStatus';
import { useDeviceStore } from '@/stores/deviceStore';
import type { TransportMode } from '@/types/models';

import { Banner } from './Banner';
import { PillButton } from './PillButton';

interface LocationBannerProps {
  mode: TransportMode;
  reason: SelectionReason;
  destination: Coordinates;
  onChoose: () => void;
}

/** Offers a manual choice when the nearest item is a poor guess: an imprecise or a distant position. */
export function LocationBanner({
  mode,
  reason,
  destination,
  onChoose,
}: LocationBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const isApproximate = useLocationStatus() === 'approximate';
  const isFar = useDeviceStore(({ position }) => !!position && !isWithinWalkingRange(position, destination));
  if (reason.kind !== 'nearest' || !(isApproximate || isFar)) return null;

  return (
    <Banner
      tone="warning"
      icon={isFar ? 'map-marker-distance' : 'map-marker-radius-outline'}
      title={isFar ? t('location.farTitle') : t('location.approximateTitle')}
      subtitle={isFar ? t('location.farHint') : t('location.approximateHint')}
      action={
        <PillButton
          label={t('location.chooseShort')}
          aria-label={t(`location.choose.${mode}`)}
          onPress={onChoose}
        />
      }
    />
  );
}
