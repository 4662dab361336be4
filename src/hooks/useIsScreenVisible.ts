import { useIsFocused } from 'expo-router';

import { useDeviceStore } from '@/stores/deviceStore';

/** True while the calling screen is on top and the app is in the foreground. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  return useDeviceStore((device) => device.isForeground) && isFocused;
}
