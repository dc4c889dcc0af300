import { createPoolReader, createRpcClients } from '@rangebell/chain';
import { HOUR_MS, type Protocol, type TokenAmounts } from '@rangebell/core';
import { sumBy } from 'es-toolkit';
import { formatUnits, parseUnits } from 'viem';
import { refreshNetworkPools } from '../../../backend/src/services/pools/refreshNetworkPools';
import {
  getFullRange,
  startLocalChain,
  type LocalChain,
  type LocalPool,
  type LocalPosition,
} from '../../../dev/chains';
import { WALLET_ADDRESS } from '../../fixtures';
import { createTestContext, type TestContext } from '../support';
import { findCachedPool } from './poolCache';

const MAX_RELATIVE_ERROR = 0.001;
const ETH_PRICE_USD = 2500;
/** Deep enough that the swaps leave the price where it started. */
const LIQUIDITY = 10n ** 19n;

type Scenario = {
  protocol: Protocol;
  feePips: number;
  tickSpacing: number;
  protocolFee: number;
};
type Fixture = {
  pool: LocalPool;
  positions: LocalPosition[];
  volumeUsd: number;
};

/** Each protocolFee is in the protocol's own unit. Slipstream and Infinity run on doubles. */
const SCENARIOS_WITH_PROTOCOL_FEE: Scenario[] = [
  { protocol: 'uniswap_v3', feePips: 3000, tickSpacing: 60, protocolFee: 6 },
  {
    protocol: 'uniswap_v4',
    feePips: 10_000,
    tickSpacing: 200,
    protocolFee: 1000,
  },
  {
    protocol: 'pancakeswap_v3',
    feePips: 2500,
    tickSpacing: 50,
    protocolFee: 3200,
  },
  {
    protocol: 'slipstream',
    feePips: 400,
    tickSpacing: 100,
    protocolFee: 100_000,
  },
  { protocol: 'infinity', feePips: 100, tickSpacing: 1, protocolFee: 50 },
];
const SCENARIOS = SCENARIOS_WITH_PROTOCOL_FEE.flatMap(scenario => [
  scenario,
  { ...scenario, protocolFee: 0 },
]);

let chain: LocalChain;
let context: TestContext;
const fixtures: Fixture[] = [];

function getValueUsd({ amount0, amount1 }: TokenAmounts): number {
  return (
    Number(formatUnits(amount0, 18)) * ETH_PRICE_USD +
    Number(formatUnits(amount1, 6))
  );
}

/** Creates a WETH pool with full-range, in-range and out-of-range liquidity. */
async function createFixture({
  protocolFee,
  ...options
}: Scenario): Promise<Fixture> {
  const stablecoin = chain.getToken(protocolFee === 0 ? 'USDC' : 'USDT');
  const pool = await chain.createPool({
    ...options,
    tokens: [chain.getToken('WETH'), stablecoin],
    price: ETH_PRICE_USD,
  });
  await chain.setProtocolFee(pool, protocolFee);
  const positions = [];
  for (const tickRange of [
    getFullRange(pool.tickSpacing),
    { tickLower: -199_200, tickUpper: -196_800 },
    { tickLower: -196_800, tickUpper: -180_000 },
  ]) {
    positions.push(
      await chain.mintPosition(pool, {
        ...tickRange,
        owner: WALLET_ADDRESS,
        liquidity: LIQUIDITY,
      }),
    );
  }
  return { pool, positions, volumeUsd: 0 };
}

/** Swaps both ways in every pool, and adds the stablecoin that changed hands to its volumeUsd. */
async function swapInEveryPool() {
  for (const fixture of fixtures) {
    const { pool } = fixture;
    const sale = await chain.swapExactInput(pool, {
      tokenIn: pool.token0,
      amountIn: parseUnits('2', 18),
    });
    const purchase = await chain.swapExactInput(pool, {
      tokenIn: pool.token1,
      amountIn: parseUnits('3000', 6),
    });
    fixture.volumeUsd += Number(
      formatUnits(purchase.amount1 - sale.amount1, 6),
    );
  }
}

/** Excludes the swaps so far from the expected figures. */
async function resetExpectedFigures() {
  for (const fixture of fixtures) {
    fixture.volumeUsd = 0;
    for (const position of fixture.positions) {
      await chain.collectFees(position);
    }
  }
}

