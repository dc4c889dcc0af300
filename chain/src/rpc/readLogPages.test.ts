import { readLogPages, type LogQuery } from './readLogPages';
import { RpcClient } from './RpcClient';
import { RpcError, type RpcErrorKind } from './RpcError';

/** Returns a client that fails with errorKind for a span over maxBlockCount. */
function createLimitedClient(
  maxBlockCount: number,
  errorKind: RpcErrorKind = 'too_large',
) {
  const client = new RpcClient('base', []);
  jest.spyOn(client, 'request').mockImplementation(async ({ params }) => {
    const [{ fromBlock, toBlock }] = params as [
      { fromBlock: string; toBlock: string },
    ];
    if (Number(toBlock) - Number(fromBlock) + 1 > maxBlockCount) {
      throw new RpcError(errorKind, 'eth_getLogs');
    }
    return [];
  });
  return client;
}

async function readPageRanges(
  client: RpcClient,
  overrides: Partial<LogQuery> = {},
) {
  const pages = readLogPages(client, {
    topics: [],
    fromBlock: 1,
    toBlock: 25,
    order: 'oldestFirst',
    ...overrides,
  });
  const ranges: string[] = [];
  for await (const { fromBlock, toBlock } of pages) {
    ranges.push(`${fromBlock}-${toBlock}`);
  }
  return ranges;
}

test('asks for the whole range first', async () => {
  expect(await readPageRanges(createLimitedClient(Infinity))).toEqual(['1-25']);
});

test.each(['too_large', 'rejected', 'timeout'] as const)(
  'shrinks pages after an error of kind %s',
  async errorKind => {
    expect(await readPageRanges(createLimitedClient(10, errorKind))).toEqual([
      '1-10',
      '11-20',
      '21-25',
    ]);
  },
);

test('concurrent pages keep their order and stay inside the range', async () => {
  const ranges = await readPageRanges(createLimitedClient(10), {
    order: 'newestFirst',
    concurrency: 8,
  });

  expect(ranges).toEqual(['16-25', '6-15', '1-5']);
});

test('fails when even one block is refused', async () => {
  await expect(readPageRanges(createLimitedClient(0))).rejects.toMatchObject({
    kind: 'too_large',
  });
});

test('does not shrink pages for a rate limit', async () => {
  await expect(
    readPageRanges(createLimitedClient(10, 'rate_limited')),
  ).rejects.toMatchObject({ kind: 'rate_limited' });
});
