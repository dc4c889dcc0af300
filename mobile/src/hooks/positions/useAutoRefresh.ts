import { MINUTE_MS, REFRESH_INTERVAL_MS } from '@rangebell/core';
import { useQuery } from '@tanstack/react-query';
import { requestRefresh } from '../../api/positionRefresh';
import { useAccount } from '../../store/useAccount';
import { useWallets } from '../wallets/useWallets';

/** Requests a refresh on mount, on reconnect, on return to the foreground and each minute in it. */
export function useAutoRefresh() {
  const { getSession } = useAccount();
  const { data: wallets = [] } = useWallets();
  return useQuery({
    queryKey: ['positionRefresh'],
    queryFn: async () => requestRefresh(await getSession()),
    // A wallet's first scan already reads current figures.
    enabled: wallets.some(wallet => wallet.lastScanAt !== null),
    staleTime: REFRESH_INTERVAL_MS,
    refetchInterval: MINUTE_MS,
    retry: false,
    meta: { persist: false },
  });
}
