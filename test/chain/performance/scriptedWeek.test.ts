import {
  advanceCheckpoint,
  DAY_MS,
  getPositionPerformance,
  HOUR_MS,
  type PerformanceCheckpoint,
  type Token,
} from '@rangebell/core';
import {
  deriveAddress,
  getFullRange,
  getTickAtPrice,
  startLocalChain,
  type LocalChain,
  type LocalPosition,
} from '../../../dev/chains';
import { findReading, readLocalWallet } from '../support/readLocalWallet';
import { Ledger } from './Ledger';

const PROTOCOLS = ['uniswap_v3', 'uniswap_v4', 'pancakeswap_v3'] as const;
const STEP_MS = 6 * HOUR_MS;
const LIQUIDITY = 10n ** 15n;

/** 2,505 to 2,999 USDC per WETH. */
const RANGE = { tickLower: -198_060, tickUpper: -196_260 };
const INITIAL_PRICE = 2750;
const FINAL_PRICE = 2890;

/** USDC per WETH at the end of each step. Each row is a day. */
const PRICES = [
  [2790, 2720, 2810, 2860],
  [2930, 3040, 3110, 2970],
  [2880, 2910, 2790, 2740],
  [2660, 2700, 2580, 2470],
  [2410, 2490, 2560, 2640],
  [2600, 2730, 2690, 2780],
  [2850, 2770, 2830, FINAL_PRICE],
].flat();

type Action = (position: LocalPosition, ledger: Ledger) => Promise<void>;

let chain: LocalChain;

beforeAll(async () => {
  chain = await startLocalChain('base', { protocols: [...PROTOCOLS] });
  await chain.freezeClock();
});

afterAll(() => chain.stop());

async function collectFees(position: LocalPosition, ledger: Ledger) {
  const { fees0, fees1 } = await chain.simulateWithdrawal(position);
  ledger.fees.push({ amount0: fees0, amount1: fees1 });
  await chain.collectFees(position);
}

/** Changes the liquidity, then collects the fees and any withdrawn principal together. */
function changeLiquidityBy(liquidityDelta: bigint): Action {
  return async (position, ledger) => {
    const before = await chain.simulateWithdrawal(position);
    await (liquidityDelta > 0n
      ? chain.increaseLiquidity(position, liquidityDelta)
      : chain.decreaseLiquidity(position, -liquidityDelta));
    await chain.collectFees(position);
    const after = await chain.simulateWithdrawal(position);
    ledger.fees.push({ amount0: before.fees0, amount1: before.fees1 });
    ledger.withdrawals.push(before);
    ledger.deposits.push(after);
  };
}

const ACTIONS_BY_STEP: Record<number, Action> = {
  3: collectFees,
  10: changeLiquidityBy(2n * LIQUIDITY),
  22: changeLiquidityBy(-LIQUIDITY),
};

async function openPosition(protocol: (typeof PROTOCOLS)[number]) {
  const tokens = [chain.getToken('WETH'), chain.getToken('USDC')] as const;
  const pool = await chain.createPool({
    protocol,
    tokens,
    price: INITIAL_PRICE,
  });
  await chain.mintPosition(pool, {
    ...getFullRange(pool.tickSpacing),
    owner: deriveAddress('other provider'),
    liquidity: 20n * LIQUIDITY,
  });
  const owner = deriveAddress(protocol);
  return chain.mintPosition(pool, { ...RANGE, owner, liquidity: LIQUIDITY });
}

async function readCheckpoint(
  position: LocalPosition,
  previous: PerformanceCheckpoint | null,
) {
  const wallet = await readLocalWallet(chain, position.owner);
  return advanceCheckpoint(previous, findReading(wallet, position), {
    time: wallet.block.time,
    unwatchedMs: 0,
  });
}

async function samplePosition(position: LocalPosition) {
  const withdrawal = await chain.simulateWithdrawal(position);
  return {
    ...withdrawal,
    isInRange: withdrawal.amount0 > 0n && withdrawal.amount1 > 0n,
    liquidity: await chain.getLiquidity(position),
  };
}

/** Like the backend, reads the position only when its status or liquidity changed, and once at the end. */
async function playWeek(position: LocalPosition) {
  const { pool } = position;
  const ledger = new Ledger();
  let checkpoint = await readCheckpoint(position, null);
  let sample = await samplePosition(position);
  ledger.deposits.push(sample);

  for (const [step, price] of PRICES.entries()) {
    ledger.samples.push(sample);
    await chain.advanceTime(STEP_MS);
    await chain.swapToTick(
      pool,
      getTickAtPrice([pool.token0, pool.token1], price),
    );
    await ACTIONS_BY_STEP[step]?.(position, ledger);
    const previous = sample;
    sample = await samplePosition(position);
    if (
      sample.isInRange !== previous.isInRange ||
      sample.liquidity !== previous.liquidity
    ) {
      checkpoint = await readCheckpoint(position, checkpoint);
    }
  }

  ledger.withdrawals.push(sample);
  ledger.fees.push({ amount0: sample.fees0, amount1: sample.fees1 });
  return { ledger, checkpoint: await readCheckpoint(position, checkpoint) };
}

function getFinalUsdValue({ symbol }: Token, rawAmount: bigint): number {
  return Number(rawAmount) * (symbol === 'WETH' ? FINAL_PRICE / 1e18 : 1e-6);
}

test.each(PROTOCOLS)(
  '%s figures are within 1%% of a ledger after a week with a collect, a deposit and a partial withdrawal',
  async protocol => {
    const position = await openPosition(protocol);
    const { token0, token1 } = position.pool;
    const { ledger, checkpoint } = await playWeek(position);
    const expected = ledger.getFigures(
      7 * DAY_MS,
      ({ amount0, amount1 }) =>
        getFinalUsdValue(token0, amount0) + getFinalUsdValue(token1, amount1),
    );

    const actual = getPositionPerformance(
      checkpoint,
      position.pool,
      getFinalUsdValue,
    );

    for (const figure of [
      'feeApr',
      'timeInRangeRatio',
      'versusHoldingUsd',
    ] as const) {
      expect(
        Math.abs(Number(actual[figure]) / expected[figure] - 1),
      ).toBeLessThan(0.01);
    }
  },
);
