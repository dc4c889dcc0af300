import {
  MINUTE_MS,
  NETWORKS,
  SECOND_MS,
  type NetworkId,
} from '@rangebell/core';
import { http, type EIP1193RequestFn, type HttpTransportConfig } from 'viem';
import type { z } from 'zod';
import { classifyError } from './classifyError';
import { RpcError } from './RpcError';
import { quantitySchema } from './schemas';

const REQUEST_TIMEOUT_MS = 8 * SECOND_MS;
/** Nodes run a batch's calls one after another, so batches stay small. */
const BATCH_SIZE = 4;
const BATCHING_PAUSE_MS = 10 * MINUTE_MS;

export type RpcRequest<Result> = {
  method: string;
  params: unknown[];
  resultSchema: z.ZodType<Result>;
  signal?: AbortSignal;
  /** Lets concurrent requests share one HTTP request. */
  isBatchable?: boolean;
};

/** config.request is the bare transport, without viem's retries: RpcClient retries across endpoints. */
function createTransport(
  url: string,
  batch: HttpTransportConfig['batch'],
): EIP1193RequestFn {
  return http(url, { batch, timeout: REQUEST_TIMEOUT_MS })({}).config.request;
}

/** One RPC URL. The URL stays inside the transports and appears in no error. */
export class RpcEndpoint {
  private readonly name: string;
  private readonly expectedChainId: number;
  private readonly singleTransport: EIP1193RequestFn;
  private readonly batchTransport: EIP1193RequestFn;
  private isChainIdVerified = false;
  private batchingPausedUntil = 0;

  constructor(network: NetworkId, url: string, index: number) {
    this.name = `${network} endpoint ${index + 1}`;
    this.expectedChainId = NETWORKS[network].chainId;
    this.singleTransport = createTransport(url, false);
    this.batchTransport = createTransport(url, { batchSize: BATCH_SIZE });
  }

  /** Verifies the chain id alongside the first request, which saves a round trip. */
  async request<Result>(request: RpcRequest<Result>): Promise<Result> {
    const [result] = await Promise.all([
      request.isBatchable && Date.now() >= this.batchingPausedUntil
        ? this.sendInBatch(request)
        : this.send(this.singleTransport, request),
      this.verifyChainId(request.signal),
    ]);
    return result;
  }

  private async verifyChainId(signal?: AbortSignal): Promise<void> {
    if (this.isChainIdVerified) {
      return;
    }
    const chainId = await this.send(this.singleTransport, {
      method: 'eth_chainId',
      params: [],
      resultSchema: quantitySchema,
      signal,
    });
    if (chainId !== this.expectedChainId) {
      throw new RpcError('wrong_chain', `${this.name} has chain id ${chainId}`);
    }
    this.isChainIdVerified = true;
  }

  /** Pauses batching when a request fails in a batch but succeeds alone. */
  private async sendInBatch<Result>(
    request: RpcRequest<Result>,
  ): Promise<Result> {
    try {
      return await this.send(this.batchTransport, request);
    } catch (error) {
      if (!(error instanceof RpcError) || error.kind === 'rate_limited') {
        throw error;
      }
      const result = await this.send(this.singleTransport, request);
      this.batchingPausedUntil = Date.now() + BATCHING_PAUSE_MS;
      return result;
    }
  }

  private async send<Result>(
    transport: EIP1193RequestFn,
    { method, params, resultSchema, signal }: RpcRequest<Result>,
  ): Promise<Result> {
    try {
      return resultSchema.parse(
        await transport({ method, params }, { signal }),
      );
    } catch (error) {
      signal?.throwIfAborted();
      throw new RpcError(classifyError(error), `${method} on ${this.name}`);
    }
  }
}
