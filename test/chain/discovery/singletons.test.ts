import { createMemoryChainCache } from '@rangebell/chain';
import type { Address } from '@rangebell/core';
import { range } from 'es-toolkit';
import { numberToHex } from 'viem';
import type { LocalPool, LocalPosition } from '../../../dev/chains';
import {
  startReaderFixture,
  toRef,
  type ReaderFixture,
  type TestWallet,
} from '../support/readerFixture';

/** The storage slot of nextTokenId in Uniswap's PositionManager. */
const NEXT_TOKEN_ID_SLOT = 8;

let fixture: ReaderFixture;
let pool: LocalPool;

beforeAll(async () => {
  fixture = await startReaderFixture(['uniswap_v4', 'infinity']);
  pool = await fixture.createPool('uniswap_v4');
});
afterAll(() => fixture.stop());
beforeEach(() => fixture.resetProxy());

/** The sweep starts with the newest page, so it reaches existing positions only on its second. */
function startSecondIndexPage(managerAddress: Address) {
  return fixture.chain.client.setStorageAt({
    address: managerAddress,
    index: NEXT_TOKEN_ID_SLOT,
    value: numberToHex(50_010, { size: 32 }),
  });
}

test.each(['uniswap_v4', 'infinity'] as const)(
  '%s labels the native coin',
  async protocol => {
    const { getToken } = fixture.chain;
    const wallet = fixture.createWallet();
    await wallet.mintPosition(
      await fixture.createPool(protocol, {
        tokens: [getToken('ETH'), getToken('USDC')],
      }),
    );

    const { positions } = await wallet.read();

    expect(positions).toMatchObject([
      { token0: { symbol: 'ETH', decimals: 18 } },
    ]);
  },
);

test.each(['uniswap_v4', 'infinity'] as const)(
  '%s does not report the dynamic fee flag as a rate',
  async protocol => {
    const wallet = fixture.createWallet();
    await wallet.mintPosition(
      await fixture.createPool(protocol, { dynamicFee: true }),
    );

    const { positions } = await wallet.read();

    expect(positions).toMatchObject([{ dynamicFee: true }]);
    expect(positions[0]?.feePips).toBeLessThanOrEqual(500);
  },
);

test('the log of a position that has left the wallet again is ignored', async () => {
  const wallet = fixture.createWallet();
  const keptPosition = await wallet.mintPosition(pool);
  await fixture.chain.transferPosition(
    await wallet.mintPosition(pool),
    fixture.createWallet().owner,
  );

  expect((await wallet.read()).positions).toMatchObject([toRef(keptPosition)]);
});

test('the ticks of 1,000 pools take at most three eth_calls', async () => {
  const uninitializedPools = range(999).map(index => ({
    ...pool,
    poolAddress: numberToHex(index, { size: 32 }),
  }));

  const { tickByPoolAddress } = await fixture
    .createReader()
    .readPoolTicks('base', [...uninitializedPools, pool]);

  expect(tickByPoolAddress).toEqual(new Map([[pool.poolAddress, 0]]));
  expect(fixture.proxy.stats.callCountByMethod.eth_call).toBeLessThanOrEqual(3);
});

describe('a position minted 25,000 blocks ago', () => {
  let wallet: TestWallet;
  let position: LocalPosition;

  beforeAll(async () => {
    wallet = fixture.createWallet();
    position = await wallet.mintPosition(pool);
    await fixture.chain.skipBlocks(25_000);
  });

  test('is found in pages of 2,000 blocks, which stop once the count matches', async () => {
    fixture.proxy.setOptions({ maxLogBlocks: 2000 });

    expect(await wallet.read()).toMatchObject({
      positions: [toRef(position)],
      unlistedCount: 0,
    });
    // 6 refused sizes, 1 first page, then 2 rounds of 8 pages.
    expect(fixture.proxy.stats.callCountByMethod.eth_getLogs).toBe(23);
  });

  test('is found when every log query is refused', async () => {
    fixture.proxy.setOptions({ maxLogBlocks: 0 });

    expect(await wallet.read()).toMatchObject({
      positions: [toRef(position)],
      unlistedCount: 0,
    });
  });

  test('is found when the node omits its logs without an error', async () => {
    fixture.proxy.setOptions({
      interceptCall: ({ method }) =>
        method === 'eth_getLogs' ? { result: [] } : undefined,
    });

    expect(await wallet.read()).toMatchObject({
      positions: [toRef(position)],
      unlistedCount: 0,
    });
  });
});

describe('without logs', () => {
  beforeEach(() => fixture.proxy.setOptions({ maxLogBlocks: 0 }));

  test('finds a position that changed owner after it was indexed', async () => {
    const reader = fixture.createReader();
    const [seller, buyer] = [
      fixture.createWallet(reader),
      fixture.createWallet(reader),
    ];
    const position = await seller.mintPosition(pool);
    await seller.read();
    await fixture.chain.transferPosition(position, buyer.owner);

    expect((await buyer.read()).positions).toMatchObject([toRef(position)]);
  });

  test('a sweep that times out reports the shortfall, and another instance resumes it for another wallet', async () => {
    const managerAddress = '0xc09255d86db563cbc11c2fcf4a0c512e160111b4';
    const busyPool = await fixture.createPool('uniswap_v4', {
      managerAddress,
      feePips: 100,
    });
    const options = { cache: createMemoryChainCache(), sweepTimeoutMs: 0 };
    const firstWallet = fixture.createWallet(fixture.createReader(options));
    const secondWallet = fixture.createWallet(fixture.createReader(options));
    await firstWallet.mintPosition(busyPool);
    const position = await secondWallet.mintPosition(busyPool);
    await startSecondIndexPage(managerAddress);

    expect(await firstWallet.read()).toMatchObject({
      positions: [],
      unlistedCount: 1,
    });
    expect(await secondWallet.read()).toMatchObject({
      positions: [toRef(position)],
      unlistedCount: 0,
    });
  });
});

test('narrow logs reveal a recent transfer of an old id that the sweep has not reached', async () => {
  const wallet = fixture.createWallet(
    fixture.createReader({ sweepTimeoutMs: 0 }),
  );
  const position = await fixture.createWallet().mintPosition(pool);
  await fixture.chain.transferPosition(position, wallet.owner);
  await fixture.chain.skipBlocks(500);
  const restoreChain = await fixture.chain.takeSnapshot();
  await startSecondIndexPage(pool.managerAddress);
  fixture.proxy.setOptions({ maxLogBlocks: 10 });

  const { positions } = await wallet.read().finally(restoreChain);

  expect(positions).toMatchObject([toRef(position)]);
});
