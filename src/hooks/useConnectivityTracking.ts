import { onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/providers/ServicesContext';
import { useDeviceStore } from '@/stores/deviceStore';

export function useConnectivityTracking(): void {
  const { connectivity } = useServices();
  const isForeground = useDeviceStore((device) => device.isForeground);

  // Subscribing again on resume reads the current state: a suspended app misses events.
  useEffect(() => {
    if (!isForeground) return;
    return connectivity.watchConnectivity((isOnline) => {
      useDeviceStore.setState({ isOnline });
      onlineManager.setOnline(isOnline);
    });
  }, [connectivity, isForeground]);
}
