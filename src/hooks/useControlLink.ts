import { useRouter } from 'expo-router';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/providers/ServicesContext';

/** iOS runs a control's intent at about the time it activates the app, before or after. */
const READ_DELAYS_MS = [0, 200, 500, 1000, 2000, 4000];

/** Opens the item of a tapped control, which cannot deliver an `app://` link itself. */
export function useControlLink(): void {
  const { widgets } = useServices();
  const router = useRouter();

  useEffect(() => {
    let timers: ReturnType<typeof setTimeout>[] = [];
    const openPendingLink = (): void => {
      const link = widgets.takeControlLink();
      if (link) router.navigate(link.replace('app://', '/'));
    };
    const scheduleReads = (): void => {
      timers.forEach(clearTimeout);
      timers = READ_DELAYS_MS.map((delayMs) => setTimeout(openPendingLink, delayMs));
    };

    scheduleReads();
    // Control Centre over the app makes it "inactive", which does not count as leaving the foreground.
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') scheduleReads();
    });
    return () => {
      timers.forEach(clearTimeout);
      subscription.remove();
    };
  }, [widgets, router]);
}
