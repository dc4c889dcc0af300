import { planWalletImport, type WalletLine } from '@rangebell/core';
import { resolveEnsNames } from '../../api/ens';
import { createWallet } from '../../api/wallets';
import { useAccountMutation } from '../common/useAccountMutation';
import { useWallets } from './useWallets';

/** Allows for a cold start of the ENS function. */
const IMPORT_TIMEOUT_MS = 30_000;

/** Adds the wallet of every acceptable line and returns one result per line. */
export function useImportWallets() {
  const { data: wallets = [] } = useWallets();

  return useAccountMutation({
    timeoutMs: IMPORT_TIMEOUT_MS,
    mutationFn: async (session, lines: WalletLine[]) => {
      const ensNames = lines
        .filter(line => line.kind === 'ens_name')
        .map(line => line.name);
      const results = planWalletImport(
        lines,
        wallets.map(wallet => wallet.address),
        await resolveEnsNames(session, ensNames),
      );
      const newWallets = results.filter(result => result.error === null);
      await Promise.all(
        newWallets.map(({ address, label }) =>
          createWallet(session, { address, label }),
        ),
      );
      return results;
    },
  });
}
