import { randomBytes } from 'node:crypto';
import type { Address, NetworkId } from '@rangebell/core';
import pLimit from 'p-limit';
import {
  createTestClient,
  http,
  publicActions,
  rpcSchema,
  toHex,
  type Hex,
  type RpcLog,
  type RpcTransactionReceipt,
  type RpcTransactionRequest,
} from 'viem';

/** Also the gas cap of eth_call, as on geth. */
export const BLOCK_GAS_LIMIT = 50_000_000n;

export type Transaction = {
  to: Address;
  data?: Hex;
  /** Any account: anvil impersonates it, and gas is free. */
  from?: Address;
  gas?: bigint;
};

type AnvilRpcSchema = [
  {
    Method: 'eth_sendTransactionSync';
    Parameters: [RpcTransactionRequest];
    ReturnType: RpcTransactionReceipt;
  },
];

export function createLocalClient(network: NetworkId, url: string) {
  const client = createTestClient({
    mode: 'anvil',
    cacheTime: 0,
    rpcSchema: rpcSchema<AnvilRpcSchema>(),
    transport: http(url, { retryCount: 0, timeout: 120_000 }),
  }).extend(publicActions);
  // A sender per client and one transaction at a time keep nonces from colliding.
  const defaultSender = toHex(randomBytes(20));
  const runExclusively = pLimit(1);

  /** Returns the logs of the mined transaction, or throws its revert reason. */
  async function mineTransaction({
    to,
    data,
    from = defaultSender,
    gas = BLOCK_GAS_LIMIT,
  }: Transaction): Promise<RpcLog[]> {
    const receipt = await runExclusively(() =>
      client.request({
        method: 'eth_sendTransactionSync',
        params: [{ from, to, data, gas: toHex(gas), gasPrice: '0x0' }],
      }),
    );
    if (receipt.status !== '0x1') {
      await client.call({ account: from, to, data, gas });
      throw new Error(`Transaction ${receipt.transactionHash} reverted`);
    }
    return receipt.logs;
  }

  return client.extend(() => ({ network, mineTransaction }));
}

export type LocalClient = ReturnType<typeof createLocalClient>;
