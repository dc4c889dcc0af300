import { HOUR_MS } from '@rangebell/core';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { saveDevice } from '../../api/devices';
import { useDevice } from '../../device';
import { useAccount } from '../../store/useAccount';
import { usePushPermission } from './usePushPermission';

const PUSH_TOKEN_QUERY_KEY = ['pushToken'];

/** Null when notifications are not allowed. Undefined while the token is unknown. */
function usePushToken(): string | null | undefined {
  const { pushChannel } = useDevice();
  const queryClient = useQueryClient();
  const { permission } = usePushPermission();
  const { data: token } = useQuery({
    queryKey: PUSH_TOKEN_QUERY_KEY,
    queryFn: () => pushChannel.getToken(),
    enabled: permission === 'granted',
    meta: { persist: false },
  });

  useEffect(
    () =>
      pushChannel.onTokenChange(newToken =>
        queryClient.setQueryData(PUSH_TOKEN_QUERY_KEY, newToken),
      ),
    [pushChannel, queryClient],
  );

  if (permission === 'denied' || permission === 'undetermined') {
    return null;
  }
  return token ?? undefined;
}

/**
 * Keeps the device document current. The write is idempotent, so it runs as a query,
 * which waits for a connection, retries, and repeats on returning to the foreground.
 * An unknown token never overwrites the registered one.
 */
export function useDeviceRegistration(): void {
  const { deviceId, getSession } = useAccount();
  const pushToken = usePushToken();

  useQuery({
    queryKey: ['deviceRegistration', { pushToken }],
    queryFn:
      pushToken === undefined
        ? skipToken
        : async () => {
            await saveDevice(await getSession(), deviceId, pushToken);
            return null;
          },
    retry: true,
    staleTime: HOUR_MS,
    gcTime: 0,
    meta: { persist: false },
  });
}
