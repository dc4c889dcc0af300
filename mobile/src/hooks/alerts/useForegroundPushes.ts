import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useDevice, type PushMessage } from '../../device';
import { ALERT_HISTORY_QUERY_KEY } from './useAlertHistory';

const DISPLAY_DURATION_MS = 8000;

/** The server sends at most three pushes together. */
const MAX_VISIBLE_PUSHES = 3;

/** The pushes that just arrived with the app open, newest first. */
export function useForegroundPushes() {
  const { pushChannel, haptics } = useDevice();
  const queryClient = useQueryClient();
  const [pushes, setPushes] = useState<PushMessage[]>([]);

  useEffect(
    () =>
      pushChannel.onReceive(push => {
        // A push replaces an older one about the same position, which is no longer true.
        setPushes(current =>
          [push, ...current.filter(({ link }) => link !== push.link)].slice(
            0,
            MAX_VISIBLE_PUSHES,
          ),
        );
        haptics.trigger('warning');
        queryClient.invalidateQueries({ queryKey: ALERT_HISTORY_QUERY_KEY });
      }),
    [pushChannel, haptics, queryClient],
  );

  useEffect(() => {
    if (pushes.length > 0) {
      const timer = setTimeout(() => setPushes([]), DISPLAY_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [pushes]);

  function dismissPush(push: PushMessage) {
    setPushes(current => current.filter(other => other !== push));
  }

  return { pushes, dismissPush };
}
