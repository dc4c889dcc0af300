import {
  MINUTE_MS,
  NETWORKS,
  SECOND_MS,
  type Block,
  type NetworkId,
} from '@rangebell/core';
import { compact, delay, mapValues, random } from 'es-toolkit';
import pLimit from 'p-limit';
import { numberToHex } from 'viem';
import { RpcEndpoint, type RpcRequest } from './RpcEndpoint';
import { hasErrorKind, RpcError, type RpcErrorKind } from './RpcError';
import { getRpcUrlVariable, type RpcUrls } from './rpcUrls';
import { blockSchema } from './schemas';

/** Attempts per endpoint. A kind that is absent gets one. */
type AttemptLimits = Partial<Record<RpcErrorKind, number>>;

const MAX_ATTEMPTS: AttemptLimits = {
  unavailable: 3,
  missing_block: 3,
  rejected: 2,
  timeout: 2,
};
const MAX_QUEUED_ATTEMPTS: AttemptLimits = { ...MAX_ATTEMPTS, rate_limited: 7 };
/** Requests that retry a rate limit at once. The others wait, so that a burst slows to the provider's rate. */
const RETRY_QUEUE_CONCURRENCY = 4;
/** A live endpoint that needs a smaller or later request is a better prospect than a failing one. */
const LIMIT_ERROR_KINDS: RpcErrorKind[] = ['too_large', 'rate_limited'];
/** Most specific first. */
const REQUEST_ERROR_KINDS: RpcErrorKind[] = [
  'reverted',
  ...LIMIT_ERROR_KINDS,
  'missing_block',
  'rejected',
];
/** An older head block means that the node is lagging or frozen. */
const MAX_HEAD_AGE_MS = MINUTE_MS;
/** Healthy nodes behind one load balancer differ by a few of the fastest networks' blocks. */
const MAX_HEAD_REGRESSION_MS = 5 * SECOND_MS;

const HEAD_REQUEST = {
  method: 'eth_getBlockByNumber',
  params: ['latest', false],
  resultSchema: blockSchema,
};

type RpcOptions = { requestTimeoutMs?: number; firstBackoffMs?: number };

/** Returns an RpcError and rethrows anything else, such as an abort. */
function catchRpcError(error: unknown): RpcError {
  if (error instanceof RpcError) {
    return error;
  }
  throw error;
}

/** One network's endpoints, with failover and exponential backoff. */
export class RpcClient {
  readonly network: NetworkId;
  /** The endpoint that answered last comes first. */
  private endpoints: RpcEndpoint[];
  private newestHeadTime = 0;
  private readonly firstBackoffMs: number;
  private readonly queueRetry = pLimit(RETRY_QUEUE_CONCURRENCY);

  constructor(
    network: NetworkId,
    urls: string[],
    { requestTimeoutMs = 8 * SECOND_MS, firstBackoffMs = 100 }: RpcOptions = {},
  ) {
    this.network = network;
    this.firstBackoffMs = firstBackoffMs;
    this.endpoints = urls.map(
      (url, index) => new RpcEndpoint(network, url, index, requestTimeoutMs),
    );
  }

  async request<Result>(request: RpcRequest<Result>): Promise<Result> {
    const { retryRateLimit = true } = request;
    try {
      return await this.sendWithFailover(request, MAX_ATTEMPTS);
    } catch (error) {
      if (!retryRateLimit || !hasErrorKind(error, 'rate_limited')) {
        throw error;
      }
      return this.queueRetry(() =>
        this.sendWithFailover(request, MAX_QUEUED_ATTEMPTS),
      );
    }
  }

  /** Tries each endpoint in turn, then backs off and tries those again whose error may pass. */
  private async sendWithFailover<Result>(
    request: RpcRequest<Result>,
    maxAttempts: AttemptLimits,
  ): Promise<Result> {
    const remainingEndpoints = new Set(this.endpoints);
    const finalErrors: RpcError[] = [];
    for (let attempt = 1; ; attempt++) {
      for (const endpoint of remainingEndpoints) {
        const outcome = await endpoint.request(request).catch(catchRpcError);
        if (!(outcome instanceof RpcError)) {
          this.preferEndpoint(endpoint);
          return outcome;
        }
        if (attempt >= (maxAttempts[outcome.kind] ?? 1)) {
          remainingEndpoints.delete(endpoint);
          finalErrors.push(outcome);
        }
      }
      if (
        remainingEndpoints.size === 0 ||
        finalErrors.some(({ kind }) => LIMIT_ERROR_KINDS.includes(kind))
      ) {
        throw this.selectError(finalErrors);
      }
      const backoffMs = this.firstBackoffMs * 2 ** (attempt - 1);
      await delay(backoffMs * random(1, 1.5), { signal: request.signal });
    }
  }

  /** Returns null when the node does not have the block. */
  readBlock(blockNumber: number, signal?: AbortSignal): Promise<Block | null> {
    return this.request({
      method: 'eth_getBlockByNumber',
      params: [numberToHex(blockNumber), false],
      resultSchema: blockSchema.nullable(),
      signal,
    });
  }

  /**
   * Fails over from an endpoint whose head is stale. When every head is stale,
   * returns the newest one, and its time tells the caller how old the data is.
   */
  async readHeadBlock(signal?: AbortSignal): Promise<Block> {
    const request = { ...HEAD_REQUEST, signal };
    let head = await this.request(request);
    for (const endpoint of this.endpoints.slice(1)) {
      if (!this.isStale(head)) {
        break;
      }
      const otherHead = await endpoint.request(request).catch(() => null);
      if (otherHead && otherHead.number > head.number) {
        head = otherHead;
        this.preferEndpoint(endpoint);
      }
    }
    this.newestHeadTime = Math.max(this.newestHeadTime, head.time);
    return head;
  }

  /** Describes each endpoint that fails or lags, which failover would otherwise hide. */
  async diagnoseEndpoints(): Promise<string[]> {
    const faults = await Promise.all(
      this.endpoints.map(async endpoint => {
        const head = await endpoint.request(HEAD_REQUEST).catch(catchRpcError);
        if (head instanceof RpcError) {
          return head.message;
        }
        return (
          this.isStale(head) &&
          `${endpoint.name}: the head block is from ${new Date(head.time).toISOString()}`
        );
      }),
    );
    return compact(faults);
  }

  private isStale(head: Block): boolean {
    return (
      this.newestHeadTime - head.time > MAX_HEAD_REGRESSION_MS ||
      Date.now() - head.time > MAX_HEAD_AGE_MS
    );
  }

  private preferEndpoint(preferred: RpcEndpoint): void {
    this.endpoints = [...new Set([preferred, ...this.endpoints])];
  }

  /** Prefers an error about the request, which the caller can act on, to one about an endpoint. */
  private selectError(errors: RpcError[]): RpcError {
    const requestErrors = REQUEST_ERROR_KINDS.flatMap(kind =>
      errors.filter(error => error.kind === kind),
    );
    return (
      requestErrors[0] ??
      errors[0] ??
      new RpcError('not_configured', getRpcUrlVariable(this.network))
    );
  }
}

export type RpcClients = Record<NetworkId, RpcClient>;

/** The client of a network without a URL rejects every request. */
export function createRpcClients(
  urls: RpcUrls,
  options?: RpcOptions,
): RpcClients {
  return mapValues(
    NETWORKS,
    (_, network) => new RpcClient(network, urls[network] ?? [], options),
  );
}
