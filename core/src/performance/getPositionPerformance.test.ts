import { buildPositionReading } from '../../../test/fixtures';
import { DAY_MS, MINUTE_MS } from '../durations';
import type { Token } from '../networks';
import type { PositionReading } from '../ports';
import { getAmountsForLiquidity, getSqrtPriceAtTick } from '../range';
import { advanceCheckpoint } from './advanceCheckpoint';
import { performanceCheckpointSchema } from './checkpoint';
import { getPositionPerformance } from './getPositionPerformance';

const USD = 1_000_000n;
const RANGE = { tickLower: -1000, tickUpper: 1000 };
/** Worth $1,000 at tick 0, with both tokens at $1 and 6 decimals. */
const LIQUIDITY = 10_252_583_134n;
const GAUGE = '0x00000000000000000000000000000000000000aa';
const REWARD_TOKEN: Token = {
  address: '0x00000000000000000000000000000000000000bb',
  symbol: 'AERO',
  decimals: 6,
};

type Step = Partial<PositionReading> & { day: number; unwatchedMs?: number };

/** Returns the growth counter at which LIQUIDITY has earned earnedUsd. */
function toGrowth(earnedUsd: bigint): bigint {
  return BigInt.asUintN(256, ((earnedUsd * USD) << 128n) / LIQUIDITY);
}

function buildReading({
  currentTick = 0,
  liquidity = LIQUIDITY,
  ...step
}: Step) {
  const sqrtPriceX96 = getSqrtPriceAtTick(currentTick);
  const position = { ...RANGE, liquidity, currentTick, sqrtPriceX96 };
  const amounts = getAmountsForLiquidity(position, sqrtPriceX96);
  return buildPositionReading({ ...position, ...amounts, ...step });
}

/** The rewards have always just been claimed. */
function buildStakedStep(day: number, rewardUsd: bigint): Step {
  const reward = {
    token: REWARD_TOKEN,
    amount: 0n,
    liquidity: LIQUIDITY,
    growthX128: toGrowth(rewardUsd),
  };
  return { day, dex: 'aerodrome', stakingAddress: GAUGE, reward };
}

function replaySteps(first: Step, ...rest: Step[]) {
  const getTime = ({ day, unwatchedMs = 0 }: Step) => ({
    time: day * DAY_MS,
    unwatchedMs,
  });
  return rest.reduce(
    (checkpoint, step) =>
      advanceCheckpoint(checkpoint, buildReading(step), getTime(step)),
    advanceCheckpoint(null, buildReading(first), getTime(first)),
  );
}

function getFigures(steps: [Step, ...Step[]], unpricedSymbol?: string) {
  return getPositionPerformance(
    replaySteps(...steps),
    buildPositionReading(),
    (token, rawAmount) =>
      token.symbol === unpricedSymbol ? null : Number(rawAmount) / Number(USD),
  );
}

test('every figure is null during the first hour', () => {
  const figures = getFigures([{ day: 0 }, { day: (59 * MINUTE_MS) / DAY_MS }]);

  expect(Object.values(figures)).toEqual([null, null, null, null]);
});

test('an unpriced pair has only its time in range', () => {
  expect(getFigures([{ day: 0 }, { day: 1 }], 'WETH')).toEqual({
    feeApr: null,
    rewardApr: null,
    timeInRangeRatio: 1,
    versusHoldingUsd: null,
  });
});

test('an older reading is ignored', () => {
  expect(replaySteps({ day: 2 }, { day: 1, liquidity: 0n })).toEqual(
    replaySteps({ day: 2 }),
  );
});

test('a checkpoint survives storage as JSON', () => {
  const checkpoint = replaySteps(
    buildStakedStep(0, 0n),
    buildStakedStep(1, 1n),
  );

  const stored = JSON.parse(JSON.stringify(checkpoint));

  expect(performanceCheckpointSchema.parse(stored)).toEqual(checkpoint);
});

