import type { Address } from '@rangebell/core';
import { keccak256, slice, toHex } from 'viem';

/** Returns a stable address for an account that exists on local chains only. */
export function deriveAddress(label: string): Address {
  return slice(keccak256(toHex(`rangebell:${label}`)), 12);
}
