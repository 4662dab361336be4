import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';

import type { PinLabel } from '@/domain/pins';
import type { TransportMode } from '@/types/models';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const MODE_ICONS: Record<TransportMode, IconName> = { tram: 'tram', bus: 'bus', bike: 'bike' };
export const PIN_ICONS: Record<PinLabel, IconName> = { home: 'home', work: 'briefcase', other: 'pin' };

interface IconProps {
  name: IconName;
  color: string;
  size?: number;
}

/** Decorative: the element around it carries the spoken label. */
export function Icon({ name, color, size = 22 }: IconProps): ReactElement {
  return <MaterialCommunityIcons name={name} color={color} size={size} aria-hidden />;
}