describe('feeApr', () => {
  test('counts only fees earned since the first reading', () => {
    const { feeApr } = getFigures([
      { day: 0, feeGrowthInside1X128: toGrowth(50n) },
      { day: 1, feeGrowthInside1X128: toGrowth(51n) },
    ]);

    expect(feeApr).toBeCloseTo(0.365, 4);
  });

  test('does not count withdrawn principal as income', () => {
    const { feeApr } = getFigures([
      { day: 0 },
      {
        day: 365,
        liquidity: 0n,
        feesUncollected1: 1012n * USD,
        feeGrowthInside1LastX128: toGrowth(12n),
      },
    ]);

    expect(feeApr).toBeCloseTo(0.012, 5);
  });

  test('credits a deposit only with the fees earned after it', () => {
    const { feeApr } = getFigures([
      { day: 0 },
      {
        day: 365,
        liquidity: 3n * LIQUIDITY,
        feeGrowthInside1LastX128: toGrowth(100n),
        feeGrowthInside1X128: toGrowth(101n),
      },
    ]);

    expect(feeApr).toBeCloseTo(0.103, 5);
  });

  test('survives a fee growth counter that wraps around', () => {
    const { feeApr } = getFigures([
      { day: 0, feeGrowthInside0X128: toGrowth(-20n) },
      { day: 365, feeGrowthInside0X128: toGrowth(30n) },
    ]);

    expect(feeApr).toBeCloseTo(0.05, 5);
  });

  test('counts nothing when reset ticks rewind the counter', () => {
    const { feeApr } = getFigures([
      { day: 0, feeGrowthInside0X128: toGrowth(30n) },
      { day: 1, feeGrowthInside0X128: 0n },
    ]);

    expect(feeApr).toBe(0);
  });

  test('is not inflated by an outage', () => {
    const { feeApr } = getFigures([
      { day: 0 },
      { day: 2, unwatchedMs: DAY_MS, feeGrowthInside1X128: toGrowth(2n) },
    ]);

    expect(feeApr).toBeCloseTo(0.365, 4);
  });

  test.each([
    ['aerodrome', 0],
    ['pancakeswap', 0.365],
  ] as const)('of a staked %s position is %d', (dex, expected) => {
    const { feeApr } = getFigures([
      { ...buildStakedStep(0, 0n), dex },
      { ...buildStakedStep(1, 5n), dex, feeGrowthInside1X128: toGrowth(1n) },
    ]);

    expect(feeApr).toBeCloseTo(expected, 4);
  });
});

describe('rewardApr', () => {
  test('is null for a position that was never staked', () => {
    expect(getFigures([{ day: 0 }, { day: 1 }]).rewardApr).toBeNull();
  });

  test('leaves out the interval that ends with unstaking', () => {
    const { rewardApr } = getFigures([
      buildStakedStep(0, 5n),
      buildStakedStep(1, 7n),
      { day: 9 },
    ]);

    expect(rewardApr).toBeCloseTo(0.73, 4);
  });
});

describe('timeInRangeRatio', () => {
  test('leaves out unwatched time', () => {
    const { timeInRangeRatio } = getFigures([
      { day: 0 },
      { day: 3, currentTick: 1000 },
      { day: 9, currentTick: 1000, unwatchedMs: 5 * DAY_MS },
    ]);

    expect(timeInRangeRatio).toBe(0.75);
  });

  test('leaves out the time while closed', () => {
    const { timeInRangeRatio } = getFigures([
      { day: 0 },
      { day: 1, liquidity: 0n },
      { day: 8, currentTick: -1001 },
      { day: 9, currentTick: -1001 },
    ]);

    expect(timeInRangeRatio).toBe(0.5);
  });
});

describe('versusHoldingUsd', () => {
  test('is unaffected by deposits and withdrawals at a constant price', () => {
    const { versusHoldingUsd } = getFigures([
      { day: 0 },
      { day: 1, liquidity: 5n * LIQUIDITY },
      { day: 2, liquidity: 2n * LIQUIDITY },
    ]);

    expect(versusHoldingUsd).toBe(0);
  });

  test('is the divergence loss when no fees were earned', () => {
    const held = buildReading({ day: 0, currentTick: -1000 });

    const { versusHoldingUsd } = getFigures([
      { day: 0, currentTick: -1000 },
      { day: 1 },
    ]);

    expect(versusHoldingUsd).toBeCloseTo(
      1000 - Number(held.amount0) / Number(USD),
    );
  });

  test('keeps the rewards after unstaking', () => {
    const figures = getFigures([
      buildStakedStep(0, 0n),
      buildStakedStep(1, 3n),
      { day: 1 },
    ]);

    expect(figures.versusHoldingUsd).toBeCloseTo(3);
  });

  test('is null when earned rewards are unpriced', () => {
    const figures = getFigures(
      [buildStakedStep(0, 0n), buildStakedStep(1, 3n)],
      'AERO',
    );

    expect(figures.versusHoldingUsd).toBeNull();
  });
});
