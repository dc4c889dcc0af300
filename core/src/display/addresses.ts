import { keccak_256 } from '@noble/hashes/sha3';
import { bytesToHex } from '@noble/hashes/utils';
import type { Wallet } from '../documents';
import type { Address } from '../networks';

/** Applies the EIP-55 mixed-case checksum. */
export function toChecksumAddress(address: Address): string {
  const digits = address.slice(2).toLowerCase();
  const hash = bytesToHex(keccak_256(digits));
  const checksummedDigits = digits.replace(/[a-f]/g, (letter, index) =>
    parseInt(hash.charAt(index), 16) >= 8 ? letter.toUpperCase() : letter,
  );
  return `0x${checksummedDigits}`;
}

export function shortenAddress(address: Address): string {
  const checksummed = toChecksumAddress(address);
  return `${checksummed.slice(0, 6)}…${checksummed.slice(-4)}`;
}

export function getWalletName(
  wallet: Pick<Wallet, 'label' | 'address'>,
): string {
  return wallet.label || shortenAddress(wallet.address);
}
