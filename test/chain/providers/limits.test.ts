import { NETWORKS, type Address, type WalletReading } from '@rangebell/core';
import { uniq } from 'es-toolkit';
import type { RpcCall, RpcProxyOptions } from '../../../dev/chains';
import {
  startReaderFixture,
  type ReaderFixture,
} from '../support/readerFixture';

const PROTOCOLS = uniq(
  NETWORKS.base.deployments.map(({ protocol }) => protocol),
);
const EMPTIED_COUNT = 420;

function isLargeCall({ method, params }: RpcCall): boolean {
  // The contract and about 100 calls.
  return method === 'eth_call' && JSON.stringify(params).length > 2500;
}

const PROVIDERS: [string, RpcProxyOptions][] = [
  [
    'allows 10 log blocks and 25M gas, and answers 429 to every 7th request',
    { maxLogBlocks: 10, gasCap: 25_000_000, rateLimitEvery: 7 },
  ],
  ['caps gas below the cost of 100 positions', { gasCap: 1_500_000 }],
  ['refuses JSON-RPC batches', { maxBatchSize: 1 }],
  [
    'refuses large calls with HTTP 413',
    {
      interceptRequest: calls =>
        calls.some(isLargeCall) ? { status: 413, body: {} } : undefined,
    },
  ],
  [
    'refuses large calls with an unknown error under HTTP 200',
    {
      interceptCall: call =>
        isLargeCall(call)
          ? { error: { code: -1, message: 'Upgrade your plan' } }
          : undefined,
    },
  ],
];

let fixture: ReaderFixture;
let owner: Address;
let expectedReading: WalletReading;

beforeAll(async () => {
  fixture = await startReaderFixture();
  const wallet = fixture.createWallet();
  for (const protocol of PROTOCOLS) {
    const pool = await fixture.createPool(protocol);
    await wallet.mintPosition(pool);
    await fixture.chain.swapToTick(pool, 100);
  }
  const gaugePool = await fixture.createPool('slipstream', {
    tickSpacing: 100,
  });
  await fixture.chain.stakePosition(await wallet.mintPosition(gaugePool));
  const emptiedPool = await fixture.createPool('uniswap_v3', { feePips: 3000 });
  await wallet.mintPositions(emptiedPool, {
    count: EMPTIED_COUNT,
    emptied: true,
  });
  owner = wallet.owner;
  expectedReading = await wallet.read();
});
afterAll(() => fixture.stop());

test('an unlimited provider gives every position', () => {
  expect(expectedReading.positions).toHaveLength(
    PROTOCOLS.length + 1 + EMPTIED_COUNT,
  );
});

describe.each(PROVIDERS)('a provider that %s', (_, options) => {
  beforeEach(() => fixture.proxy.setOptions(options));

  test('gives the same scan', async () => {
    const reading = await fixture
      .createReader()
      .readWallet('base', { owner, knownPositions: [] });

    expect(reading).toEqual(expectedReading);
  });

  test('gives a check with no change', async () => {
    const check = await fixture
      .createReader()
      .checkWallets('base', [
        { owner, knownPositions: expectedReading.positions },
      ]);

    expect([...check.changedOwners, ...check.unreadableOwners]).toEqual([]);
  });
});
