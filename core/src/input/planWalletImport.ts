import { MAX_WALLET_LABEL_LENGTH } from '../documents';
import type { Address } from '../networks';
import type { WalletLine, WalletLineError } from './walletList';

type WalletImportError = WalletLineError | 'duplicate' | 'unresolved_name';

export type WalletImportResult = { lineNumber: number; text: string } & (
  | { error: null; address: Address; label: string | null }
  | { error: WalletImportError }
);

export const WALLET_IMPORT_MESSAGES: Record<WalletImportError, string> = {
  invalid: 'Not a valid address',
  possible_secret: 'Not a valid address',
  label_too_long: `Use at most ${MAX_WALLET_LABEL_LENGTH} characters for the label`,
  several_wallets: 'Put each wallet on its own line',
  duplicate: 'Wallet already added',
  unresolved_name: 'This ENS name has no address on chain',
};

/** Decides for each line which wallet it adds, or why it adds none. */
export function planWalletImport(
  lines: readonly WalletLine[],
  existingAddresses: readonly Address[],
  addressesByEnsName: ReadonlyMap<string, Address | null>,
): WalletImportResult[] {
  const knownAddresses = new Set(existingAddresses);

  return lines.map(line => {
    const source = { lineNumber: line.lineNumber, text: line.text };
    if (line.kind === 'rejected') {
      return { ...source, error: line.error };
    }
    const address =
      line.kind === 'address'
        ? line.address
        : addressesByEnsName.get(line.name);
    if (!address) {
      return { ...source, error: 'unresolved_name' };
    }
    if (knownAddresses.has(address)) {
      return { ...source, error: 'duplicate' };
    }
    knownAddresses.add(address);
    const defaultLabel =
      line.kind === 'ens_name' && line.name.length <= MAX_WALLET_LABEL_LENGTH
        ? line.name
        : null;
    return {
      ...source,
      error: null,
      address,
      label: line.label ?? defaultLabel,
    };
  });
}
