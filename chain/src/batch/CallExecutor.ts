import type { Address, Hex } from '@rangebell/core';
import { flatten } from 'es-toolkit';
import pLimit from 'p-limit';
import { numberToHex } from 'viem';
import type { RpcClient } from '../rpc/RpcClient';
import type { RpcRequest } from '../rpc/RpcEndpoint';
import { isSplittableError } from '../rpc/RpcError';
import { hexSchema } from '../rpc/schemas';
import { planBatches, type Batch, type Call, type CallResult } from './Batch';

/** Per read, so that a large wallet does not queue ahead of others. */
const MAX_CONCURRENT_ETH_CALLS = 32;

export type CallOptions = Pick<
  RpcRequest<unknown>,
  'signal' | 'retryRateLimit'
>;

/** Sends calls at one block in as few eth_calls as the provider accepts. */
export class CallExecutor {
  private readonly client: RpcClient;
  private readonly blockNumber: number;
  private readonly options: CallOptions;
  private readonly limitConcurrency = pLimit(MAX_CONCURRENT_ETH_CALLS);
  /** Halves when the provider refuses a batch. */
  private maxBatchCallCount = Infinity;

  constructor(client: RpcClient, blockNumber: number, options: CallOptions) {
    this.client = client;
    this.blockNumber = blockNumber;
    this.options = options;
  }

  /** Returns one result per call, in order. */
  async executeCalls(calls: Call[]): Promise<CallResult<unknown>[]> {
    const batches = planBatches(calls, this.maxBatchCallCount);
    const results = await Promise.all(
      batches.map(async batch => {
        const head = await this.executePrefix(batch, batches.length > 1);
        const tail = await this.executeCalls(batch.calls.slice(head.length));
        return head.concat(tail);
      }),
    );
    return flatten(results);
  }

  executeDirectCall(to: Address, data: Hex): Promise<Hex> {
    return this.sendEthCall(
      { to, data },
      { resultSchema: hexSchema, isBatchable: true },
    );
  }

  /** Returns results for as many leading calls as the provider's limits allow, and at least one. */
  private async executePrefix(
    batch: Batch,
    isBatchable: boolean,
  ): Promise<CallResult<unknown>[]> {
    // Decoding inside the request makes a malformed response fail over.
    const resultSchema = hexSchema.transform(response =>
      batch.decodeResponse(response),
    );
    try {
      return await this.sendEthCall(
        { data: batch.encodeRequest() },
        { resultSchema, isBatchable },
      );
    } catch (error) {
      if (!isSplittableError(error) || batch.calls.length === 1) {
        throw error;
      }
      const halfCount = Math.ceil(batch.calls.length / 2);
      this.maxBatchCallCount = Math.min(this.maxBatchCallCount, halfCount);
      return this.executeCalls(batch.calls.slice(0, this.maxBatchCallCount));
    }
  }

  private sendEthCall<Result>(
    transaction: { to?: Address; data: string },
    request: Pick<RpcRequest<Result>, 'resultSchema' | 'isBatchable'>,
  ): Promise<Result> {
    return this.limitConcurrency(() =>
      this.client.request({
        ...this.options,
        ...request,
        method: 'eth_call',
        params: [transaction, numberToHex(this.blockNumber)],
      }),
    );
  }
}
