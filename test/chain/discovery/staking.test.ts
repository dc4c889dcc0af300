import { HOUR_MS } from '@rangebell/core';
import type { LocalPool, LocalPosition } from '../../../dev/chains';
import {
  startReaderFixture,
  toRef,
  type ReaderFixture,
  type TestWallet,
} from '../support/readerFixture';

let fixture: ReaderFixture;

beforeAll(async () => {
  fixture = await startReaderFixture(['pancakeswap_v3', 'slipstream', 'aero']);
});
afterAll(() => fixture.stop());

describe.each([
  { protocol: 'pancakeswap_v3', rewardSymbol: 'CAKE', earnsSwapFees: true },
  { protocol: 'slipstream', rewardSymbol: 'AERO', earnsSwapFees: false },
  { protocol: 'aero', rewardSymbol: 'AERO', earnsSwapFees: false },
] as const)('$protocol', ({ protocol, rewardSymbol, earnsSwapFees }) => {
  let pool: LocalPool;
  let wallet: TestWallet;
  let position: LocalPosition;

  beforeAll(async () => {
    pool = await fixture.createPool(protocol);
  });

  beforeEach(async () => {
    wallet = fixture.createWallet();
    position = await wallet.mintPosition(pool);
  });

  test('finds a staked position with its reward', async () => {
    const stakingAddress = await fixture.chain.stakePosition(position);
    await fixture.chain.advanceTime(HOUR_MS);
    // MasterChef reports rewards as of the pool's last swap.
    await fixture.chain.swapToTick(pool, 10);

    const { positions } = await wallet.read();

    expect(positions).toMatchObject([
      {
        ...toRef(position),
        stakingAddress,
        reward: { token: { symbol: rewardSymbol } },
      },
    ]);
    expect(positions[0]?.reward?.amount).toBeGreaterThan(0n);
  });

  test(`a staked position ${earnsSwapFees ? 'earns' : 'earns no'} swap fees`, async () => {
    await fixture.chain.stakePosition(position);
    await fixture.chain.swapExactInput(pool, {
      tokenIn: pool.token0,
      amountIn: 10n ** 12n,
    });

    const { positions } = await wallet.read();

    expect(positions.map(reading => reading.feesUncollected0 > 0n)).toEqual([
      earnsSwapFees,
    ]);
  });

  test('staking changes the known position in place', async () => {
    const { positions: knownPositions } = await wallet.read();
    const stakingAddress = await fixture.chain.stakePosition(position);

    expect((await wallet.check(knownPositions)).changedOwners).toContain(
      wallet.owner,
    );
    expect(await wallet.read(knownPositions)).toMatchObject({
      positions: [{ ...toRef(position), stakingAddress }],
      transferred: [],
    });
  });

  test('unstaking changes the known position in place', async () => {
    await fixture.chain.stakePosition(position);
    const { positions: knownPositions } = await wallet.read();
    await fixture.chain.unstakePosition(position);

    expect((await wallet.check(knownPositions)).changedOwners).toContain(
      wallet.owner,
    );
    expect(await wallet.read(knownPositions)).toMatchObject({
      positions: [{ ...toRef(position), stakingAddress: null, reward: null }],
      transferred: [],
    });
  });

  test('a check follows the tick of a position that stays staked', async () => {
    await fixture.chain.stakePosition(position);
    const { positions: knownPositions } = await wallet.read();
    await fixture.chain.swapToTick(pool, 600);

    const check = await wallet.check(knownPositions);

    expect(check.changedOwners.size).toBe(0);
    expect(check.tickByPoolAddress.get(pool.poolAddress)).toBe(600);
  });

  test('a position that its next owner staked again has left the wallet', async () => {
    await fixture.chain.stakePosition(position);
    const { positions: knownPositions } = await wallet.read();
    await fixture.chain.unstakePosition(position);
    const soldPosition = await fixture.chain.transferPosition(
      position,
      fixture.createWallet().owner,
    );
    await fixture.chain.stakePosition(soldPosition);

    expect((await wallet.check(knownPositions)).changedOwners).toContain(
      wallet.owner,
    );
    expect(await wallet.read(knownPositions)).toMatchObject({
      positions: [],
      transferred: [toRef(position)],
    });
  });

  test('notices a position minted and staked between two checks', async () => {
    const { positions: knownPositions } = await wallet.read();
    const newPosition = await wallet.mintPosition(pool);
    await fixture.chain.stakePosition(newPosition);

    expect((await wallet.check(knownPositions)).changedOwners).toContain(
      wallet.owner,
    );
    expect((await wallet.read(knownPositions)).positions).toMatchObject(
      [position, newPosition].map(toRef),
    );
  });
});

test("Aerodrome's fee is the pool's current fee, not its tick spacing", async () => {
  const pool = await fixture.createPool('slipstream', {
    tickSpacing: 100,
    feePips: 400,
  });
  const wallet = fixture.createWallet();
  await wallet.mintPosition(pool);

  const before = await wallet.read();
  await fixture.chain.setSwapFee(pool, 550);
  const after = await wallet.read(before.positions);

  expect(before.positions).toMatchObject([
    { poolAddress: pool.poolAddress, tickSpacing: 100, feePips: 400 },
  ]);
  expect(after.positions).toMatchObject([{ feePips: 550 }]);
});
