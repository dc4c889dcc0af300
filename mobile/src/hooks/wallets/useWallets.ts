import { listenToWallets } from '../../api/wallets';
import { useLiveQuery } from '../common/useLiveQuery';

export const WALLETS_QUERY_KEY = ['wallets'];

/** The user's wallets, oldest first. */
export function useWallets() {
  return useLiveQuery({
    queryKey: WALLETS_QUERY_KEY,
    subscribe: listenToWallets,
  });
}
