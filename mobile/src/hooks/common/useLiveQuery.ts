import {
  useQuery,
  type QueryFunctionContext,
  type QueryKey,
} from '@tanstack/react-query';
import type { Session } from '../../api/firebase';
import type { Observer } from '../../api/listeners';
import type { Unsubscribe } from '../../device';
import { useAccount } from '../../store/useAccount';

const RESUBSCRIBE_INTERVAL_MS = 30_000;

type Options<Data, Selected> = {
  queryKey: QueryKey;
  subscribe: (session: Session, observer: Observer<Data>) => Unsubscribe;
  select?: (data: Data) => Selected;
  enabled?: boolean;
  /** False keeps the result out of the offline cache. */
  persist?: boolean;
};

const stopFunctionsByQuery = new WeakMap<object, Unsubscribe>();

/** Resolves with the first snapshot and caches later ones until the query has no observer. */
function startListener<Data>(
  { client, queryKey }: QueryFunctionContext,
  subscribe: (observer: Observer<Data>) => Unsubscribe,
): Promise<Data> {
  const queryCache = client.getQueryCache();
  const query = queryCache.build(client, { queryKey });
  stopFunctionsByQuery.get(query)?.();

  return new Promise((resolve, reject) => {
    const unsubscribeFromSnapshots = subscribe({
      next(data) {
        client.setQueryData(queryKey, data);
        resolve(data);
      },
      error(error) {
        stopListener();
        reject(error);
        // Resubscribes if the promise had already resolved; otherwise the query's retry does.
        client.invalidateQueries(
          { queryKey, exact: true },
          { cancelRefetch: false },
        );
      },
    });
    const unsubscribeFromCache = queryCache.subscribe(event => {
      if (
        event.query === query &&
        !query.isActive() &&
        query.state.fetchStatus === 'idle'
      ) {
        stopListener();
      }
    });

    function stopListener() {
      unsubscribeFromSnapshots();
      unsubscribeFromCache();
      stopFunctionsByQuery.delete(query);
    }
    stopFunctionsByQuery.set(query, stopListener);
  });
}

/** A query fed by a Firestore listener. All components that use one queryKey share one listener. */
export function useLiveQuery<Data, Selected = Data>({
  subscribe,
  persist = true,
  ...options
}: Options<Data, Selected>) {
  const { getSession } = useAccount();
  return useQuery({
    ...options,
    queryFn: async context => {
      const session = await getSession();
      return startListener<Data>(context, observer =>
        subscribe(session, observer),
      );
    },
    staleTime: query => (stopFunctionsByQuery.has(query) ? Infinity : 0),
    refetchInterval: query =>
      query.state.status === 'error' && RESUBSCRIBE_INTERVAL_MS,
    // The listener keeps the identity of unchanged documents; sharing by index would lose it.
    structuralSharing: false,
    meta: { persist },
  });
}
