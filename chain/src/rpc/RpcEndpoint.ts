import { MINUTE_MS, NETWORKS, type NetworkId } from '@rangebell/core';
import { http, type EIP1193RequestFn, type HttpTransportConfig } from 'viem';
import { z } from 'zod';
import { classifyError } from './classifyError';
import { RpcError, type RpcErrorKind } from './RpcError';
import { quantitySchema } from './schemas';

/** Nodes run a batch's calls one after another, so batches stay small. */
const BATCH_SIZE = 4;
const BATCHING_PAUSE_MS = 10 * MINUTE_MS;
/** Errors that say nothing about the provider's support for batches. */
const BATCH_INDEPENDENT_KINDS: RpcErrorKind[] = [
  'rate_limited',
  'missing_block',
  'reverted',
];

const urlSchema = z.url({ protocol: /^https?$/ });

export type RpcRequest<Result> = {
  method: string;
  params: unknown[];
  resultSchema: z.ZodType<Result>;
  signal?: AbortSignal;
  /** Lets concurrent requests share one HTTP request. */
  isBatchable?: boolean;
  /** Defaults to true. */
  retryRateLimit?: boolean;
};

/** config.request is the bare transport, without viem's retries: RpcClient retries across endpoints. */
function createTransport(
  url: string,
  config: HttpTransportConfig,
): EIP1193RequestFn {
  return http(url, config)({}).config.request;
}

/** One RPC URL. The URL stays inside the transports and appears in no error. */
export class RpcEndpoint {
  readonly name: string;
  private readonly expectedChainId: number;
  private readonly hasValidUrl: boolean;
  private readonly singleTransport: EIP1193RequestFn;
  private readonly batchTransport: EIP1193RequestFn;
  private isChainIdVerified = false;
  private batchingPausedUntil = 0;

  constructor(
    network: NetworkId,
    url: string,
    index: number,
    timeoutMs: number,
  ) {
    this.name = `${network} endpoint ${index + 1}`;
    this.expectedChainId = NETWORKS[network].chainId;
    this.hasValidUrl = urlSchema.safeParse(url).success;
    this.singleTransport = createTransport(url, { timeout: timeoutMs });
    this.batchTransport = createTransport(url, {
      timeout: timeoutMs,
      batch: { batchSize: BATCH_SIZE },
    });
  }

  /** Verifies the chain id alongside the first request, which saves a round trip. */
  async request<Result>(request: RpcRequest<Result>): Promise<Result> {
    if (!this.hasValidUrl) {
      throw new RpcError('invalid_url', this.name);
    }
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
      if (
        !(error instanceof RpcError) ||
        BATCH_INDEPENDENT_KINDS.includes(error.kind)
      ) {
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
