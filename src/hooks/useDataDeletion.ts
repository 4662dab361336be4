import { useQueryClient } from '@tanstack/react-query';

import { removeStoredQueries } from '@/services/queryClient';
import { eraseStores } from '@/stores/persistedStores';

/** Returns a function that erases the phone's data and queues the deletion of the server's thread. */
export function useDataDeletion(): () => Promise<void> {
  const queryClient = useQueryClient();
  return async () => {
    eraseStores();
    // A response in flight would be stored again.
    await queryClient.cancelQueries();
    await removeStoredQueries();
    // A mounted screen keeps the data of a removed query, so its queries are reset instead.
    queryClient.removeQueries({ predicate: (query) => query.getObserversCount() === 0 });
    void queryClient.resetQueries();
  };
}
