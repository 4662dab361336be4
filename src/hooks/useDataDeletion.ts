import { useQueryClient } from '@tanstack/react-query';

import { removePersonalQueries } from '@/services/queryClient';
import { eraseStores } from '@/stores/persistedStores';

/** Returns a function that erases the phone's data and queues the deletion of the server's thread. */
export function useDataDeletion(): () => Promise<void> {
  const queryClient = useQueryClient();
  return async () => {
    eraseStores();
    await removePersonalQueries(queryClient);
  };
}
