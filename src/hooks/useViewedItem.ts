import { useQueryClient } from '@tanstack/react-query';

import type { Attachment } from '@/domain/feedback';
import { useSelectionStore } from '@/stores/selectionStore';
import { useSettingsStore } from '@/stores/settingsStore';
import type { BikeStations } from '@/types/models';

import { useLocationStatus } from './useLocationStatus';
import { useNetwork } from './useNetwork';

/** The stop, pole or station on the tab that the rider came from. Makes no request for it. */
export function useViewedItem(): Attachment | undefined {
  const queryClient = useQueryClient();
  const network = useNetwork().data;
  const isLocationOff = useLocationStatus() === 'off';
  const mode = useSettingsStore((settings) => settings.lastTab);
  const id = useSelectionStore(
    ({ manualIds, previousIds }) => manualIds[mode] ?? (isLocationOff ? null : previousIds[mode]),
  );
  if (!id) return undefined;

  const isViewed = (item: { id: string }): boolean => item.id === id;
  const name = {
    tram: network?.tramStops.find(isViewed)?.name,
    bus: network?.busPoles.find(isViewed)?.street,
    bike: queryClient.getQueryData<BikeStations>(['bikeStations'])?.stations.find(isViewed)?.name,
  }[mode];
  return name ? { mode, id, name } : undefined;
}
