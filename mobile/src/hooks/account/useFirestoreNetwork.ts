import { noop } from 'es-toolkit';
import { useEffect } from 'react';
import { setNetworkEnabled } from '../../api/network';
import { useAccount } from '../../store/useAccount';
import { useIsOnline } from '../common/useIsOnline';

/** Firestore cannot observe connectivity on iOS, so its backoff would delay a reconnect by up to a minute. */
export function useFirestoreNetwork(): void {
  const { getSession } = useAccount();
  const isOnline = useIsOnline();

  useEffect(() => {
    // Without a session there is no Firestore client to update.
    getSession().then(session => setNetworkEnabled(session, isOnline), noop);
  }, [getSession, isOnline]);
}
