import { useRouter } from 'expo-router';
import { useEffect } from 'react';

import { setManualId } from '@/stores/selectionStore';
import type { TransportMode } from '@/types/models';

interface ItemLinkRedirectProps {
  mode: TransportMode;
  id: string;
}

/** The target of `app://<mode>/<id>`: makes the item the manual pick and shows its tab. */
export function ItemLinkRedirect({ mode, id }: ItemLinkRedirectProps): null {
  const router = useRouter();
  useEffect(() => {
    setManualId(mode, id);
    router.dismissTo(`/${mode}`);
  }, [mode, id, router]);
  return null;
}
