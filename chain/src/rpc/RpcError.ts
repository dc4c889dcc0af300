const DESCRIPTION_BY_KIND = {
  not_configured: 'no URL is set',
  invalid_url: 'not an http or https URL',
  wrong_chain: 'the URL belongs to another network',
  unauthorized: 'the API key was refused',
  rate_limited: 'rate limit exceeded',
  timeout: 'timed out',
  unavailable: 'connection failure, HTTP error or malformed response',
  missing_block: 'the node has not seen the block yet, or has pruned it',
  too_large: 'gas, size, batch or log range limit exceeded',
  unsupported_method: 'method not supported',
  reverted: 'execution reverted',
  rejected: 'unrecognized JSON-RPC error',
};

export type RpcErrorKind = keyof typeof DESCRIPTION_BY_KIND;

/**
 * RPC URLs contain API keys, and both viem and providers echo them.
 * This error therefore has no cause, and context must not quote either.
 */
export class RpcError extends Error {
  readonly kind: RpcErrorKind;

  constructor(kind: RpcErrorKind, context: string) {
    super(`${context}: ${DESCRIPTION_BY_KIND[kind]}`);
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
