import { HttpRequestError, RpcRequestError, TimeoutError } from 'viem';
import { classifyError } from './classifyError';

const request = { url: 'http://127.0.0.1', body: {} };

test.each([
  ['over rate limit', 'rate_limited'],
  [
    'Your app has exceeded its compute units per second capacity',
    'rate_limited',
  ],
  ['daily request limit exceeded', 'rate_limited'],
  ['too many concurrent requests', 'rate_limited'],
  ['Must be authenticated!', 'unauthorized'],
  ['batch request limit exceeded', 'too_large'],
  ['batch too large', 'too_large'],
  ['maximum 10 calls in 1 batch', 'too_large'],
  ['exceed maximum block range: 50000', 'too_large'],
  ['eth_getLogs is limited to a 10,000 range', 'too_large'],
  ['query returned more than 10000 results', 'too_large'],
  ['ranges over 10000 blocks are not supported on freetier', 'too_large'],
  ['contract creation code storage out of gas', 'too_large'],
  ['execution aborted (timeout = 5s)', 'too_large'],
  ['out of gas', 'too_large'],
  ['block range extends beyond current head block', 'missing_block'],
  ['header not found', 'missing_block'],
  ['block 123 not found', 'missing_block'],
  ['could not find block 123', 'missing_block'],
  ['block is out of range', 'missing_block'],
  ['BlockOutOfRangeError: block height is 5', 'missing_block'],
  ['requested to block 9 after last accepted block 8', 'missing_block'],
  ['No state available for block 123', 'missing_block'],
  ['old data not available due to pruning', 'missing_block'],
  ['missing trie node', 'missing_block'],
  ['cannot query unfinalized data', 'missing_block'],
  [
    'the method eth_getLogs does not exist/is not available',
    'unsupported_method',
  ],
  ['execution reverted: out of range', 'reverted'],
  ['no backend is currently healthy to serve traffic', 'rejected'],
])('"%s" is %s', (message, expectedKind) => {
  const error = new RpcRequestError({
    ...request,
    error: { code: -32000, message },
  });

  expect(classifyError(error)).toBe(expectedKind);
});

test.each([
  [401, 'unauthorized'],
  [413, 'too_large'],
  [429, 'rate_limited'],
  [503, 'unavailable'],
  [504, 'timeout'],
])('HTTP %i without a JSON-RPC body is %s', (status, expectedKind) => {
  expect(classifyError(new HttpRequestError({ ...request, status }))).toBe(
    expectedKind,
  );
});

test('a request that gets no response is a timeout', () => {
  expect(classifyError(new TimeoutError(request))).toBe('timeout');
});
