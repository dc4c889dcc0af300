import type { Address } from '@rangebell/core';
import { toHex } from 'viem';
import { namehash, packetToBytes } from 'viem/ens';
import type { LocalClient } from '../node/client';
import { getContract } from '../node/contracts';

const UNIVERSAL_RESOLVER_ADDRESS = '0xeeeeeeee14d718c2b47d9923deab1335e144eeee';

export function getEnsResolver(client: LocalClient) {
  return getContract(
    client,
    'EnsUniversalResolver',
    UNIVERSAL_RESOLVER_ADDRESS,
  );
}

/** Ethereum only. */
export async function registerEnsName(
  client: LocalClient,
  name: string,
  address: Address,
) {
  const dnsName = toHex(packetToBytes(name));
  await getEnsResolver(client).write('register', [
    dnsName,
    namehash(name),
    address,
  ]);
}
