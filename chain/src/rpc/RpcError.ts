export type RpcErrorKind =
  /** The network has no RPC URL. */
  | 'not_configured'
  /** The endpoint serves another chain id. */
  | 'wrong_chain'
  | 'rate_limited'
  | 'timeout'
  /** Connection failure, HTTP 5xx or a malformed response. */
  | 'unavailable'
  /** The node has not seen the block yet, or has pruned it. */
  | 'missing_block'
  /** The request exceeds a gas, size, batch or log range limit. */
  | 'too_large'
  | 'unsupported_method'
  | 'reverted'
  /** Any other JSON-RPC error. */
  | 'rejected';

/**
 * RPC URLs contain API keys, and both viem and providers echo them.
 * This error therefore has no cause, and context must not quote either.
 */
export class RpcError extends Error {
  readonly kind: RpcErrorKind;

  constructor(kind: RpcErrorKind, context: string) {
    super(`${context}: ${kind}`);
    this.name = 'RpcError';
    this.kind = kind;
  }
}

export function hasErrorKind(error: unknown, kind: RpcErrorKind): boolean {
  return error instanceof RpcError && error.kind === kind;
}

/** Providers word their limits freely, so a smaller request may also cure an unrecognized error. */
export function isSplittableError(error: unknown): boolean {
  return hasErrorKind(error, 'too_large') || hasErrorKind(error, 'rejected');
}
