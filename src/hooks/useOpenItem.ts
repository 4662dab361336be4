import { useRouter } from 'expo-router';

import { setManualId } from '@/stores/selectionStore';
import { addRecent, type Shortcut } from '@/stores/shortcutStore';

/** Returns a function that makes an item the manual pick and shows it on its tab. */
export function useOpenItem(): (item: Shortcut) => void {
  const router = useRouter();
  return (item) => {
    setManualId(item.mode, item.id);
    addRecent(item);
    router.dismissTo(`/${item.mode}`);
  };
}
