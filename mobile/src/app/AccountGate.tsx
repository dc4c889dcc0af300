import type { AuthClient } from '../api/authClient';
import { useAccountLifecycle } from '../hooks/account/useAccountLifecycle';
import OnboardingScreen from '../screens/onboarding/OnboardingScreen';
import { PreferencesProvider } from '../store/preferences';
import QueryCacheProvider from '../store/QueryCacheProvider';
import { AccountContext } from '../store/useAccount';
import SignedInApp from './SignedInApp';

type Props = { authClient: AuthClient };

export default function AccountGate({ authClient }: Props) {
  const { state, createAccount, resetAccount } =
    useAccountLifecycle(authClient);

  if (state.status !== 'signedIn') {
    return (
      state.status === 'signedOut' && (
        <OnboardingScreen createAccount={createAccount} />
      )
    );
  }
  const { savedAccount, preferences, isNewAccount } = state;
  return (
    <AccountContext
      value={{
        ...savedAccount,
        getSession: authClient.getSession,
        resetAccount,
      }}
    >
      <PreferencesProvider initialPreferences={preferences}>
        <QueryCacheProvider userId={savedAccount.userId}>
          <SignedInApp isNewAccount={isNewAccount} />
        </QueryCacheProvider>
      </PreferencesProvider>
    </AccountContext>
  );
}