function refreshPools() {
  const rpcClients = createRpcClients({ base: [chain.url] });
  return refreshNetworkPools(
    { ...context, poolReader: createPoolReader({ rpcClients }) },
    'base',
  );
}

function expectWithinTolerance(
  actual: number | null | undefined,
  expected: number,
) {
  expect(Math.abs((actual ?? 0) / expected - 1)).toBeLessThan(
    MAX_RELATIVE_ERROR,
  );
}

beforeAll(async () => {
  context = createTestContext();
  chain = await startLocalChain('base');
  for (const scenario of SCENARIOS) {
    fixtures.push(await createFixture(scenario));
  }

  await swapInEveryPool();
  await resetExpectedFigures();
  await chain.advanceTime(10 * HOUR_MS);
  await swapInEveryPool();
  await refreshPools();
  await chain.advanceTime(20 * HOUR_MS);
  await swapInEveryPool();
  context.clock.now += HOUR_MS;
  await refreshPools();
}, 180_000);

afterAll(() => Promise.all([chain.stop(), context.dispose()]));

describe.each(SCENARIOS)(
  '$protocol with protocol fee $protocolFee',
  scenario => {
    async function readFigures() {
      const { pool, positions, volumeUsd } =
        fixtures[SCENARIOS.indexOf(scenario)];
      const withdrawals = [];
      for (const position of positions) {
        withdrawals.push(await chain.simulateWithdrawal(position));
      }
      return {
        cached: await findCachedPool(context, pool),
        volumeUsd,
        withdrawals,
      };
    }

    it('has the volume that traders moved in the last day', async () => {
      const { cached, volumeUsd } = await readFigures();

      expectWithinTolerance(cached?.volume24hUsd, volumeUsd);
    });

    it('has the fees that providers can collect for the last day', async () => {
      const { cached, withdrawals } = await readFigures();

      expectWithinTolerance(
        cached?.fees24hUsd,
        sumBy(withdrawals, ({ fees0, fees1 }) =>
          getValueUsd({ amount0: fees0, amount1: fees1 }),
        ),
      );
    });

    it('has the TVL that providers can withdraw', async () => {
      const { cached, withdrawals } = await readFigures();

      expectWithinTolerance(cached?.tvlUsd, sumBy(withdrawals, getValueUsd));
    });
  },
);

describe('Uniswap v4 pools outside the common tiers', () => {
  let dynamicPool: LocalPool;
  let lowFeePool: LocalPool;

  /** Creates a stablecoin pool with $1,000,000 of TVL and $1,000,000 of swaps. */
  async function createTradedPool(fee: {
    feePips: number;
    dynamicFee?: boolean;
  }) {
    const pool = await chain.createPool({
      ...fee,
      protocol: 'uniswap_v4',
      tokens: [chain.getToken('USDC'), chain.getToken('USDT')],
      tickSpacing: 1,
    });
    await chain.mintPosition(pool, {
      owner: WALLET_ADDRESS,
      tickLower: -1,
      tickUpper: 1,
      liquidity: 10n ** 16n,
    });
    for (const tokenIn of [
      pool.token0,
      pool.token1,
      pool.token0,
      pool.token1,
    ]) {
      await chain.swapExactInput(pool, {
        tokenIn,
        amountIn: parseUnits('250000', 6),
      });
    }
    return pool;
  }

  beforeAll(async () => {
    dynamicPool = await createTradedPool({ feePips: 500, dynamicFee: true });
    lowFeePool = await createTradedPool({ feePips: 25 });
    await refreshPools();
  });

  it('marks a dynamic fee', async () => {
    expect(await findCachedPool(context, dynamicPool)).toMatchObject({
      dynamicFee: true,
    });
  });

  it("derives a dynamic pool's APR from the rate that each swap paid", async () => {
    expectWithinTolerance(
      (await findCachedPool(context, dynamicPool))?.feeApr,
      0.1825,
    );
  });

  it('keeps a fee finer than a basis point', async () => {
    expect(await findCachedPool(context, lowFeePool)).toMatchObject({
      feePips: 25,
      dynamicFee: false,
    });
  });
});
