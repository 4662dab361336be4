import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { updateClock } from '@/stores/clockStore';
import { useDeviceStore } from '@/stores/deviceStore';
import { resumeSelection, suspendSelection } from '@/stores/selectionStore';
import { SECOND_MS } from '@/utils/duration';

/** Runs the clock and the polling in the foreground only. */
export function useAppLifecycle(): void {
  const isForeground = useDeviceStore((device) => device.isForeground);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      // iOS is "inactive" under a system dialog or the Control Centre, with the app still visible.
      const isNowForeground = status !== 'background';
      if (isNowForeground === useDeviceStore.getState().isForeground) return;

      if (isNowForeground) {
        updateClock();
        resumeSelection();
      } else {
        suspendSelection();
      }
      useDeviceStore.setState({ isForeground: isNowForeground });
      focusManager.setFocused(isNowForeground);
    });
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (!isForeground) return;
    const timer = setInterval(updateClock, SECOND_MS);
    return () => clearInterval(timer);
  }, [isForeground]);
}
