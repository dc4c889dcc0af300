import { useCallback, useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import type { AuthClient } from '../../api/authClient';
import { createDeviceId } from '../../api/devices';
import { createUserIfMissing } from '../../api/user';
import { useDevice } from '../../device';
import {
  DEFAULT_PREFERENCES,
  loadPreferences,
  type Preferences,
} from '../../store/preferences';
import {
  loadAccount,
  removeAccountData,
  saveAccount,
  type SavedAccount,
} from '../../store/savedAccount';
import { getDeviceTimeZone } from '../../utils/getDeviceTimeZone';

type AccountState =
  | { status: 'loading' | 'signedOut' }
  | {
      status: 'signedIn';
      savedAccount: SavedAccount;
      preferences: Preferences;
      isNewAccount: boolean;
    };

export function useAccountLifecycle(authClient: AuthClient) {
  const { storage, widgetBridge } = useDevice();
  const { showBoundary } = useErrorBoundary();
  const [state, setState] = useState<AccountState>({ status: 'loading' });

  useEffect(() => {
    async function restoreAccount() {
      const [savedAccount, preferences] = await Promise.all([
        loadAccount(storage),
        loadPreferences(storage),
      ]);
      setState(
        savedAccount
          ? {
              status: 'signedIn',
              savedAccount,
              preferences,
              isNewAccount: false,
            }
          : { status: 'signedOut' },
      );
    }
    restoreAccount().catch(showBoundary);
  }, [storage, showBoundary]);

  // Runs after the signed-in tree has unmounted, so nothing can write the data back.
  useEffect(() => {
    if (state.status === 'signedOut') {
      widgetBridge.clearState();
      removeAccountData(storage).catch(showBoundary);
    }
  }, [state.status, storage, widgetBridge, showBoundary]);

  async function createAccount() {
    const session = await authClient.signIn();
    await createUserIfMissing(session, getDeviceTimeZone());
    const savedAccount = {
      userId: session.userId,
      deviceId: createDeviceId(session),
    };
    await saveAccount(storage, savedAccount);
    setState({
      status: 'signedIn',
      savedAccount,
      preferences: DEFAULT_PREFERENCES,
      isNewAccount: true,
    });
  }

  const resetAccount = useCallback(async () => {
    await authClient.signOut();
    setState({ status: 'signedOut' });
  }, [authClient]);

  return { state, createAccount, resetAccount };
}
