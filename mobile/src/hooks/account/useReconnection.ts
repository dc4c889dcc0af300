import { onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { restartConnection } from '../../api/restartConnection';
import { useAccountMutation } from '../common/useAccountMutation';

/** On React Native, Firestore cannot observe connectivity and would wait up to a minute to retry. */
export function useReconnection(): void {
  const { mutate: reconnect } = useAccountMutation({
    mutationFn: restartConnection,
  });

  useEffect(
    () =>
      onlineManager.subscribe(isOnline => {
        if (isOnline) {
          reconnect();
        }
      }),
    [reconnect],
  );
}
