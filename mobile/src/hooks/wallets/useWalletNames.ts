import { getWalletName, type Wallet } from '@rangebell/core';
import { useMemo } from 'react';
import { useWallets } from './useWallets';

/** Wallet names for position rows, by wallet id. Empty for a single wallet, which needs no naming. */
export function useWalletNames(): Map<Wallet['id'], string> {
  const { data: wallets = [] } = useWallets();
  return useMemo(
    () =>
      new Map(
        wallets.length > 1
          ? wallets.map(wallet => [wallet.id, getWalletName(wallet)])
          : [],
      ),
    [wallets],
  );
}
