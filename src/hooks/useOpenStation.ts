import type { Shortcut } from '@/stores/shortcutStore';
import type { BikeStation } from '@/types/models';

import { useOpenItem } from './useOpenItem';

export function toStationShortcut({ id, name }: BikeStation): Shortcut {
  return { mode: 'bike', id, name };
}

/** Returns a function that shows a station on the Bike tab. */
export function useOpenStation(): (station: BikeStation) => void {
  const openItem = useOpenItem();
  return (station) => openItem(toStationShortcut(station));
}
