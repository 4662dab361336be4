import { useServices } from '@/providers/ServicesContext';
import { useDeviceStore } from '@/stores/deviceStore';

interface LocationRequest {
  /** True when asking again would show no dialog, so only the system settings can help. */
  requiresSystemSettings: boolean;
  requestPermission: () => Promise<void>;
  openSystemSettings: () => Promise<void>;
}

export function useLocationRequest(): LocationRequest {
  const { location } = useServices();
  const permission = useDeviceStore((device) => device.locationPermission);
  return {
    requiresSystemSettings: permission === 'blocked' || permission === 'granted',
    requestPermission: async () => {
      useDeviceStore.setState({ locationPermission: await location.requestPermission() });
    },
    openSystemSettings: () => location.openSystemSettings(),
  };
}
