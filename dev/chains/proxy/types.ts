export type RpcCall = {
  id: number | string;
  method: string;
  params?: unknown[];
};

export type RpcAnswer =
  { result: unknown } | { error: { code: number; message: string } };

/** A string body is sent as it is; any other is sent as JSON. */
export type HttpAnswer = { status: number; body: unknown };

/** The limits and faults of a provider. All are off by default. */
export type RpcProxyOptions = {
  /** The widest eth_getLogs range. 0 refuses every log query. */
  maxLogBlocks?: number;
  /** The gas available to an eth_call. */
  gasCap?: number;
  maxBatchSize?: number;
  /** Answers HTTP 429 to every nth request. */
  rateLimitEvery?: number;
  /** Replaces the response to an HTTP request. Return undefined to let it through. */
  interceptRequest?(
    calls: RpcCall[],
  ): HttpAnswer | 'hang' | 'disconnect' | undefined;
  /** Replaces the answer to one call. Return undefined to let it through. */
  interceptCall?(call: RpcCall): RpcAnswer | undefined;
};

export type RpcProxyStats = {
  /** HTTP requests, refused ones included. */
  requestCount: number;
  /** JSON-RPC calls. A batch is one request with several calls. */
  callCountByMethod: Record<string, number>;
  /** Request and response bodies together. */
  byteCount: number;
};
