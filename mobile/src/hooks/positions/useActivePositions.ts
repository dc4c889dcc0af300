import { listenToActivePositions } from '../../api/positions';
import { useLiveQuery } from '../common/useLiveQuery';

export const ACTIVE_POSITIONS_QUERY_KEY = ['activePositions'];

/** Every position that is open or still has tokens to collect, hidden ones included. */
export function useActivePositions() {
  return useLiveQuery({
    queryKey: ACTIVE_POSITIONS_QUERY_KEY,
    subscribe: listenToActivePositions,
  });
}
