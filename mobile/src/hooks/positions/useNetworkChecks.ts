import { MINUTE_MS } from '@rangebell/core';
import { useQuery } from '@tanstack/react-query';
import { fetchNetworkChecks } from '../../api/networkChecks';
import { useAccount } from '../../store/useAccount';

export const NETWORK_CHECKS_QUERY_KEY = ['networkChecks'];

/** Polled, because a listener cannot tell a stopped worker from a stalled connection. */
export function useNetworkChecks() {
  const { getSession } = useAccount();
  return useQuery({
    queryKey: NETWORK_CHECKS_QUERY_KEY,
    queryFn: async () => fetchNetworkChecks(await getSession()),
    staleTime: MINUTE_MS,
    refetchInterval: MINUTE_MS,
  });
}
