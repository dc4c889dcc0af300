import { createContext } from 'react';
import type { Session } from '../api/firebase';
import { useRequiredContext } from '../hooks/common/useRequiredContext';

export type Account = {
  userId: string;
  deviceId: string;
  /** Waits for Auth, which rendering from the offline cache does not. */
  getSession: () => Promise<Session>;
  /** Erases the account, the cache and the widgets from this phone, then shows Onboarding. */
  resetAccount: () => Promise<void>;
};

export const AccountContext = createContext<Account | null>(null);
AccountContext.displayName = 'AccountContext';

export function useAccount(): Account {
  return useRequiredContext(AccountContext);
}
