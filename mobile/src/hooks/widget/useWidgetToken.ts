import { DAY_MS } from '@rangebell/core';
import { useQuery } from '@tanstack/react-query';
import { createWidgetToken } from '../../api/widget';
import { useAccount } from '../../store/useAccount';

/** Well inside the 90 days after which the server expires an unused token. */
const ROTATION_INTERVAL_MS = 7 * DAY_MS;

export function useWidgetToken(): string | null {
  const { deviceId, getSession } = useAccount();
  const { data: token } = useQuery({
    queryKey: ['widgetToken'],
    queryFn: async () => createWidgetToken(await getSession(), deviceId),
    staleTime: ROTATION_INTERVAL_MS,
  });
  return token ?? null;
}
