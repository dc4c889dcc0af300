import {
  HttpRequestError,
  ResponseBodyTooLargeError,
  RpcRequestError,
  TimeoutError,
} from 'viem';
import type { RpcErrorKind } from './RpcError';

/** Providers reuse error codes for unrelated causes, so the message decides. The first match wins. */
const MESSAGE_PATTERNS: [RpcErrorKind, RegExp][] = [
  ['reverted', /execution reverted/i],
  [
    'rate_limited',
    /rate.?limit|(?<!batch )request (rate|count|limit)|too many (concurrent )?requests|per second|compute units|quota/i,
  ],
  ['unauthorized', /unauthorized|authenticat|invalid (api key|project id)/i],
  [
    'missing_block',
    /\b(header|block)\b.* not (be )?found|(unknown|not find|unsupported) block|block ?(is )?out ?of ?range|unfinalized|beyond current head|after last accepted|greater than latest/i,
  ],
  [
    'missing_block',
    /missing trie node|historical (state|rpc)|no state available|prun(ed|ing)/i,
  ],
  [
    'too_large',
    /\brange|too (large|big|many)|exceed|more than|batch|\bgas\b|timed out|timeout/i,
  ],
  [
    'unsupported_method',
    /method.*(not (found|supported|available|allowed)|disabled)/i,
  ],
];

const KIND_BY_HTTP_STATUS = new Map<number | undefined, RpcErrorKind>([
  [400, 'rejected'],
  [401, 'unauthorized'],
  [403, 'unauthorized'],
  [408, 'timeout'],
  [413, 'too_large'],
  [429, 'rate_limited'],
  [504, 'timeout'],
]);

/** Classifies an error that viem's HTTP transport threw. */
export function classifyError(error: unknown): RpcErrorKind {
  if (error instanceof TimeoutError) {
    return 'timeout';
  }
  if (error instanceof ResponseBodyTooLargeError) {
    return 'too_large';
  }
  if (error instanceof HttpRequestError) {
    return KIND_BY_HTTP_STATUS.get(error.status) ?? 'unavailable';
  }
  if (!(error instanceof RpcRequestError)) {
    return 'unavailable';
  }
  if (error.status === 429 || error.code === 429) {
    return 'rate_limited';
  }
  const match = MESSAGE_PATTERNS.find(([, pattern]) =>
    pattern.test(error.details),
  );
  return match?.[0] ?? 'rejected';
}
