import type { Address } from '@rangebell/core';
import { attempt } from 'es-toolkit';
import {
  decodeFunctionResult,
  encodeFunctionData,
  parseAbi,
  size,
  slice,
  toHex,
  zeroAddress,
} from 'viem';
import { namehash, normalize, packetToBytes } from 'viem/ens';
import { WORD_SIZE } from '../batch/defineView';
import type { RpcClient } from '../rpc/RpcClient';
import { hasErrorKind } from '../rpc/RpcError';
import { hexSchema } from '../rpc/schemas';

/** The ENS DAO's proxy on Ethereum. It finds each name's resolver, wildcards included. */
const UNIVERSAL_RESOLVER = '0xeeeeeeee14d718c2b47d9923deab1335e144eeee';
const RESOLVE_ABI = parseAbi([
  'function resolve(bytes name, bytes data) view returns (bytes, address)',
]);
const ADDR_ABI = parseAbi([
  'function addr(bytes32 node) view returns (address)',
]);

async function readAddressRecord(
  client: RpcClient,
  name: string,
): Promise<Address | null> {
  const addrCall = encodeFunctionData({
    abi: ADDR_ABI,
    args: [namehash(name)],
  });
  const resolveCall = encodeFunctionData({
    abi: RESOLVE_ABI,
    args: [toHex(packetToBytes(name)), addrCall],
  });
  const data = await client.request({
    method: 'eth_call',
    params: [{ to: UNIVERSAL_RESOLVER, data: resolveCall }, 'latest'],
    resultSchema: hexSchema,
  });
  const [record] = decodeFunctionResult({ abi: RESOLVE_ABI, data });
  const address = size(record) === WORD_SIZE ? slice(record, -20) : zeroAddress;
  return address === zeroAddress ? null : address;
}

/**
 * Returns null for an invalid or unregistered name, and for one that lives off chain:
 * its resolver reverts with a gateway URL, which is never fetched.
 */
export async function resolveEnsName(
  client: RpcClient,
  name: string,
): Promise<Address | null> {
  const [, normalizedName] = attempt(() => normalize(name));
  if (!normalizedName) {
    return null;
  }
  try {
    return await readAddressRecord(client, normalizedName);
  } catch (error) {
    if (hasErrorKind(error, 'reverted')) {
      return null;
    }
    throw error;
  }
}
