import { useEffect, useEffectEvent } from 'react';

import { useDeviceStore } from '@/stores/deviceStore';
import { saveDraft } from '@/stores/feedbackStore';
import { SECOND_MS } from '@/utils/duration';

const SAVE_DELAY_MS = SECOND_MS;

/** Stores `body` when typing pauses, when the app leaves the foreground and when the screen closes. */
export function useDraftAutosave(body: string): void {
  const isForeground = useDeviceStore((device) => device.isForeground);
  const saveCurrentBody = useEffectEvent(() => saveDraft(body));

  useEffect(() => {
    const timer = setTimeout(() => saveDraft(body), SAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [body]);

  useEffect(() => () => saveCurrentBody(), [isForeground]);
}
