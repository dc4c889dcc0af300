import { DAY_MS, MINUTE_MS } from '@rangebell/core';
import { useQuery } from '@tanstack/react-query';
import { fetchPriceHistory } from '../../api/priceHistories';
import { useAccount } from '../../store/useAccount';

export function usePriceHistory(poolId: string) {
  const { getSession } = useAccount();
  return useQuery({
    queryKey: ['priceHistory', poolId],
    queryFn: async () => fetchPriceHistory(await getSession(), poolId),
    staleTime: MINUTE_MS,
    refetchInterval: 15 * MINUTE_MS,
    gcTime: DAY_MS,
    meta: { persist: false },
  });
}
