import { useEffect, useState } from 'react';
import { useDevice, type PushMessage } from '../../device';

const DISPLAY_DURATION_MS = 8000;

/** The server sends at most three pushes together. */
const MAX_VISIBLE_PUSHES = 3;

/** The pushes that just arrived with the app open, newest first. */
export function useForegroundPushes() {
  const { pushChannel, haptics } = useDevice();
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
      }),
    [pushChannel, haptics],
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
