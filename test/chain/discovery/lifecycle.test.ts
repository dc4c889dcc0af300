import { DEX_BY_PROTOCOL, NETWORKS, type KnownPosition } from '@rangebell/core';
import { uniqBy } from 'es-toolkit';
import type { LocalPool, LocalPosition } from '../../../dev/chains';
import {
  startReaderFixture,
  toRef,
  type ReaderFixture,
  type TestWallet,
} from '../support/readerFixture';

const { deployments } = NETWORKS.base;

let fixture: ReaderFixture;

beforeAll(async () => {
  fixture = await startReaderFixture();
});
afterAll(() => fixture.stop());

test('finds one position on every deployment, although their token ids repeat', async () => {
  const wallet = fixture.createWallet();
  const minted = [];
  for (const [index, { protocol, positionManager }] of deployments.entries()) {
    const pool = await fixture.createPool(protocol, {
      managerAddress: positionManager,
      feePips: 100,
      tickSpacing: 1 + (index % 2),
    });
    minted.push(await wallet.mintPosition(pool));
  }

  const { positions } = await wallet.read();

  expect(positions.map(toRef)).toEqual(minted.map(toRef));
});

test('an empty wallet is a complete scan', async () => {
  expect(await fixture.createWallet().read()).toMatchObject({
    positions: [],
    unreadable: [],
    unlistedCount: 0,
  });
});

describe.each(uniqBy(deployments, deployment => deployment.protocol))(
  '$protocol',
  ({ protocol }) => {
    let pool: LocalPool;
    let wallet: TestWallet;
    let position: LocalPosition;
    let knownPositions: KnownPosition[];

    beforeAll(async () => {
      pool = await fixture.createPool(protocol, { tick: -25 });
    });

    beforeEach(async () => {
      wallet = fixture.createWallet();
      position = await wallet.mintPosition(pool);
      knownPositions = (await wallet.read()).positions;
    });

    /** Does what the worker does: a check, then a read of the wallet that it reports. */
    async function readAfterChangedCheck() {
      const { changedOwners } = await wallet.check(knownPositions);
      expect(changedOwners).toEqual(new Set([wallet.owner]));
      return wallet.read(knownPositions);
    }

    test('reads the pool, range and liquidity of a position', async () => {
      expect(knownPositions).toMatchObject([
        {
          dex: DEX_BY_PROTOCOL[protocol],
          poolAddress: pool.poolAddress,
          token0: { symbol: 'WETH', decimals: 18 },
          token1: { symbol: 'USDC', decimals: 6 },
          feePips: 500,
          tickSpacing: 10,
          tickLower: -1200,
          tickUpper: 1200,
          currentTick: -25,
          liquidity: await fixture.chain.getLiquidity(position),
          stakingAddress: null,
        },
      ]);
    });

    test('a check of an unchanged wallet reports only its ticks', async () => {
      const check = await wallet.check(knownPositions);

      expect(check.changedOwners.size).toBe(0);
      expect(check.unreadableOwners.size).toBe(0);
      expect(check.tickByPoolAddress).toEqual(
        new Map([[pool.poolAddress, -25]]),
      );
    });

    test('a refresh takes the head block and one eth_call', async () => {
      fixture.resetProxy();

      const { positions } = await wallet.read(knownPositions);

      expect(positions).toEqual(knownPositions);
      expect(fixture.proxy.stats.callCountByMethod).toEqual({
        eth_getBlockByNumber: 1,
        eth_call: 1,
      });
    });

    test('notices a position that is sent to the wallet', async () => {
      const gift = await fixture.createWallet().mintPosition(pool);
      await fixture.chain.transferPosition(gift, wallet.owner);

      const { positions } = await readAfterChangedCheck();

      expect(positions.map(toRef)).toEqual([position, gift].map(toRef));
    });

    test('notices a position that is sent away', async () => {
      await fixture.chain.transferPosition(
        position,
        fixture.createWallet().owner,
      );

      expect(await readAfterChangedCheck()).toMatchObject({
        positions: [],
        burned: [],
        transferred: [toRef(position)],
      });
    });

    test('notices a rebalance that leaves the balance unchanged', async () => {
      await fixture.chain.burnPosition(position);
      const replacement = await wallet.mintPosition(pool);

      expect(await readAfterChangedCheck()).toMatchObject({
        positions: [toRef(replacement)],
        burned: [toRef(position)],
      });
    });

    test('notices an emptied position', async () => {
      await fixture.chain.decreaseLiquidity(position);

      const { positions } = await readAfterChangedCheck();

      expect(positions).toMatchObject([
        { liquidity: 0n, amount0: 0n, amount1: 0n },
      ]);
    });

    test('notices a refilled position', async () => {
      await fixture.chain.decreaseLiquidity(position);
      knownPositions = (await wallet.read()).positions;
      await fixture.chain.increaseLiquidity(position, 10n ** 12n);

      const { positions } = await readAfterChangedCheck();

      expect(positions).toMatchObject([
        { liquidity: await fixture.chain.getLiquidity(position) },
      ]);
    });
  },
);
