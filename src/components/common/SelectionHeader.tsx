import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getDistanceMeters, type Coordinates } from '@/domain/geo';
import type { SelectionReason } from '@/domain/selection';
import type { Walk } from '@/domain/walk';
import { useLocationStatus, type LocationStatus } from '@/hooks/useLocationStatus';
import { usePrecisePosition } from '@/hooks/usePrecisePosition';
import { formatDistance, formatSpokenDistance, formatSpokenWalk, formatWalk } from '@/i18n/formatWalk';
import { setManualId } from '@/stores/selectionStore';
import type { TransportMode } from '@/types/models';

import { PIN_ICONS, type IconName } from './Icon';
import { TabHeader, type HeaderChip, type HeaderSubtitle } from './TabHeader';

export const LOCATION_STATUS_ICONS: Record<Exclude<LocationStatus, 'precise'>, IconName> = {
  approximate: 'map-marker-radius-outline',
  locating: 'crosshairs',
  unavailable: 'crosshairs-question',
  off: 'crosshairs-off',
};

function getReasonChip(t: TFunction, mode: TransportMode, reason: SelectionReason): HeaderChip {
  switch (reason.kind) {
    case 'nearest':
      return { icon: 'near-me', label: t(`location.nearest.${mode}`) };
    case 'pinned':
      return {
        icon: PIN_ICONS[reason.label],
        label: t('location.pinned', { label: t(`location.pinLabels.${reason.label}`) }),
      };
    case 'previous':
      return { icon: 'history', label: t('location.previous') };
    case 'manual':
      return {
        icon: 'gesture-tap',
        label: t('location.manual'),
        dismissal: { hint: t('location.showNearest'), onPress: () => setManualId(mode, null) },
      };
  }
}

interface SelectionHeaderProps {
  mode: TransportMode;
  reason: SelectionReason;
  title: string;
  /** The pole or post number. */
  number?: number;
  destination: Coordinates;
  walk: Walk | null;
  actionCount?: number;
}

/** The selected stop, pole or station: why it was chosen and how far it is. */
export function SelectionHeader(props: SelectionHeaderProps): ReactElement {
  const { mode, reason, title, number, destination, walk, actionCount = 1 } = props;
  const { t } = useTranslation();
  const locationStatus = useLocationStatus();
  const position = usePrecisePosition();

  const getSubtitle = (): HeaderSubtitle | null => {
    if (walk) return { icon: 'walk', text: formatWalk(t, walk), spokenText: formatSpokenWalk(t, walk) };
    if (locationStatus !== 'precise') {
      return { icon: LOCATION_STATUS_ICONS[locationStatus], text: t(`location.status.${locationStatus}`) };
    }
    if (!position) return null;
    const distanceMeters = getDistanceMeters(position, destination);
    return {
      icon: 'map-marker-distance',
      text: t('location.away', { distance: formatDistance(t, distanceMeters) }),
      spokenText: t('location.away', { distance: formatSpokenDistance(t, distanceMeters) }),
    };
  };

  const chip = getReasonChip(t, mode, reason);
  return (
    <TabHeader
      chip={number === undefined ? chip : { ...chip, label: `${chip.label} · ${number}` }}
      title={title}
      subtitle={getSubtitle()}
      actionCount={actionCount}
    />
  );
}
